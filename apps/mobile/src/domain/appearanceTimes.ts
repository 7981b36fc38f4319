/** Converts between the form's wall-clock values and an appearance's instants. */
import { DAY_MS, HOUR_MS } from '../constants/time.constants';
import type { Appearance } from '../types/api.types';
import type { AppearanceTimes } from '../types/schedule.types';
import { addDays, toInstantMs, toLocalDate, toLocalTime } from './time';

export const MAX_DAYS_AHEAD = 365;
export const MAX_APPEARANCE_DURATION_MS = 18 * HOUR_MS;
const MIDNIGHT = '00:00';

/** The server's codes, and `time_skipped` for a time that a DST change leaves out. */
export type TimeErrorCode =
  | 'end_before_start'
  | 'appearance_too_long'
  | 'start_too_far_ahead'
  | 'time_skipped';

export type TimeErrors = Partial<
  Record<'date' | 'startTime' | 'endTime', TimeErrorCode>
>;

type Period = Pick<Appearance, 'start' | 'end' | 'timezone'>;

/** A picker cannot show 24:00, so an end at 00:00 is the next day's without the switch. */
export function needsNextDaySwitch(times: AppearanceTimes): boolean {
  return times.endTime !== MIDNIGHT && times.endTime <= times.startTime;
}

function getEndDate({ date, startTime, endTime }: AppearanceTimes): string {
  return endTime <= startTime ? addDays(date, 1) : date;
}

export function getStartDate({ start, timezone }: Period): string {
  return toLocalDate(Date.parse(start), timezone);
}

export function toAppearanceTimes(period: Period): AppearanceTimes {
  const endMs = Date.parse(period.end);
  const date = getStartDate(period);
  return {
    date,
    startTime: toLocalTime(Date.parse(period.start), period.timezone),
    endTime: toLocalTime(endMs, period.timezone),
    endsNextDay: toLocalDate(endMs, period.timezone) > date,
  };
}

/**
 * An instant of `original` is kept while the form still shows its wall-clock time, which cannot
 * express seconds or the second occurrence of a repeated hour.
 */
export function toInstants(
  times: AppearanceTimes,
  timezone: string,
  original?: Period,
): Pick<Appearance, 'start' | 'end'> {
  function toInstant(date: string, time: string, stored?: string): string {
    const isUnchanged =
      stored !== undefined &&
      toLocalDate(Date.parse(stored), timezone) === date &&
      toLocalTime(Date.parse(stored), timezone) === time;
    return isUnchanged
      ? stored
      : new Date(toInstantMs(date, time, timezone)).toISOString();
  }

  return {
    start: toInstant(times.date, times.startTime, original?.start),
    end: toInstant(getEndDate(times), times.endTime, original?.end),
  };
}

export function validateTimes(
  times: AppearanceTimes,
  timezone: string,
  nowMs: number,
): TimeErrors {
  if (needsNextDaySwitch(times) && !times.endsNextDay) {
    return { endTime: 'end_before_start' };
  }
  const startMs = toInstantMs(times.date, times.startTime, timezone);
  const endMs = toInstantMs(getEndDate(times), times.endTime, timezone);
  if (toLocalTime(startMs, timezone) !== times.startTime) {
    return { startTime: 'time_skipped' };
  }
  if (toLocalTime(endMs, timezone) !== times.endTime) {
    return { endTime: 'time_skipped' };
  }
  if (endMs - startMs > MAX_APPEARANCE_DURATION_MS) {
    return { endTime: 'appearance_too_long' };
  }
  return startMs > nowMs + MAX_DAYS_AHEAD * DAY_MS
    ? { date: 'start_too_far_ahead' }
    : {};
}

/** Moves the end along, keeping the duration, when `startTime` would not be before it. */
export function moveStartTime(
  times: AppearanceTimes,
  startTime: string,
): Omit<AppearanceTimes, 'date'> {
  if (times.endTime <= times.startTime || startTime < times.endTime) {
    return {
      startTime,
      endTime: times.endTime,
      endsNextDay: times.endsNextDay,
    };
  }
  const toMs = (time: string) => toInstantMs(times.date, time, 'UTC');
  const durationMs = toMs(times.endTime) - toMs(times.startTime);
  const endTime = toLocalTime(toMs(startTime) + durationMs, 'UTC');
  return { startTime, endTime, endsNextDay: endTime <= startTime };
}
