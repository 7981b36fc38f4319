import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';

export function useFilters() {
  const { store, updateFilters } = useServices().filters;
  return { filters: useStore(store), updateFilters };
}
