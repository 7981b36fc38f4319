import { useDeferredValue, useMemo } from 'react';

import type { Coordinates } from '../types/geo.types';
import { useFilters } from './useFilters';
import { useSearchResults } from './useSearchResults';

/** The results of the shared filters, deferred so that typing never waits for them. */
export function useDiscoveryResults(center: Coordinates) {
  const filters = useDeferredValue(useFilters().filters);
  const results = useSearchResults(center, filters);
  return useMemo(() => ({ ...results, filters }), [results, filters]);
}

export type DiscoveryResults = ReturnType<typeof useDiscoveryResults>;
