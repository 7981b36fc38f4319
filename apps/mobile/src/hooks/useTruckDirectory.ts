import { useInfiniteQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { toSearchKey } from '../domain/search';
import { selectTrucksByQuery } from '../domain/selectListings';
import { useCachedRecords } from './useCachedRecords';
import { useDebouncedValue } from './useDebouncedValue';
import { useHiddenTruckIds } from './useHiddenTruckIds';

/** The published trucks that match `query`. Cached trucks stand in until the server answers. */
export function useTruckDirectory(query: string, { isEnabled = true } = {}) {
  const { t } = useTranslation();
  const { publicApi } = useServices();
  const cachedTrucks = useCachedRecords().trucks;
  const hiddenTruckIds = useHiddenTruckIds();
  const requestedQuery = useDebouncedValue(query.trim());
  const isQuerySettled = requestedQuery === query.trim();

  const directoryQuery = useInfiniteQuery({
    queryKey: ['truckDirectory', requestedQuery],
    queryFn: ({ pageParam, signal }) =>
      publicApi.get('/trucks', {
        query: { q: requestedQuery, cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    enabled: isEnabled && isQuerySettled,
  });
  const pages = isQuerySettled ? directoryQuery.data?.pages : undefined;

  const trucks = useMemo(() => {
    if (!isEnabled) {
      return [];
    }
    const matches = pages
      ? pages.flatMap(page => page.results)
      : sortBy(
          selectTrucksByQuery(cachedTrucks, query, category =>
            t(`categories.${category}`),
          ),
          [truck => toSearchKey(truck.name)],
        );
    return matches.filter(truck => !hiddenTruckIds.has(truck.id));
  }, [isEnabled, pages, cachedTrucks, query, hiddenTruckIds, t]);

  function loadMore(): void {
    if (isEnabled && directoryQuery.hasNextPage && !directoryQuery.isFetching) {
      void directoryQuery.fetchNextPage();
    }
  }

  function retry(): void {
    void (directoryQuery.isFetchNextPageError
      ? directoryQuery.fetchNextPage()
      : directoryQuery.refetch());
  }

  return {
    trucks,
    isFromCache: pages === undefined,
    isLoading:
      isEnabled &&
      (!isQuerySettled ||
        directoryQuery.isLoading ||
        directoryQuery.isFetchingNextPage),
    error: isQuerySettled ? directoryQuery.error : null,
    loadMore,
    retry,
  };
}
