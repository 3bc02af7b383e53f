import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Warranty } from '@avdar/domain';

import Badge from '@app/components/Badge';
import Text from '@app/components/Text';
import { formatDate } from '@app/utils/dates';

import { countDaysLeft } from '../utils/countDaysLeft';

const ENDING_SOON_DAYS = 30;

function DaysLeftBadge({ daysLeft }: { daysLeft: number }): ReactElement {
  const { t } = useTranslation('warranties');
  return daysLeft < 0 ? (
    <Badge label={t('ended')} />
  ) : (
    <Badge
      icon="shield-check-outline"
      tone={daysLeft > ENDING_SOON_DAYS ? 'success' : 'warning'}
      label={
        daysLeft === 0 ? t('endsToday') : t('daysLeft', { count: daysLeft })
      }
    />
  );
}

export default function WarrantyTerms({
  warranty: { serial, startsAt, endsAt },
}: {
  warranty: Warranty;
}): ReactElement {
  const { t } = useTranslation('warranties');
  const hasWarranty = endsAt !== startsAt;
  return (
    <>
      {!!serial && (
        <Text variant="footnote" color="secondaryText">
          {t('serial', { serial })}
        </Text>
      )}
      <Text variant="footnote" color="secondaryText">
        {hasWarranty ? t('endDate', { date: formatDate(endsAt) }) : t('none')}
      </Text>
      {hasWarranty && <DaysLeftBadge daysLeft={countDaysLeft(endsAt)} />}
    </>
  );
}
