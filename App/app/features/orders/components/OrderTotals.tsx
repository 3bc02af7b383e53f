import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatInteger,
  formatMoney,
  type OrderAmounts,
  type OrderSummary,
} from '@avdar/domain';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';
import Price from '@app/components/Price';

interface OrderTotalsProps {
  /** An order, or a quote with its fulfilment. */
  amounts: OrderAmounts &
    Pick<OrderSummary, 'fulfilment'> &
    Partial<Pick<OrderSummary, 'pointsEarned' | 'pointsPending'>>;
}

export default function OrderTotals({
  amounts,
}: OrderTotalsProps): ReactElement {
  const { t } = useTranslation('orders');
  const {
    fulfilment,
    subtotal,
    deliveryFee,
    pointsUsed,
    total,
    pointsEarned,
    pointsPending,
  } = amounts;

  return (
    <ListSection>
      <ListRow
        testID="subtotal"
        title={t('totals.subtotal')}
        value={formatMoney(subtotal)}
      />
      {fulfilment === 'delivery' && (
        <ListRow
          testID="delivery-fee"
          title={t('totals.deliveryFee')}
          value={formatMoney(deliveryFee)}
        />
      )}
      {pointsUsed > 0 && (
        <ListRow
          testID="points-used"
          title={t('totals.pointsUsed')}
          value={`−${formatMoney(pointsUsed)}`}
        />
      )}
      <ListRow
        testID="total"
        title={t('totals.total')}
        trailing={<Price amount={total} />}
      />
      {!!pointsEarned && (
        <ListRow
          icon="star-circle-outline"
          title={t('totals.pointsEarned')}
          value={`+${formatInteger(pointsEarned)}`}
        />
      )}
      {!!pointsPending && (
        <ListRow
          icon="star-circle-outline"
          title={t('totals.pointsPending')}
          subtitle={t('totals.pointsPendingHint')}
          value={`+${formatInteger(pointsPending)}`}
        />
      )}
    </ListSection>
  );
}
