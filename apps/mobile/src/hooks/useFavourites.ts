import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';

/** The ids of the followed trucks, oldest first. */
export function useFavourites(): readonly string[] {
  return useStore(useServices().favourites.store, state => state.truckIds);
}

export function useIsFavourite(truckId: string): boolean {
  return useStore(useServices().favourites.store, state =>
    state.truckIds.includes(truckId),
  );
}
