import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '@app/components/Button';
import EmptyState from '@app/components/EmptyState';
import { SPACING } from '@app/theme';

import { useCreateInvoiceMutation } from '../api';

export default function PaymentUnavailable({
  orderId,
}: {
  orderId: string;
}): ReactElement {
  const { t } = useTranslation(['payment', 'common']);
  const [createInvoice, { data, isError, isLoading }] =
    useCreateInvoiceMutation();
  const hasFailedAgain = isError || data?.invoice === null;

  return (
    <EmptyState
      icon="alert-outline"
      tone="warning"
      title={t('errors.PAYMENT_UNAVAILABLE')}
      message={t(hasFailedAgain ? 'unavailable.again' : 'unavailable.first')}
    >
      <Button
        label={t('common:actions.retry')}
        isLoading={isLoading}
        onPress={() => createInvoice(orderId)}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 200, marginTop: SPACING.lg },
});
