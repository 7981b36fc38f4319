import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { partition } from 'es-toolkit';

import { useServices } from '../../../contexts/ServicesContext';
import { toSearchKey } from '../../../domain/search';
import { coarsenPosition } from '../../../domain/syncArea';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSearchLocation } from '../../../hooks/useSearchLocation';
import type { GeocodeResult } from '../../../types/schedule.types';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

/** The server ranks for the town picker: "Kais" lists distant towns above a nearby square. */
function rankStreetsFirst(results: readonly GeocodeResult[], query: string) {
  const [partialTowns, others] = partition(
    results,
    ({ matchType, name }) =>
      matchType === 'town' && toSearchKey(name) !== toSearchKey(query),
  );
  return [...others, ...partialTowns];
}

/** `results` may belong to an earlier `query` until `isSettled`. */
export function useAddressSearch(query: string) {
  const { publicApi } = useServices();
  const searchLocation = useSearchLocation();
  const area = searchLocation && coarsenPosition(searchLocation);
  const requestedQuery = useDebouncedValue(query);
  const isSearchable = (text: string) =>
    text.length >= MIN_QUERY_LENGTH && text.length <= MAX_QUERY_LENGTH;

  const search = useQuery({
    queryKey: ['addresses', requestedQuery, area],
    queryFn: ({ signal }) =>
      publicApi.get('/geocode', {
        query: { q: requestedQuery, ...area },
        signal,
      }),
    enabled: isSearchable(requestedQuery),
    placeholderData: keepPreviousData,
  });

  const isActive = isSearchable(query) && isSearchable(requestedQuery);
  return {
    results: isActive ? rankStreetsFirst(search.data ?? [], query) : [],
    isSettled:
      isActive &&
      requestedQuery === query &&
      !search.isPending &&
      !search.isPlaceholderData,
    isError: search.isError,
  };
}
