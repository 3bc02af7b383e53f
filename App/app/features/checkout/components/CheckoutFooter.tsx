import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@app/components/Button';
import Notice from '@app/components/Notice';
import Price from '@app/components/Price';
import RetryNotice from '@app/components/RetryNotice';
import Skeleton from '@app/components/Skeleton';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/features/connectivity';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { SPACING } from '@app/theme';

import type { Checkout } from '../hooks/useCheckout';
import PlacementErrorNotice from './PlacementErrorNotice';

/** Names the first reason why the order cannot be placed. */
function StatusNotice({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation('checkout');
  const isOnline = useIsOnline();
  const { cart, destination, quote, review, placementError } = checkout;

  if (!isOnline)
    return (
      <Notice tone="neutral" icon="cloud-off-outline" message={t('offline')} />
    );
  if (cart.pendingCount > 0)
    return <Notice icon="sync" message={t('syncing')} />;
  if (review.isRequired)
    return <Notice tone="warning" message={t('errors.CART_CHANGED')} />;
  if (!destination.locationId) return <Notice message={t('stores.choose')} />;
  if (checkout.hasInvalidPoints)
    return <Notice tone="warning" message={t('points.correct')} />;
  if (quote.error) {
    return (
      <RetryNotice tone="danger" error={quote.error} onRetry={quote.refetch} />
    );
  }
  return <PlacementErrorNotice error={placementError} lines={cart.lines} />;
}

export default function CheckoutFooter({
  checkout,
  onReview,
}: {
  checkout: Checkout;
  onReview: () => void;
}): ReactElement {
  const { t } = useTranslation('checkout');
  const isOnline = useIsOnline();
  const { isWide } = useBreakpoint();
  const { latestQuote, currentQuote, error } = checkout.quote;
  const isQuoting = !!checkout.destination.request && !error;

  return (
    <>
      <StatusNotice checkout={checkout} />
      <View style={styles.row}>
        {/* A wide window shows the totals directly above. */}
        {(latestQuote || isQuoting) && !isWide && (
          <View>
            <Text variant="footnote" color="secondaryText">
              {t('amountDue')}
            </Text>
            {latestQuote ? (
              <Price
                variant="heading"
                amount={latestQuote.total}
                color={currentQuote ? 'text' : 'secondaryText'}
              />
            ) : (
              <Skeleton width={112} height={25} />
            )}
          </View>
        )}
        {checkout.review.isRequired ? (
          <Button
            label={t('review.action')}
            onPress={onReview}
            style={styles.button}
          />
        ) : (
          <Button
            label={t('placeOrder')}
            disabled={!isOnline || !currentQuote || checkout.hasInvalidPoints}
            isLoading={checkout.isPlacing}
            onPress={checkout.submitOrder}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
});
