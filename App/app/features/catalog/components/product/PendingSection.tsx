import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListSection from '@app/components/ListSection';
import ListSkeleton from '@app/components/ListSkeleton';
import Notice from '@app/components/Notice';
import { useErrorMessage } from '@app/i18n';

interface PendingSectionProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Stands in for a section whose data is loading or failed to load, while the rest of the page is usable. */
export default function PendingSection({
  title,
  error,
  onRetry,
}: PendingSectionProps): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  return (
    <ListSection title={title} titleSize="large">
      {error ? (
        <Notice
          tone="neutral"
          message={getErrorMessage(error)}
          action={{ label: t('actions.retry'), onPress: onRetry }}
        />
      ) : (
        <ListSkeleton rowCount={3} />
      )}
    </ListSection>
  );
}
