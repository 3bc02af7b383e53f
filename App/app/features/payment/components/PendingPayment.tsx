import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatOrderNumber } from '@avdar/domain';

import Card from '@app/components/Card';
import EmptyState from '@app/components/EmptyState';
import Price from '@app/components/Price';
import QrCode from '@app/components/QrCode';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/features/connectivity';
import type { TimedOrder } from '@app/features/orders';
import { useBreakpoint } from '@app/hooks/useBreakpoint';
import { SPACING } from '@app/theme';

import BankList from './BankList';
import Countdown from './Countdown';
import PaymentUnavailable from './PaymentUnavailable';

/** In a lower window, the QR code, which a phone cannot scan from its own screen, would hide the bank buttons. */
const MIN_QR_FIRST_HEIGHT = 740;

export default function PendingPayment({
  order,
}: {
  order: TimedOrder;
}): ReactElement {
  const { t } = useTranslation('payment');
  const isOnline = useIsOnline();
  // A cached invoice may have been cancelled since.
  const invoice = isOnline ? order.invoice : null;
  const { isWide } = useBreakpoint();
  const showsBanksFirst =
    useWindowDimensions().height < MIN_QR_FIRST_HEIGHT && !isWide;

  const qrCode = invoice && (
    <>
      <QrCode value={invoice.qrText} label={t('qrLabel')} size={200} />
      <Text variant="footnote" color="secondaryText" align="center">
        {t('qrHint')}
      </Text>
    </>
  );

  return (
    <>
      <Card style={styles.summary}>
        <Text variant="footnote" color="secondaryText" selectable>
          {t('orderNumber', { number: formatOrderNumber(order.number) })}
        </Text>
        <Price variant="display" amount={order.total} />
        <Countdown deadline={order.deadline} />
        {!showsBanksFirst && qrCode}
      </Card>
      {invoice && invoice.bankLinks.length > 0 && (
        <BankList banks={invoice.bankLinks} />
      )}
      {showsBanksFirst && qrCode && (
        <Card style={styles.summary}>{qrCode}</Card>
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
