import { pick } from 'es-toolkit';

import { DAYS_PER_WEEK } from '../constants/time.constants';
import type { Appearance, FoodEvent } from '../types/api.types';
import type { AppearanceFormValues } from '../types/schedule.types';
import { toAppearanceTimes } from './appearanceTimes';
import { addDays, countDaysBetween, toLocalDate, toLocalTime } from './time';
import { Type } from './typebox';

export const MIN_WEEK_COUNT = 2;
export const MAX_WEEK_COUNT = 12;
export const MAX_NOTE_LENGTH = 200;
const DEFAULT_START_TIME = '11:00';
const DEFAULT_END_TIME = '14:00';

export const appearanceSchema = Type.Object({
  placeLabel: Type.String({ maxLength: 120 }),
  note: Type.String({ maxLength: MAX_NOTE_LENGTH }),
});

/** The next lunchtime. */
export function createDefaultValues(
  nowMs: number,
  timezone: string,
): AppearanceFormValues {
  const today = toLocalDate(nowMs, timezone);
  const hasEnded = toLocalTime(nowMs, timezone) >= DEFAULT_END_TIME;
  return {
    date: hasEnded ? addDays(today, 1) : today,
    startTime: DEFAULT_START_TIME,
    endTime: DEFAULT_END_TIME,
    endsNextDay: false,
    location: { address: '', position: null },
    placeLabel: '',
    note: '',
    eventId: null,
    isWeekly: false,
    weekCount: MAX_WEEK_COUNT,
  };
}

export function toFormValues(appearance: Appearance): AppearanceFormValues {
  return {
    ...toAppearanceTimes(appearance),
    location: {
      address: appearance.address,
      position: pick(appearance, ['lat', 'lng']),
    },
    placeLabel: appearance.placeLabel ?? '',
    note: appearance.note ?? '',
    eventId: appearance.eventId,
    isWeekly: false,
    weekCount: MAX_WEEK_COUNT,
  };
}

/** A copy for the following day. The event link is dropped, since an event has its own dates. */
export function createDuplicateDraft(
  appearance: Appearance,
): AppearanceFormValues {
  const values = toFormValues(appearance);
  return { ...values, date: addDays(values.date, 1), eventId: null };
}

/** The next stop of a weekly route: the following day, with the same hours and repeat. */
export function createNextDayDraft(
  values: AppearanceFormValues,
): Partial<AppearanceFormValues> {
  return {
    ...pick(values, [
      'startTime',
      'endTime',
      'endsNextDay',
      'isWeekly',
      'weekCount',
    ]),
    date: addDays(values.date, 1),
  };
}

/** The map shows a linked appearance in the event's pin, so it takes the event's location and one of its dates. */
export function createEventLinkValues(
  event: FoodEvent,
  { date }: AppearanceFormValues,
  today: string,
): Partial<AppearanceFormValues> {
  const firstDate = event.startDate > today ? event.startDate : today;
  return {
    eventId: event.id,
    date: firstDate <= date && date <= event.endDate ? date : firstDate,
    location: { address: event.address, position: pick(event, ['lat', 'lng']) },
    placeLabel: event.name,
    isWeekly: false,
  };
}

export function getLastWeekDate(firstDate: string, weekCount: number): string {
  return addDays(firstDate, (weekCount - 1) * DAYS_PER_WEEK);
}

export function countWeeksUntil(firstDate: string, untilDate: string): number {
  return Math.floor(countDaysBetween(firstDate, untilDate) / DAYS_PER_WEEK) + 1;
}
