import type { Schemas } from '../types/api.types';
import type { SyncedRecords } from '../types/records.types';
import { isVisibleToEaters } from './appearanceStatus';

const MAX_NEWS_COUNT = 100;
const COLLECTION_NAMES = [
  'trucks',
  'appearances',
  'events',
  'participations',
  'news',
] as const;

export const EMPTY_RECORDS: SyncedRecords = {
  trucks: [],
  appearances: [],
  events: [],
  participations: [],
  news: [],
};

function mergeCollection<Row extends { id: string }>(
  rows: readonly Row[],
  changedRows: readonly Row[],
  removedIds: readonly string[],
): Row[] {
  const supersededIds = new Set([
    ...removedIds,
    ...changedRows.map(row => row.id),
  ]);
  return [...rows.filter(row => !supersededIds.has(row.id)), ...changedRows];
}

/** Drops what has ended or is no longer referred to; the server reports neither. */
function pruneRecords(records: SyncedRecords, nowMs: number): SyncedRecords {
  const appearances = records.appearances.filter(appearance =>
    isVisibleToEaters(appearance, nowMs),
  );
  const events = records.events.filter(
    event => Date.parse(event.endsAt) > nowMs,
  );
  const eventIds = new Set(events.map(event => event.id));
  const participations = records.participations.filter(participation =>
    eventIds.has(participation.eventId),
  );
  const news = [...records.news]
    .sort(
      (left, right) =>
        Date.parse(right.publishedAt) - Date.parse(left.publishedAt),
    )
    .slice(0, MAX_NEWS_COUNT);
  const truckIds = new Set(
    [...appearances, ...participations, ...news].map(row => row.truckId),
  );
  const trucks = records.trucks.filter(truck => truckIds.has(truck.id));
  return { trucks, appearances, events, participations, news };
}

function hasSameRows(
  left: readonly object[],
  right: readonly object[],
): boolean {
  return (
    left.length === right.length &&
    left.every((row, index) => row === right[index])
  );
}

/** Returns `cachedRecords` itself when nothing has changed, so that what is derived from them stays memoised. */
export function mergeSyncResponse(
  cachedRecords: SyncedRecords,
  response: Schemas['SyncResponse'],
  nowMs: number,
): SyncedRecords {
  const base = response.isFullSnapshot ? EMPTY_RECORDS : cachedRecords;
  const { trucks, appearances, events, participations, news, removedIds } =
    response;
  const records = pruneRecords(
    {
      trucks: mergeCollection(base.trucks, trucks, removedIds.trucks),
      appearances: mergeCollection(
        base.appearances,
        appearances,
        removedIds.appearances,
      ),
      events: mergeCollection(base.events, events, removedIds.events),
      participations: mergeCollection(
        base.participations,
        participations,
        removedIds.participations,
      ),
      news: mergeCollection(base.news, news, removedIds.news),
    },
    nowMs,
  );
  const isUnchanged = COLLECTION_NAMES.every(name =>
    hasSameRows(records[name], cachedRecords[name]),
  );
  return isUnchanged ? cachedRecords : records;
}
