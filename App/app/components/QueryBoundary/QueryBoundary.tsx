import type { ReactNode } from 'react';

import ErrorState from '@app/components/ErrorState';
import ListSkeleton from '@app/components/ListSkeleton';
import StaleDataNotice from '@app/components/StaleDataNotice';

interface QueryBoundaryProps<Data> {
  /** The result of an RTK Query hook. */
  query: { data?: Data; error?: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  emptyState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data takes precedence over an error, so that it stays readable offline. */
export default function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  isEmpty,
  emptyState,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data === undefined)
    return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  return (
    <>
      <StaleDataNotice error={error} onRetry={refetch} />
      {isEmpty?.(data) ? emptyState : children(data)}
    </>
  );
}
