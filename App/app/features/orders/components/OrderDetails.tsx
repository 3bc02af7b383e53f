import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '@avdar/domain';

import Card from '@app/components/Card';
import Text from '@app/components/Text';

import FulfilmentSection from './FulfilmentSection';
import OrderHeading from './OrderHeading';
import OrderLines from './OrderLines';
import OrderTimeline from './OrderTimeline';
import OrderTotals from './OrderTotals';
import RefundNotices from './RefundNotices';

export default function OrderDetails({
  order,
}: {
  order: OrderSummary;
}): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <>
      <RefundNotices refunds={order.refunds} />
      <Card>
        <OrderHeading order={order} />
        <OrderTimeline order={order} />
        {order.expiryReason && (
          <Text variant="callout" color="secondaryText">
            {t(`expiryReasons.${order.expiryReason}`)}
          </Text>
        )}
      </Card>
      <FulfilmentSection order={order} />
      <OrderLines order={order} />
      <OrderTotals amounts={order} />
    </>
  );
}
