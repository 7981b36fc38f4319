import { partition } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import {
  listFollowedTrucks,
  sortFollowedTrucks,
} from '../../domain/followedTrucks';
import { useSnapshot } from '../../hooks/useCachedRecords';
import { useFavourites } from '../../hooks/useFavourites';
import { useHiddenTruckIds } from '../../hooks/useHiddenTruckIds';
import { useNow } from '../../hooks/useNow';

/** The followed trucks in display order, and how many others no cache holds yet. */
export function useFollowedTrucks() {
  const schedules = useStore(useServices().followedTrucks.store);
  const snapshot = useSnapshot();
  const favouriteIds = useFavourites();
  const hiddenTruckIds = useHiddenTruckIds();
  const nowMs = useNow();

  return useMemo(() => {
    const [fetchedIds, unfetchedIds] = partition(
      favouriteIds.filter(id => !hiddenTruckIds.has(id)),
      id => schedules.requestedTruckIds.includes(id),
    );
    // A truck followed while offline has no schedule of its own yet.
    const fromAreaCache = snapshot
      ? listFollowedTrucks(
          unfetchedIds,
          { ...snapshot.records, confirmedAtMs: snapshot.lastSyncAtMs },
          nowMs,
        )
      : [];
    return {
      followedTrucks: sortFollowedTrucks([
        ...listFollowedTrucks(fetchedIds, schedules, nowMs),
        ...fromAreaCache,
      ]),
      missingCount: unfetchedIds.length - fromAreaCache.length,
    };
  }, [favouriteIds, hiddenTruckIds, nowMs, schedules, snapshot]);
}
