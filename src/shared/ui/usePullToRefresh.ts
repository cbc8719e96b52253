import { useState } from 'react';

interface RefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Returns the props of a refresh control that spins for a pull only, and not for background refetches. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh };
}
