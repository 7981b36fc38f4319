import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** What a list needs from an infinite query. */
export interface Paging {
  isLoadingMore: boolean;
  error: Error | null;
  loadMore: () => void;
  retry: () => void;
}

export function toPaging(query: UseInfiniteQueryResult): Paging {
  return {
    isLoadingMore: query.isFetchingNextPage,
    error: query.error,
    loadMore: () => {
      if (query.hasNextPage && !query.error) {
        // Leaves a running refresh alone, which would otherwise be cancelled.
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
    retry: () =>
      void (query.isFetchNextPageError
        ? query.fetchNextPage()
        : query.refetch()),
  };
}
