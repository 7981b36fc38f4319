import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  CacheStorageKey,
  DeviceStorageKey,
} from '../constants/storage.constants';
import type { KeyValueStorage } from '../types/device.types';

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: DeviceStorageKey | CacheStorageKey;
  formatVersion: number;
  initialState: State;
  isValid: (stored: unknown) => stored is State;
  /** Converts another format version. Without it, only data that passes `isValid` is kept. */
  migrate?: (stored: unknown, storedVersion: number) => unknown;
}

/** A store that loads synchronously and saves on each change. Unreadable data gives `initialState`. */
export function createPersistedStore<State extends object>({
  storage,
  key,
  formatVersion,
  initialState,
  isValid,
  migrate = stored => stored,
}: PersistedStoreOptions<State>): StoreApi<State> {
  return createStore<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: key,
      version: formatVersion,
      storage: createJSONStorage(() => ({
        getItem: name => storage.getString(name) ?? null,
        setItem: (name, value) => storage.setString(name, value),
        removeItem: name => storage.remove(name),
      })),
      migrate,
      merge: (stored, current) => (isValid(stored) ? stored : current),
    }),
  );
}
