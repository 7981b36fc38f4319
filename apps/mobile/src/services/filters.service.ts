import { createStore } from 'zustand/vanilla';

import { DEFAULT_FILTERS, mergeFilters } from '../domain/filters';
import type { Filters } from '../types/listing.types';

/** Shared by the map and the list, and not stored. */
export function createFiltersService() {
  const store = createStore<Filters>(() => DEFAULT_FILTERS);

  function updateFilters(changes: Partial<Filters>): void {
    store.setState(filters => mergeFilters(filters, changes));
  }

  return { store, updateFilters };
}

export type FiltersService = ReturnType<typeof createFiltersService>;
