import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpiryReason, Order } from '@avdar/domain';

import EmptyState from '@app/components/EmptyState';
import type { IconName } from '@app/components/Icon';
import { useAppNavigation } from '@app/navigation';

import { useCloseOnTabChange } from '../hooks/useCloseOnTabChange';

/** A retry is a new order, and Checkout remembers the buyer's choices. */
const OUTCOMES: Record<
  ExpiryReason,
  { icon: IconName; nextScreen: 'Checkout' | 'Orders' }
> = {
  timeout: { icon: 'timer-sand', nextScreen: 'Checkout' },
  out_of_stock: { icon: 'cart-off', nextScreen: 'Checkout' },
  replaced: { icon: 'sync', nextScreen: 'Orders' },
  sold_in_store: { icon: 'storefront-outline', nextScreen: 'Orders' },
};

export default function ExpiredPayment({
  order,
}: {
  order: Order;
}): ReactElement {
  const { t } = useTranslation(['payment', 'orders']);
  const navigation = useAppNavigation();
  const reason = order.expiryReason ?? 'timeout';
  const { icon, nextScreen } = OUTCOMES[reason];
  useCloseOnTabChange();

  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={t(`expired.titles.${reason}`)}
      message={[
        t(`orders:expiryReasons.${reason}`),
        order.pointsUsed > 0 && t('expired.pointsReturned'),
      ]
        .filter(Boolean)
        .join(' ')}
      action={{
        label: t(`expired.actions.${nextScreen}`),
        onPress: () => navigation.popTo(nextScreen),
      }}
    />
  );
}
