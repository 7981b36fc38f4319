import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Props for a list or a `RefreshControl`. */
export function usePullToRefresh() {
  const { refreshData } = useServices();
  const [refreshing, setRefreshing] = useState(false);

  function handleRefresh(): void {
    setRefreshing(true);
    void refreshData().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: handleRefresh };
}
