import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCartCode } from '@avdar/domain';

import ErrorState from '@app/components/ErrorState';
import Notice from '@app/components/Notice';
import QrCode from '@app/components/QrCode';
import Skeleton from '@app/components/Skeleton';
import Text from '@app/components/Text';
import { useCurrentUser } from '@app/features/session';
import { useCountdown } from '@app/hooks/useCountdown';
import { SPACING } from '@app/theme';
import { formatDuration } from '@app/utils/dates';

import { useGetCartCodeQuery } from '../api';
import { usePendingOperationCount } from '../hooks/useCart';

const QR_SIZE = 220;
const RENEWAL_MARGIN_SECONDS = 120;

export default function CartCode(): ReactElement {
  const { t } = useTranslation('cart');
  const user = useCurrentUser();
  const pendingCount = usePendingOperationCount();
  const { data, error, isFetching, refetch } = useGetCartCodeQuery();
  const remainingSeconds = useCountdown(data?.expiresAt ?? null);
  const code = remainingSeconds > 0 ? data?.code : undefined;
  const needsRenewal =
    data !== undefined && remainingSeconds < RENEWAL_MARGIN_SECONDS;

  useEffect(() => {
    if (needsRenewal) void refetch();
  }, [needsRenewal, refetch]);

  if (!code && error && !isFetching)
    return <ErrorState error={error} onRetry={refetch} />;

  return (
    <>
      {pendingCount > 0 && (
        <Notice tone="warning" message={t('cartCode.pending')} />
      )}
      <View style={styles.content}>
        {code ? (
          <>
            <QrCode value={code} size={QR_SIZE} label={t('cartCode.qrLabel')} />
            <Text variant="display" selectable style={styles.digits}>
              {formatCartCode(code)}
            </Text>
            <Text
              variant="footnote"
              color="secondaryText"
              style={styles.digits}
            >
              {t('cartCode.validity', {
                duration: formatDuration(remainingSeconds),
              })}
            </Text>
          </>
        ) : (
          <>
            <Skeleton width={QR_SIZE} height={QR_SIZE} />
            <Skeleton width={QR_SIZE} height={34} />
            <Skeleton width={QR_SIZE / 2} height={18} />
          </>
        )}
      </View>
      <Text variant="callout" color="secondaryText" align="center">
        {t(user ? 'cartCode.explanation' : 'cartCode.guestExplanation')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm },
  digits: { fontVariant: ['tabular-nums'] },
});
