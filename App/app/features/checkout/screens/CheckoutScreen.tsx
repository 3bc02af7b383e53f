import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';
import ErrorState from '@app/components/ErrorState';
import ListSkeleton from '@app/components/ListSkeleton';
import Screen from '@app/components/Screen';
import { syncCart, useLiveCart } from '@app/features/cart';
import { useOpenTab } from '@app/navigation';
import { useAppDispatch } from '@app/redux';

import CheckoutContent from '../components/CheckoutContent';

export default function CheckoutScreen(): ReactElement {
  const { t } = useTranslation(['checkout', 'orders']);
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const cart = useLiveCart();

  if (cart.lines.length > 0) return <CheckoutContent cart={cart} />;
  return (
    <Screen>
      {cart.isLoading && <ListSkeleton />}
      {cart.error && (
        <ErrorState error={cart.error} onRetry={() => dispatch(syncCart())} />
      )}
      {!cart.isLoading && !cart.error && (
        <EmptyState
          icon="cart-outline"
          title={t('errors.CART_EMPTY')}
          action={{ label: t('orders:browse'), onPress: () => openTab('Home') }}
        />
      )}
    </Screen>
  );
}
