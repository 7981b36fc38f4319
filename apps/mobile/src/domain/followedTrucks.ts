import { groupBy, keyBy, minBy, sortBy } from 'es-toolkit/array';

import type { Appearance, Truck } from '../types/api.types';
import type { CachedSchedules } from '../types/records.types';
import { isVisibleToEaters } from './appearanceStatus';
import { toLocalDate } from './time';

export interface FollowedTruck {
  truck: Truck;
  nextAppearance: Appearance | null;
  section: 'today' | 'later' | 'unscheduled';
  confirmedAtMs: number;
}

/** A cancelled appearance is chosen only when no scheduled one follows. */
function selectNextAppearance(
  appearances: readonly Appearance[],
  nowMs: number,
): Appearance | null {
  const visible = appearances.filter(item => isVisibleToEaters(item, nowMs));
  const scheduled = visible.filter(({ status }) => status === 'scheduled');
  const candidates = scheduled.length > 0 ? scheduled : visible;
  return minBy(candidates, ({ start }) => Date.parse(start)) ?? null;
}

function selectSection(
  appearance: Appearance | null,
  nowMs: number,
): FollowedTruck['section'] {
  if (!appearance) {
    return 'unscheduled';
  }
  const { start, timezone } = appearance;
  return toLocalDate(Date.parse(start), timezone) > toLocalDate(nowMs, timezone)
    ? 'later'
    : 'today';
}

/** Returns those of `truckIds` that `source` holds, each with its next appearance. */
export function listFollowedTrucks(
  truckIds: readonly string[],
  source: CachedSchedules,
  nowMs: number,
): FollowedTruck[] {
  const trucksById = keyBy(source.trucks, ({ id }) => id);
  const appearancesByTruck = groupBy(
    source.appearances,
    ({ truckId }) => truckId,
  );
  return truckIds.flatMap(truckId => {
    const truck = trucksById[truckId];
    if (!truck) {
      return [];
    }
    const appearances = appearancesByTruck[truckId] ?? [];
    const nextAppearance = selectNextAppearance(appearances, nowMs);
    return {
      truck,
      nextAppearance,
      section: selectSection(nextAppearance, nowMs),
      confirmedAtMs: source.confirmedAtMs,
    };
  });
}

/** By section, then by start, then by name. */
export function sortFollowedTrucks(
  followedTrucks: readonly FollowedTruck[],
): FollowedTruck[] {
  return sortBy(followedTrucks, [
    ({ section }) => section !== 'today',
    ({ nextAppearance }) =>
      nextAppearance ? Date.parse(nextAppearance.start) : Infinity,
    ({ truck }) => truck.name.toLowerCase(),
  ]);
}
