import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../../../contexts/ServicesContext';
import { coarsenPosition } from '../../../domain/syncArea';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSearchLocation } from '../../../hooks/useSearchLocation';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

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
    results: isActive ? (search.data ?? []) : [],
    isSettled:
      isActive &&
      requestedQuery === query &&
      !search.isPending &&
      !search.isPlaceholderData,
    isError: search.isError,
  };
}
