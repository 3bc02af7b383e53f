import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { isApiError } from '@app/api';
import Notice from '@app/components/Notice';
import Screen from '@app/components/Screen';
import type { DisplayedCart } from '@app/features/cart';
import { OrderTotals, UnpaidOrderNotice } from '@app/features/orders';
import { useCurrentUser } from '@app/features/session';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { useLocalize } from '@app/i18n';
import { useAppNavigation } from '@app/navigation';
import { SPACING } from '@app/theme';

import type { CartReview } from '../hooks/useCartReview';
import { useCheckout } from '../hooks/useCheckout';
import CheckoutFooter from './CheckoutFooter';
import ContactSection from './ContactSection';
import DestinationSection from './DestinationSection';
import LinesSection from './LinesSection';
import PointsSection from './PointsSection';

export default function CheckoutContent({
  cart,
  review,
}: {
  cart: DisplayedCart;
  review: CartReview;
}): ReactElement {
  const { t } = useTranslation(['checkout', 'orders']);
  const navigation = useAppNavigation();
  const localize = useLocalize();
  const user = useCurrentUser();
  const { isWide } = useBreakpoint();
  const scrollRef = useRef<ScrollView>(null);
  const checkout = useCheckout(cart, review);
  const {
    destination,
    lineSelection,
    quote: { latestQuote },
  } = checkout;
  // After a lost response, Place order repeats the request and opens the same order.
  const isPlacementOpen =
    checkout.isPlacing ||
    (isApiError(checkout.placementError) &&
      checkout.placementError.status === null);
  const pendingOrderId = !isPlacementOpen && latestQuote?.pendingOrderId;

  const showChanges = (): void => {
    review.markReviewed();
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
        <UnpaidOrderNotice
          message={t('pendingOrder')}
          onResumePayment={() =>
            navigation.replace('Payment', { orderId: pendingOrderId })
          }
        />
      )}
      {/* An edit during the request would show a choice that the order does not have. */}
      <View
        {...(checkout.isPlacing && { inert: true })}
        style={[styles.choices, checkout.isPlacing && styles.lockedChoices]}
      >
        <DestinationSection checkout={checkout} />
        {!user && <ContactSection form={checkout.form} />}
        {latestQuote && latestQuote.availablePoints > 0 && (
          <PointsSection quote={latestQuote} />
        )}
      </View>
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
      {review.removedLines.length > 0 && (
        <Notice
          title={t('review.removed')}
          message={review.removedLines
            .map(line => localize(line.name))
            .join('\n')}
        />
      )}
      {!isWide && totals}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.xl },
  lockedChoices: { pointerEvents: 'none' },
});
