import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';
import ErrorState from '@app/components/ErrorState';
import ListSkeleton from '@app/components/ListSkeleton';
import Screen from '@app/components/Screen';
import { SignInButton } from '@app/features/account';
import { syncCart, useLiveCart } from '@app/features/cart';
import { useOpenTab } from '@app/navigation';
import { useAppDispatch } from '@app/redux';

import CheckoutContent from '../components/CheckoutContent';
import { useCartReview } from '../hooks/useCartReview';

export default function CheckoutScreen(): ReactElement {
  const { t } = useTranslation(['checkout', 'orders']);
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const cart = useLiveCart();
  // Held here, because a sign-in empties the cart for a moment, which unmounts the content.
  const review = useCartReview(cart);

  if (cart.lines.length > 0)
    return <CheckoutContent cart={cart} review={review} />;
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
        >
          <SignInButton />
        </EmptyState>
      )}
    </Screen>
  );
}
