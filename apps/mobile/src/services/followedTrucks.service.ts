import { chunk } from 'es-toolkit/array';
import { isPlainObject } from 'es-toolkit/predicate';

import type { Schemas } from '../types/api.types';
import type { KeyValueStorage } from '../types/device.types';
import type { ApiClient } from './api/client';
import { createBackgroundSync } from './backgroundSync';
import { isRowList, type CacheService } from './cache.service';
import type { FavouritesService } from './favourites.service';
import { createPersistedStore } from './persistedStore';

const MAX_IDS_PER_REQUEST = 100;

export type FollowedSchedules = Schemas['TruckSchedules'] & {
  /** An id listed here without a truck belongs to one that is hidden or deleted. */
  requestedTruckIds: string[];
  confirmedAtMs: number;
};

const EMPTY_SCHEDULES: FollowedSchedules = {
  trucks: [],
  appearances: [],
  requestedTruckIds: [],
  confirmedAtMs: 0,
};

function isFollowedSchedules(stored: unknown): stored is FollowedSchedules {
  return (
    isPlainObject(stored) &&
    isRowList(stored.trucks, 'menu') &&
    isRowList(stored.appearances, 'timezone') &&
    Array.isArray(stored.requestedTruckIds) &&
    typeof stored.confirmedAtMs === 'number'
  );
}

interface FollowedTrucksCollaborators {
  publicApi: ApiClient;
  cache: CacheService;
  favourites: FavouritesService;
}

/** Caches the followed trucks and their next appearances, also outside the synced area. */
export function createFollowedTrucksService(
  cacheStorage: KeyValueStorage,
  { publicApi, cache, favourites }: FollowedTrucksCollaborators,
) {
  const store = createPersistedStore({
    storage: cacheStorage,
    key: 'followedTrucks',
    formatVersion: 1,
    initialState: EMPTY_SCHEDULES,
    isValid: isFollowedSchedules,
    // A cache of another format is fetched again.
    migrate: () => null,
  });

  // "Clear cache" removes the snapshot.
  cache.store.subscribe(({ snapshot }) => {
    if (!snapshot) {
      store.setState(EMPTY_SCHEDULES);
    }
  });

  async function fetchSchedules(): Promise<void> {
    const { truckIds } = favourites.store.getState();
    const responses = await Promise.all(
      chunk(truckIds, MAX_IDS_PER_REQUEST).map(ids =>
        publicApi.get('/truck-schedules', { query: { ids: ids.join(',') } }),
      ),
    );
    store.setState({
      trucks: responses.flatMap(({ trucks }) => trucks),
      appearances: responses.flatMap(({ appearances }) => appearances),
      requestedTruckIds: truckIds,
      confirmedAtMs: Date.now(),
    });
  }

  const { failureStore, runSync } = createBackgroundSync(fetchSchedules);

  return { store, failureStore, syncSchedules: runSync };
}
