import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh?: () => void;
}

/** Shows the indicator for the user's own pull only, never for a background refetch. */
export function usePullToRefresh(refresh?: () => unknown): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  const handleRefresh = async (): Promise<void> => {
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  };

  return { refreshing, onRefresh: refresh && handleRefresh };
}
