import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import type { Coordinates } from '../types/geo.types';
import { useFilters } from './useFilters';
import { useSearchResults } from './useSearchResults';

/**
 * The results of the shared filters. Typing never waits for them, and a tab in the background
 * catches up only when it is shown.
 */
export function useDiscoveryResults(center: Coordinates) {
  const currentFilters = useFilters().filters;
  const isFocused = useIsFocused();
  const [shownFilters, setShownFilters] = useState(currentFilters);
  if (isFocused && shownFilters !== currentFilters) {
    setShownFilters(currentFilters);
  }

  const filters = useDeferredValue(shownFilters);
  const results = useSearchResults(center, filters);
  return useMemo(() => ({ ...results, filters }), [results, filters]);
}

export type DiscoveryResults = ReturnType<typeof useDiscoveryResults>;
