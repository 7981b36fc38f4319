import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { EMPTY_RECORDS } from '../domain/mergeRecords';
import type { Snapshot } from '../services/cache.service';
import type { SyncedRecords } from '../types/records.types';

export function useSnapshot(): Snapshot | null {
  return useStore(useServices().cache.store, state => state.snapshot);
}

/** May hold records that have ended since the last sync. */
export function useCachedRecords(): SyncedRecords {
  return useSnapshot()?.records ?? EMPTY_RECORDS;
}
