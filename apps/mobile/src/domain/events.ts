import { compact, sortBy } from 'es-toolkit';

import { DAY_MS } from '../constants/time.constants';
import type { Appearance, FoodEvent, Truck } from '../types/api.types';
import type {
  EventDetail,
  EventPhase,
  EventPreview,
  OpeningHours,
} from '../types/event.types';
import type { Circle } from '../types/geo.types';
import type { SyncedRecords } from '../types/records.types';
import { isOpenNow } from './appearanceStatus';
import { containsPoint } from './distance';
import { toSearchKey } from './search';
import { addDays, toInstantMs, toLocalDate } from './time';

const CACHED_SCHEDULE_DURATION_MS = 14 * DAY_MS;

export function closesNextDay({
  opensAt,
  closesAt,
}: Omit<OpeningHours, 'date'>): boolean {
  return closesAt <= opensAt;
}

/** The instants `[startMs, endMs)` of one event day. */
export function getOpeningInterval(hours: OpeningHours, timezone: string) {
  const closingDate = addDays(hours.date, closesNextDay(hours) ? 1 : 0);
  return {
    startMs: toInstantMs(hours.date, hours.opensAt, timezone),
    endMs: toInstantMs(closingDate, hours.closesAt, timezone),
  };
}

function findCurrentOpeningHours(
  { openingHours, timezone }: FoodEvent,
  nowMs: number,
): OpeningHours | undefined {
  return openingHours.find(hours => {
    const { startMs, endMs } = getOpeningInterval(hours, timezone);
    return startMs <= nowMs && nowMs < endMs;
  });
}

/** Today's date at the event, or yesterday's while a night market is still open. */
export function getCurrentEventDate(event: FoodEvent, nowMs: number): string {
  return (
    findCurrentOpeningHours(event, nowMs)?.date ??
    toLocalDate(nowMs, event.timezone)
  );
}

export function getEventPhase(event: FoodEvent, nowMs: number): EventPhase {
  if (event.status !== 'published') {
    return event.status;
  }
  if (Date.parse(event.endsAt) <= nowMs) {
    return 'ended';
  }
  return findCurrentOpeningHours(event, nowMs) ? 'openNow' : 'upcoming';
}

/** Whether the event is published and has not ended, so that its line-up can change. */
export function isEventActive(event: FoodEvent, nowMs: number): boolean {
  const phase = getEventPhase(event, nowMs);
  return phase === 'upcoming' || phase === 'openNow';
}

/** The trucks that `references` name, sorted by name. */
function selectTrucks(
  records: SyncedRecords,
  references: readonly { truckId: string }[],
): Truck[] {
  const truckIds = new Set(references.map(reference => reference.truckId));
  return sortBy(
    records.trucks.filter(truck => truckIds.has(truck.id)),
    [truck => toSearchKey(truck.name)],
  );
}

function listAcceptedTrucks(records: SyncedRecords, eventId: string): Truck[] {
  return selectTrucks(
    records,
    records.participations.filter(
      participation => participation.eventId === eventId,
    ),
  );
}

/** The cached events in `circle` that have not ended, by date. */
export function selectNearbyEvents(
  records: SyncedRecords,
  circle: Circle,
  nowMs: number,
): EventPreview[] {
  const events = records.events.filter(
    event => containsPoint(circle, event) && isEventActive(event, nowMs),
  );
  return sortBy(events, ['startDate', 'name']).map(event => {
    const trucks = listAcceptedTrucks(records, event.id);
    return { event, trucks, truckCount: trucks.length };
  });
}

/** A preview from the server names only its first few trucks; `records` may name the others. */
export function excludeHiddenTrucks(
  { event, trucks, truckCount }: EventPreview,
  hiddenTruckIds: ReadonlySet<string>,
  records: SyncedRecords,
): EventPreview {
  const hiddenCount = [...hiddenTruckIds].filter(
    truckId =>
      trucks.some(({ id }) => id === truckId) ||
      records.participations.some(
        participation =>
          participation.eventId === event.id &&
          participation.truckId === truckId,
      ),
  ).length;
  return {
    event,
    trucks: trucks.filter(({ id }) => !hiddenTruckIds.has(id)),
    truckCount: truckCount - hiddenCount,
  };
}

/** The cached trucks that have an appearance in `circle`, by name. */
export function selectTrucksNear(
  records: SyncedRecords,
  circle: Circle,
): Truck[] {
  const appearances = records.appearances.filter(appearance =>
    containsPoint(circle, appearance),
  );
  return selectTrucks(records, appearances);
}

function listEventAppearances(
  records: SyncedRecords,
  eventId: string,
): Appearance[] {
  return records.appearances.filter(
    appearance =>
      appearance.eventId === eventId && appearance.status === 'scheduled',
  );
}

export function findCurrentAppearance(
  records: SyncedRecords,
  eventId: string,
  truckId: string,
  nowMs: number,
): Appearance | undefined {
  return records.appearances.find(
    appearance =>
      appearance.eventId === eventId &&
      appearance.truckId === truckId &&
      isOpenNow(appearance, nowMs),
  );
}

/** A truck's `dates` are empty when the event lasts beyond the cached appearances. */
export function buildCachedEventDetail(
  records: SyncedRecords,
  eventId: string,
  lastSyncAtMs: number,
): EventDetail | undefined {
  const event = records.events.find(({ id }) => id === eventId);
  if (!event) {
    return undefined;
  }
  const isScheduleCached =
    Date.parse(event.endsAt) <= lastSyncAtMs + CACHED_SCHEDULE_DURATION_MS;
  const appearances = isScheduleCached
    ? listEventAppearances(records, eventId)
    : [];
  const days = event.openingHours.map(hours => ({
    date: hours.date,
    ...getOpeningInterval(hours, event.timezone),
  }));

  function findEventDate({ start, end }: Appearance): string | undefined {
    return days.find(
      day => Date.parse(start) < day.endMs && day.startMs < Date.parse(end),
    )?.date;
  }

  const lineup = listAcceptedTrucks(records, eventId).map(truck => {
    const dates = appearances
      .filter(appearance => appearance.truckId === truck.id)
      .map(findEventDate);
    return { truck, dates: [...new Set(compact(dates))].sort() };
  });
  return { event, lineup };
}
