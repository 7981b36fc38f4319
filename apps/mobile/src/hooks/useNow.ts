import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';

/** Milliseconds since the epoch, updated each minute and after each sync. */
export function useNow(): number {
  return useStore(useServices().clock.store, state => state.nowMs);
}
