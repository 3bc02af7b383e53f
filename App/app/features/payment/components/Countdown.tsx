import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '@app/components/Badge';
import { useCountdown } from '@app/hooks/useCountdown';
import { formatDuration } from '@app/utils/dates';

const URGENT_SECONDS = 120;

export default function Countdown({
  deadline,
}: {
  deadline: number;
}): ReactElement {
  const { t } = useTranslation('payment');
  const secondsLeft = useCountdown(deadline);
  return (
    <View role="timer">
      <Badge
        icon="timer-outline"
        tone={secondsLeft > URGENT_SECONDS ? 'accent' : 'danger'}
        // Only the server expires an order, after a last check for its payment.
        label={
          secondsLeft > 0
            ? t('timeLeft', { time: formatDuration(secondsLeft) })
            : t('lastCheck')
        }
      />
    </View>
  );
}
