import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

interface Page<Item> {
  results: Item[];
  nextCursor: string | null;
}

/** `cursor` is undefined for the first page. */
export function createPagedQuery<Response extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<Response>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
}

export function listLoadedItems<Item>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.results) ?? [];
}

export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.results);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
