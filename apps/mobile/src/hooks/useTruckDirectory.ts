import { useInfiniteQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { memoizeByIdentity } from '../domain/memoizeByIdentity';
import { toSearchKey } from '../domain/search';
import { selectTrucksByQuery } from '../domain/selectListings';
import { createPagedQuery, listLoadedItems } from '../services/api/pagedQuery';
import type { Truck } from '../types/api.types';
import { toPaging } from './paging';
import { useCachedRecords } from './useCachedRecords';
import { useDebouncedValue } from './useDebouncedValue';
import { useHiddenTruckIds } from './useHiddenTruckIds';

const getSortKey = memoizeByIdentity((truck: Truck) => toSearchKey(truck.name));

/** The published trucks that match `query`. Falls back to the cached trucks until the server answers. */
export function useTruckDirectory(query: string, { isEnabled = true } = {}) {
  const { t } = useTranslation();
  const { publicApi } = useServices();
  const cachedTrucks = useCachedRecords().trucks;
  const hiddenTruckIds = useHiddenTruckIds();
  const requestedQuery = useDebouncedValue(query.trim());
  const isQuerySettled = requestedQuery === query.trim();

  const directoryQuery = useInfiniteQuery({
    ...createPagedQuery(['truckDirectory', requestedQuery], (cursor, signal) =>
      publicApi.get('/trucks', {
        query: { q: requestedQuery, cursor },
        signal,
      }),
    ),
    enabled: isEnabled && isQuerySettled,
  });
  const data = isQuerySettled ? directoryQuery.data : undefined;

  const trucks = useMemo(() => {
    if (!isEnabled) {
      return [];
    }
    const matches = data
      ? listLoadedItems(data)
      : sortBy(
          selectTrucksByQuery(cachedTrucks, query, category =>
            t(`categories.${category}`),
          ),
          [getSortKey],
        );
    return matches.filter(truck => !hiddenTruckIds.has(truck.id));
  }, [isEnabled, data, cachedTrucks, query, hiddenTruckIds, t]);

  const paging = toPaging(directoryQuery);

  return {
    ...paging,
    trucks,
    isFromCache: data === undefined,
    isLoading:
      isEnabled &&
      (!isQuerySettled || directoryQuery.isLoading || paging.isLoadingMore),
    error: isQuerySettled ? paging.error : null,
  };
}
