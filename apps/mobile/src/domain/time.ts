/**
 * A date is a `YYYY-MM-DD` string and a time is `HH:mm`, both on the wall clock of a named
 * timezone. The device's timezone plays no part.
 */
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { DAY_MS, MINUTE_MS } from '../constants/time.constants';

/** `YYYY-MM-DDTHH:mm:ss.sssZ` with the wall-clock digits; much faster than `moment.tz().format`. */
function toWallClockString(instantMs: number, timezone: string): string {
  const offsetMinutes = moment.tz.zone(timezone)?.utcOffset(instantMs) ?? 0;
  return new Date(instantMs - offsetMinutes * MINUTE_MS).toISOString();
}

export function toLocalDate(instantMs: number, timezone: string): string {
  return toWallClockString(instantMs, timezone).slice(0, 10);
}

export function toLocalTime(instantMs: number, timezone: string): string {
  return toWallClockString(instantMs, timezone).slice(11, 16);
}

/** A time that a clock change skips moves forward; a repeated one takes its first occurrence. */
export function toInstantMs(
  date: string,
  time: string,
  timezone: string,
): number {
  return moment.tz(`${date}T${time}`, timezone).valueOf();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** The instants `[startMs, endMs)` of `date`. */
export function getDayInterval(
  date: string,
  timezone: string,
): { startMs: number; endMs: number } {
  return {
    startMs: toInstantMs(date, '00:00', timezone),
    endMs: toInstantMs(addDays(date, 1), '00:00', timezone),
  };
}
