import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { SearchLocation } from '../services/location.service';

/** Null until onboarding is complete. */
export function useSearchLocation(): SearchLocation | null {
  return useStore(useServices().location.store, state => state.searchLocation);
}
