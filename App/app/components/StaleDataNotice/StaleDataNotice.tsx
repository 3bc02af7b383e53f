import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@app/api';
import RetryNotice from '@app/components/RetryNotice';

interface StaleDataNoticeProps {
  /** The error of the last refresh. */
  error: unknown;
  onRetry: () => unknown;
}

/** Marks cached data that the server failed to refresh. For a request without a response, `OfflineBanner` does. */
export default function StaleDataNotice({
  error,
  onRetry,
}: StaleDataNoticeProps): ReactElement | null {
  const { t } = useTranslation('common');
  return isApiError(error) && error.status !== null ? (
    <RetryNotice title={t('states.stale')} error={error} onRetry={onRetry} />
  ) : null;
}
