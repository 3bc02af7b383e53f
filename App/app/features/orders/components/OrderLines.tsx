import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '@avdar/domain';

import ListSection from '@app/components/ListSection';
import { WarrantyTerms } from '@app/features/warranties';

import OrderLineRow from './OrderLineRow';

export default function OrderLines({
  order,
}: {
  order: OrderSummary;
}): ReactElement {
  const { t } = useTranslation('orders');
  return (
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
  );
}
