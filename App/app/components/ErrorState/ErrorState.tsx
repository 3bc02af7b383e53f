import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@app/components/EmptyState';
import { useIsOnline } from '@app/features/connectivity';
import { useErrorMessage } from '@app/i18n';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const action = { label: t('actions.retry'), onPress: onRetry };

  return isOnline ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
      action={action}
    />
  );
}
