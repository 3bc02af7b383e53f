import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '@avdar/domain';

import Card from '@app/components/Card';
import ListSection from '@app/components/ListSection';
import Text from '@app/components/Text';
import { WarrantyTerms } from '@app/features/warranties';

import FulfilmentSection from './FulfilmentSection';
import OrderHeading from './OrderHeading';
import OrderLineRow from './OrderLineRow';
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
      <ListSection title={t('items')}>
        {order.lines.map(line => (
          <OrderLineRow key={line.productId} line={line}>
            {order.warranties
              .filter(warranty => warranty.productId === line.productId)
              .map(warranty => (
                <WarrantyTerms key={warranty.id} warranty={warranty} />
              ))}
          </OrderLineRow>
        ))}
      </ListSection>
      <OrderTotals amounts={order} />
    </>
  );
}
