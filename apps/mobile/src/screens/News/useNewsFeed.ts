import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { buildCachedFeed, mergeFeeds } from '../../domain/newsFeed';
import { toPaging } from '../../hooks/paging';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useFavourites } from '../../hooks/useFavourites';
import { useHiddenTruckIds } from '../../hooks/useHiddenTruckIds';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  createPagedQuery,
  listLoadedItems,
} from '../../services/api/pagedQuery';

/** The limit of GET /news. Beyond it, the whole feed is fetched and filtered here. */
const MAX_TRUCK_ID_COUNT = 150;

/** Shows the cached posts until the first page arrives, and whenever the server is unreachable. */
export function useNewsFeed(isFavouritesOnly: boolean) {
  const { publicApi } = useServices();
  const records = useCachedRecords();
  const favouriteIds = useFavourites();
  const hiddenTruckIds = useHiddenTruckIds();
  const isOffline = useIsOffline();

  const hasNoTrucks = isFavouritesOnly && favouriteIds.length === 0;
  const truckIds =
    isFavouritesOnly && favouriteIds.length <= MAX_TRUCK_ID_COUNT
      ? favouriteIds.join(',')
      : undefined;

  const query = useInfiniteQuery({
    ...createPagedQuery(['news', truckIds], (cursor, signal) =>
      publicApi.get('/news', {
        query: { truckIds, cursor },
        signal,
      }),
    ),
    enabled: !hasNoTrucks,
    // The tab stays mounted, and would otherwise refetch its pages on every live update.
    subscribed: useIsFocused(),
  });
  const { data, error, isFetching, hasNextPage, fetchNextPage } = query;

  const posts = useMemo(() => {
    const fetchedPosts = listLoadedItems(data);
    const allPosts =
      data && !error && !isOffline
        ? fetchedPosts
        : mergeFeeds(buildCachedFeed(records), fetchedPosts);
    return allPosts.filter(
      ({ truckId }) =>
        !hiddenTruckIds.has(truckId) &&
        (!isFavouritesOnly || favouriteIds.includes(truckId)),
    );
  }, [
    data,
    error,
    isOffline,
    records,
    hiddenTruckIds,
    isFavouritesOnly,
    favouriteIds,
  ]);

  const canLoadMore = hasNextPage && !isFetching && !error && !isOffline;
  const isEmpty = posts.length === 0;

  // An empty list never reports its end, so pages that were filtered out are skipped here.
  useEffect(() => {
    if (isEmpty && canLoadMore) {
      void fetchNextPage();
    }
  }, [isEmpty, canLoadMore, fetchNextPage, data]);

  return {
    posts,
    isLoading: query.isLoading || (isEmpty && hasNextPage && !error),
    paging: toPaging(query),
  };
}
