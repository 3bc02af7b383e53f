import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasElapsed } from '@app/hooks/useHasElapsed';
import { useAppSelector } from '@app/redux';

import IconLabel from './IconLabel';

const SLOW_SYNC_MS = 1500;

/** Appears only after a failed or slow request, so it does not flash on each tap. */
export default function PendingLabel(): ReactElement | null {
  const { t } = useTranslation('cart');
  const hasFailed = useAppSelector(state => state.cart.syncError !== null);
  const isSlow = useHasElapsed(SLOW_SYNC_MS);

  return hasFailed || isSlow ? (
    <IconLabel icon="cloud-upload-outline" label={t('line.pending')} />
  ) : null;
}
