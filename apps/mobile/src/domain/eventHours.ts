/** The dates and opening hours of the event form. */

import { isEqual, mapKeys, range } from 'es-toolkit';

import type { FoodEvent } from '../types/api.types';
import type { OpeningHours } from '../types/event.types';
import { MAX_APPEARANCE_DURATION_MS } from './appearanceTimes';
import { getOpeningInterval } from './events';
import { addDays, countDaysBetween } from './time';

export const MAX_EVENT_DAY_COUNT = 60;

export type DailyHours = Omit<OpeningHours, 'date'>;

export interface EventHours {
  startDate: string;
  endDate: string;
  hasSameHours: boolean;
  /** Applies to each date that has no entry in `hoursByDate`, or to all with `hasSameHours`. */
  defaultHours: DailyHours;
  /** Null is a closed day. */
  hoursByDate: Record<string, DailyHours | null>;
}

export const INITIAL_EVENT_HOURS: EventHours = {
  startDate: '',
  endDate: '',
  hasSameHours: true,
  defaultHours: { opensAt: '11:00', closesAt: '22:00' },
  hoursByDate: {},
};

/** Empty until both dates are set and in order. */
export function listEventDates({
  startDate,
  endDate,
}: Pick<EventHours, 'startDate' | 'endDate'>): string[] {
  if (!startDate || endDate < startDate) {
    return [];
  }
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return range(dayCount).map(index => addDays(startDate, index));
}

export function getDailyHours(
  { hasSameHours, defaultHours, hoursByDate }: EventHours,
  date: string,
): DailyHours | null {
  const hours = hoursByDate[date];
  return hasSameHours || hours === undefined ? defaultHours : hours;
}

export function toOpeningHours(eventHours: EventHours): OpeningHours[] {
  return listEventDates(eventHours).flatMap(date => {
    const hours = getDailyHours(eventHours, date);
    return hours ? [{ date, ...hours }] : [];
  });
}

export function toEventHours({
  startDate,
  endDate,
  openingHours,
}: FoodEvent): EventHours {
  const entries = listEventDates({ startDate, endDate }).map(date => {
    const hours = openingHours.find(item => item.date === date);
    const dailyHours = hours
      ? { opensAt: hours.opensAt, closesAt: hours.closesAt }
      : null;
    return [date, dailyHours] as const;
  });
  const defaultHours =
    entries.find(([, hours]) => hours)?.[1] ?? INITIAL_EVENT_HOURS.defaultHours;
  const hasSameHours = entries.every(([, hours]) =>
    isEqual(hours, defaultHours),
  );
  return {
    startDate,
    endDate,
    hasSameHours,
    defaultHours,
    hoursByDate: hasSameHours ? {} : Object.fromEntries(entries),
  };
}

/** A `startDate` after the current last day postpones the whole event, with each day's hours. */
export function changeStartDate(
  eventHours: EventHours,
  startDate: string,
): EventHours {
  if (!eventHours.startDate) {
    const endDate =
      eventHours.endDate < startDate ? startDate : eventHours.endDate;
    return { ...eventHours, startDate, endDate };
  }
  if (startDate <= eventHours.endDate) {
    return { ...eventHours, startDate };
  }
  const dayCount = countDaysBetween(eventHours.startDate, startDate);
  return {
    ...eventHours,
    startDate,
    endDate: addDays(eventHours.endDate, dayCount),
    hoursByDate: mapKeys(eventHours.hoursByDate, (_, date) =>
      addDays(date, dayCount),
    ),
  };
}

/** Compares wall-clock times; the server also accounts for a clock change. */
export function isOpenTooLong(hours: OpeningHours): boolean {
  const { startMs, endMs } = getOpeningInterval(hours, 'UTC');
  return endMs - startMs > MAX_APPEARANCE_DURATION_MS;
}
