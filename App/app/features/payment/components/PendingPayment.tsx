import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatOrderNumber } from '@avdar/domain';

import Card from '@app/components/Card';
import EmptyState from '@app/components/EmptyState';
import Price from '@app/components/Price';
import QrCode from '@app/components/QrCode';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/features/connectivity';
import type { TimedOrder } from '@app/features/orders';
import { SPACING } from '@app/theme';

import BankList from './BankList';
import Countdown from './Countdown';
import PaymentUnavailable from './PaymentUnavailable';

export default function PendingPayment({
  order,
}: {
  order: TimedOrder;
}): ReactElement {
  const { t } = useTranslation('payment');
  const isOnline = useIsOnline();
  // A cached invoice may have been cancelled since.
  const invoice = isOnline ? order.invoice : null;

  return (
    <>
      <Card style={styles.summary}>
        <Text variant="footnote" color="secondaryText" selectable>
          {t('orderNumber', { number: formatOrderNumber(order.number) })}
        </Text>
        <Price variant="display" amount={order.total} />
        <Countdown deadline={order.deadline} />
        {invoice && (
          <>
            <QrCode value={invoice.qrText} label={t('qrLabel')} size={200} />
            <Text variant="footnote" color="secondaryText" align="center">
              {t('qrHint')}
            </Text>
          </>
        )}
      </Card>
      {invoice && invoice.bankLinks.length > 0 && (
        <BankList banks={invoice.bankLinks} />
      )}
      {isOnline && !invoice && <PaymentUnavailable orderId={order.id} />}
      {!isOnline && (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm },
});
