import { sumBy } from 'es-toolkit/math';
import { isPlainObject } from 'es-toolkit/predicate';

import { CACHE_STORAGE_KEYS } from '../constants/storage.constants';
import type { KeyValueStorage } from '../types/device.types';
import type { Circle } from '../types/geo.types';
import type { SyncedRecords } from '../types/records.types';
import { createPersistedStore } from './persistedStore';

export interface Snapshot {
  area: Circle;
  cursor: string;
  lastSyncAtMs: number;
  records: SyncedRecords;
}

interface CacheState {
  snapshot: Snapshot | null;
}

/** True for an array of objects that all have `requiredField`. A schema check of each field would delay the start. */
export function isRowList(rows: unknown, requiredField: string): boolean {
  return (
    Array.isArray(rows) &&
    rows.every(row => typeof row === 'object' && row && requiredField in row)
  );
}

function isCacheState(stored: unknown): stored is CacheState {
  if (!isPlainObject(stored) || !isPlainObject(stored.snapshot)) {
    return false;
  }
  const { area, cursor, lastSyncAtMs, records } = stored.snapshot;
  return (
    isPlainObject(area) &&
    typeof cursor === 'string' &&
    typeof lastSyncAtMs === 'number' &&
    isPlainObject(records) &&
    isRowList(records.trucks, 'menu') &&
    isRowList(records.appearances, 'timezone') &&
    isRowList(records.events, 'openingHours') &&
    isRowList(records.participations, 'eventId') &&
    isRowList(records.news, 'publishedAt')
  );
}

/** Records and cursor share one key, so a crash cannot store one without the other. */
export function createCacheService(cacheStorage: KeyValueStorage) {
  const store = createPersistedStore<CacheState>({
    storage: cacheStorage,
    key: 'area',
    formatVersion: 1,
    initialState: { snapshot: null },
    isValid: isCacheState,
    // A cache of another format is fetched again.
    migrate: () => null,
  });

  function measureSizeBytes(): number {
    const encoder = new TextEncoder();
    return sumBy(
      CACHE_STORAGE_KEYS,
      key => encoder.encode(cacheStorage.getString(key) ?? '').length,
    );
  }

  function clearCache(): void {
    store.setState({ snapshot: null });
    CACHE_STORAGE_KEYS.forEach(key => cacheStorage.remove(key));
  }

  return { store, measureSizeBytes, clearCache };
}

export type CacheService = ReturnType<typeof createCacheService>;
