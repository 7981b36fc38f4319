import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useSnapshot } from './useCachedRecords';
import { useIsOffline } from './useIsOffline';

interface SyncStatus {
  isOffline: boolean;
  isUpdating: boolean;
  /** Null while nothing is cached. */
  lastSyncAtMs: number | null;
}

export function useSyncStatus(): SyncStatus {
  const { syncQuery } = useServices().sync;
  const { isFetching } = useQuery({ ...syncQuery, enabled: false });
  const isOffline = useIsOffline();
  return {
    isOffline,
    isUpdating: isFetching && !isOffline,
    lastSyncAtMs: useSnapshot()?.lastSyncAtMs ?? null,
  };
}
