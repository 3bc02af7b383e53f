import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Button from '@app/components/Button';
import Price from '@app/components/Price';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/features/connectivity';
import { useAppNavigation } from '@app/navigation';
import { useAppSelector } from '@app/redux';
import { SPACING } from '@app/theme';

import { useCart } from '../hooks/useCart';

export default function CheckoutSummary(): ReactElement {
  const { t } = useTranslation('cart');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { subtotal, itemCount } = useCart();
  const hasSyncFailed = useAppSelector(state => state.cart.syncError !== null);

  return (
    <>
      <View style={styles.subtotal} aria-live="polite">
        <View>
          <Text weight="semibold">{t('summary.subtotal')}</Text>
          <Text variant="footnote" color="secondaryText">
            {t('summary.itemCount', { count: itemCount })}
          </Text>
        </View>
        <Price amount={subtotal} variant="title" />
      </View>
      <Button
        label={t('summary.checkout')}
        disabled={!isOnline}
        onPress={() => {
          // Commits a quantity that is still being typed.
          Keyboard.dismiss();
          navigation.navigate('Checkout');
        }}
      />
      {(hasSyncFailed || !isOnline) && (
        <Text variant="footnote" color="secondaryText" align="center">
          {t(isOnline ? 'sync.retrying' : 'sync.offline')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  subtotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
