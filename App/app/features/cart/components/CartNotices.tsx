import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Notice from '@app/components/Notice';
import { UnpaidOrderNotice } from '@app/features/orders';
import { useLocalize } from '@app/i18n';
import { useAppNavigation } from '@app/navigation';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { SPACING } from '@app/theme';

import { adjustmentsDismissed } from '../slice';
import RejectionNotice from './RejectionNotice';

export default function CartNotices(): ReactElement | null {
  const { t } = useTranslation('cart');
  const navigation = useAppNavigation();
  const localize = useLocalize();
  const dispatch = useAppDispatch();
  const adjustments = useAppSelector(state => state.cart.adjustments);
  const rejections = useAppSelector(state => state.cart.rejections);
  const hasStorageError = useAppSelector(
    state => state.cart.hasStorageError && state.cart.syncError !== null,
  );
  const unpaidOrderId = useAppSelector(state => state.checkout.placedOrderId);
  if (
    adjustments.length + rejections.length === 0 &&
    !hasStorageError &&
    !unpaidOrderId
  )
    return null;

  const adjustmentMessages = adjustments.map(({ name, qty, requestedQty }) =>
    t(qty > 0 ? 'merge.capped' : 'merge.omitted', {
      name: localize(name),
      qty,
      requestedQty,
    }),
  );

  return (
    <View style={styles.notices}>
      {!!unpaidOrderId && (
        <UnpaidOrderNotice
          message={t('unpaidOrder')}
          onResumePayment={() =>
            navigation.navigate('Payment', { orderId: unpaidOrderId })
          }
        />
      )}
      {hasStorageError && (
        <Notice tone="danger" message={t('sync.storageError')} />
      )}
      {adjustments.length > 0 && (
        <Notice
          title={t('merge.title')}
          message={adjustmentMessages.join('\n')}
          onDismiss={() => dispatch(adjustmentsDismissed())}
        />
      )}
      {rejections.map(rejection => (
        <RejectionNotice key={rejection.operation.id} rejection={rejection} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, marginBottom: SPACING.lg },
});
