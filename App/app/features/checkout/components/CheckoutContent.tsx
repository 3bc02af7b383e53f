import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import Notice from '@app/components/Notice';
import Screen from '@app/components/Screen';
import type { DisplayedCart } from '@app/features/cart';
import { OrderTotals } from '@app/features/orders';
import { useCurrentUser } from '@app/features/session';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useAppNavigation } from '@app/navigation';

import { useCheckout } from '../hooks/useCheckout';
import CheckoutFooter from './CheckoutFooter';
import ContactSection from './ContactSection';
import DestinationSection from './DestinationSection';
import LinesSection from './LinesSection';
import PointsSection from './PointsSection';

export default function CheckoutContent({
  cart,
}: {
  cart: DisplayedCart;
}): ReactElement {
  const { t } = useTranslation(['checkout', 'orders']);
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { isWide } = useBreakpoint();
  const scrollRef = useRef<ScrollView>(null);
  const checkout = useCheckout(cart);
  const {
    destination,
    lineSelection,
    quote: { latestQuote },
  } = checkout;
  const pendingOrderId = !checkout.isPlacing && latestQuote?.pendingOrderId;

  const showChanges = (): void => {
    checkout.review.markReviewed();
    scrollRef.current?.scrollToEnd();
  };

  const totals = latestQuote && destination.request && (
    <OrderTotals amounts={{ ...destination.request, ...latestQuote }} />
  );
  const footer = <CheckoutFooter checkout={checkout} onReview={showChanges} />;

  return (
    <Screen
      scrollRef={scrollRef}
      maxWidth="medium"
      footer={!isWide && footer}
      sidebar={
        isWide && (
          <>
            {totals}
            {footer}
          </>
        )
      }
    >
      {!!pendingOrderId && (
        <Notice
          icon="timer-outline"
          message={t('pendingOrder')}
          action={{
            label: t('orders:resumePayment'),
            onPress: () =>
              navigation.replace('Payment', { orderId: pendingOrderId }),
          }}
        />
      )}
      <DestinationSection checkout={checkout} />
      {!user && <ContactSection form={checkout.form} />}
      {latestQuote && latestQuote.availablePoints > 0 && (
        <PointsSection quote={latestQuote} />
      )}
      <LinesSection
        checkout={checkout}
        title={t('shortage.keptTitle')}
        lines={lineSelection.keptLines}
      />
      <LinesSection
        checkout={checkout}
        title={t('orders:items')}
        lines={lineSelection.orderedLines}
      />
      {!isWide && totals}
    </Screen>
  );
}
