import { keyBy, orderBy, uniqBy } from 'es-toolkit/array';

import type { NewsFeedItem } from '../types/api.types';
import type { SyncedRecords } from '../types/records.types';

/** Returns the cached posts with their trucks, in the shape that GET /news returns. */
export function buildCachedFeed({
  news,
  trucks,
}: SyncedRecords): NewsFeedItem[] {
  const truckById = keyBy(trucks, truck => truck.id);
  return news.flatMap(post => {
    const truck = truckById[post.truckId];
    return truck ? [{ ...post, truck }] : [];
  });
}

/** Newest first. A post in both lists keeps its version from `preferred`. */
export function mergeFeeds(
  preferred: readonly NewsFeedItem[],
  other: readonly NewsFeedItem[],
): NewsFeedItem[] {
  return orderBy(
    uniqBy([...preferred, ...other], post => post.id),
    [post => Date.parse(post.publishedAt)],
    ['desc'],
  );
}
