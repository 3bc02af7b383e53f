import {
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';
import ErrorState from '@app/components/ErrorState';
import IconButton from '@app/components/IconButton';
import ListSkeleton from '@app/components/ListSkeleton';
import Screen from '@app/components/Screen';
import { SignInButton } from '@app/features/account';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { type ScreenProps, useOpenTab } from '@app/navigation';
import { useAppDispatch } from '@app/redux';

import CartCodeRow from '../components/CartCodeRow';
import CartCodeSheet from '../components/CartCodeSheet';
import CartContent from '../components/CartContent';
import CartNotices from '../components/CartNotices';
import CheckoutSummary from '../components/CheckoutSummary';
import { useLiveCart } from '../hooks/useLiveCart';
import { syncCart } from '../sync/startCartSync';

export default function CartScreen({
  navigation,
}: ScreenProps<'Cart'>): ReactElement {
  const { t } = useTranslation('cart');
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const { isWide } = useBreakpoint();
  const { lines, isLoading, error } = useLiveCart();
  const [isCodeOpen, setIsCodeOpen] = useState(false);
  const showCartCode = useCallback(() => setIsCodeOpen(true), []);
  const refreshCart = (): unknown => dispatch(syncCart());

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="qrcode"
          label={t('cartCode.title')}
          onPress={showCartCode}
        />
      ),
    });
  }, [navigation, showCartCode, t]);

  function renderPlaceholder(): ReactElement {
    if (isLoading) return <ListSkeleton rowCount={3} hasImages />;
    if (error) return <ErrorState error={error} onRetry={refreshCart} />;
    return (
      <>
        <CartNotices />
        <EmptyState
          icon="cart-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.browse'), onPress: () => openTab('Home') }}
        >
          <SignInButton />
        </EmptyState>
        <CartCodeRow onPress={showCartCode} />
      </>
    );
  }

  return (
    <>
      {lines.length > 0 ? (
        <Screen
          isScrollable={false}
          maxWidth="wide"
          footer={!isWide && <CheckoutSummary />}
        >
          <CartContent
            lines={lines}
            onRefresh={refreshCart}
            onShowCartCode={showCartCode}
          />
        </Screen>
      ) : (
        <Screen onRefresh={refreshCart}>{renderPlaceholder()}</Screen>
      )}
      <CartCodeSheet isOpen={isCodeOpen} setIsOpen={setIsCodeOpen} />
    </>
  );
}
