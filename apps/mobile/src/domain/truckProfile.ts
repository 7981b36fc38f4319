import { groupBy, sortBy } from 'es-toolkit/array';

import type { Appearance, NewsPost, Truck } from '../types/api.types';
import type { CachedSchedules } from '../types/records.types';
import { isVisibleToEaters } from './appearanceStatus';
import { toLocalDate } from './time';

export interface TruckProfile {
  truck: Truck;
  appearances: Appearance[];
  /** Newest first. */
  news: NewsPost[];
  /** When the server last confirmed these records. */
  confirmedAtMs: number;
}

export interface ScheduleDay {
  date: string;
  /** Today's date in the timezone of these appearances. */
  today: string;
  appearances: Appearance[];
}

/**
 * Combines the caches that hold `truckId`. Each holds only a part of the schedule, so their
 * appearances are merged, and the newest version of each record is kept.
 */
export function selectCachedProfile(
  truckId: string,
  caches: readonly CachedSchedules[],
  news: readonly NewsPost[],
): TruckProfile | null {
  let profile: Omit<TruckProfile, 'appearances' | 'news'> | null = null;
  const appearanceById = new Map<string, Appearance>();
  for (const cache of sortBy(caches, ['confirmedAtMs'])) {
    const truck = cache.trucks.find(({ id }) => id === truckId);
    if (truck) {
      profile = { truck, confirmedAtMs: cache.confirmedAtMs };
      cache.appearances
        .filter(appearance => appearance.truckId === truckId)
        .forEach(appearance => appearanceById.set(appearance.id, appearance));
    }
  }
  return (
    profile && {
      ...profile,
      appearances: [...appearanceById.values()],
      news: news.filter(post => post.truckId === truckId),
    }
  );
}

/** Groups what eaters can still see. An appearance that has run past midnight is under today. */
export function groupUpcomingByDay(
  appearances: readonly Appearance[],
  nowMs: number,
): ScheduleDay[] {
  const upcoming = sortBy(
    appearances.filter(appearance => isVisibleToEaters(appearance, nowMs)),
    [({ start }) => Date.parse(start)],
  );
  const appearancesByDate = groupBy(upcoming, ({ start, timezone }) =>
    toLocalDate(Math.max(Date.parse(start), nowMs), timezone),
  );
  return Object.entries(appearancesByDate).map(([date, dayAppearances]) => ({
    date,
    today: toLocalDate(nowMs, dayAppearances[0]?.timezone ?? 'UTC'),
    appearances: dayAppearances,
  }));
}
