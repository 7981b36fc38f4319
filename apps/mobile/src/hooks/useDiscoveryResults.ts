import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { Coordinates } from '../types/geo.types';
import { useDebouncedValue } from './useDebouncedValue';
import { useFilters } from './useFilters';
import { useSearchResults } from './useSearchResults';

/** The results of the shared filters, updated when typing pauses and only on the focused screen. */
export function useDiscoveryResults(center: Coordinates) {
  const currentFilters = useFilters().filters;
  const settledQuery = useDebouncedValue(currentFilters.query);
  const isTyping =
    currentFilters.query !== '' && currentFilters.query !== settledQuery;
  const isFocused = useIsFocused();

  const [filters, setFilters] = useState(currentFilters);
  if (isFocused && !isTyping && filters !== currentFilters) {
    setFilters(currentFilters);
  }

  const results = useSearchResults(center, filters);
  return useMemo(() => ({ ...results, filters }), [results, filters]);
}

export type DiscoveryResults = ReturnType<typeof useDiscoveryResults>;
