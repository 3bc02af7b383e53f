import type { ReactElement } from 'react';

import ListSection from '@app/components/ListSection';
import ListSkeleton from '@app/components/ListSkeleton';
import RetryNotice from '@app/components/RetryNotice';

interface PendingSectionProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** The placeholder of a section whose data is loading or failed to load, while the rest of the page is usable. */
export default function PendingSection({
  title,
  error,
  onRetry,
}: PendingSectionProps): ReactElement {
  return (
    <ListSection title={title} titleSize="large">
      {error ? (
        <RetryNotice error={error} onRetry={onRetry} />
      ) : (
        <ListSkeleton rowCount={3} />
      )}
    </ListSection>
  );
}
