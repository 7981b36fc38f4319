import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export function useTownSearch(query: string) {
  const { publicApi } = useServices();
  const requestedQuery = useDebouncedValue(query.trim());

  return useQuery({
    queryKey: ['towns', requestedQuery],
    queryFn: ({ signal }) =>
      publicApi.get('/geocode', {
        query: { q: requestedQuery, townsOnly: true },
        signal,
      }),
    enabled: requestedQuery !== '',
    placeholderData: requestedQuery === '' ? undefined : keepPreviousData,
  });
}
