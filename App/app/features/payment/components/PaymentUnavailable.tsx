import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '@app/components/Button';
import EmptyState from '@app/components/EmptyState';
import ListSkeleton from '@app/components/ListSkeleton';
import { useDebounce } from '@app/hooks/useDebounce';
import { SPACING } from '@app/theme';

import { useCreateInvoiceMutation } from '../api';

const MAX_SKELETON_MS = 1500;

/** Requests the missing invoice once, since QPay may have recovered after the order was placed, then offers a retry. */
export default function PaymentUnavailable({
  orderId,
}: {
  orderId: string;
}): ReactElement {
  const { t } = useTranslation(['payment', 'common']);
  const [createInvoice, { isLoading, isUninitialized }] =
    useCreateInvoiceMutation();
  const [hasRetried, setHasRetried] = useState(false);
  const hasJustMounted = useDebounce(isUninitialized, MAX_SKELETON_MS);

  useEffect(() => void createInvoice(orderId), [createInvoice, orderId]);

  if (isUninitialized || (isLoading && hasJustMounted)) return <ListSkeleton />;
  return (
    <EmptyState
      icon="alert-outline"
      tone="warning"
      title={t('errors.PAYMENT_UNAVAILABLE')}
      message={t(hasRetried ? 'unavailable.again' : 'unavailable.first')}
    >
      <Button
        label={t('common:actions.retry')}
        isLoading={isLoading}
        onPress={() => createInvoice(orderId).then(() => setHasRetried(true))}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 200, marginTop: SPACING.lg },
});
