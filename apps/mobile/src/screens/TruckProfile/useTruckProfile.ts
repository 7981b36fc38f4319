import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import {
  selectCachedProfile,
  type TruckProfile,
} from '../../domain/truckProfile';
import { useCachedRecords, useSnapshot } from '../../hooks/useCachedRecords';
import { hasStatus } from '../../services/api/errors';

function useCachedProfile(truckId: string): TruckProfile | null {
  const records = useCachedRecords();
  const lastSyncAtMs = useSnapshot()?.lastSyncAtMs ?? 0;
  const followed = useStore(useServices().followedTrucks.store);

  return useMemo(
    () =>
      selectCachedProfile(
        truckId,
        [followed, { ...records, confirmedAtMs: lastSyncAtMs }],
        records.news,
      ),
    [truckId, followed, records, lastSyncAtMs],
  );
}

/** Returns the cached profile at once, and the server's complete one when it has arrived. */
export function useTruckProfile(truckId: string) {
  const { publicApi } = useServices();
  const cachedProfile = useCachedProfile(truckId);
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ['truck', truckId],
    queryFn: ({ signal }) =>
      publicApi.get('/trucks/{truck_id}', {
        path: { truck_id: truckId },
        signal,
      }),
  });

  const isCacheNewer =
    error !== null && (cachedProfile?.confirmedAtMs ?? 0) > dataUpdatedAt;
  const isComplete = data !== undefined && !isCacheNewer;
  const profile = isComplete
    ? { ...data, confirmedAtMs: dataUpdatedAt }
    : cachedProfile;

  return {
    /** Null while nothing is known of the truck, and once the server reports that it is gone. */
    profile: hasStatus(error, 404) ? null : profile,
    /** False for a cached profile, which may lack appearances and posts. */
    isComplete,
    error,
    retry: () => void refetch(),
  };
}
