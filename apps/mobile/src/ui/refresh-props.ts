import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: (() => void) | undefined;
}

/** Pull-to-refresh props for a list. The spinner shows only for the user's pull, never for a background refetch. */
export function useRefreshProps(refresh: (() => Promise<unknown>) | undefined): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return { refreshing: false, onRefresh: undefined };
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
  };
}
