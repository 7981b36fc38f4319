import { groupBy } from 'es-toolkit';

import type { CalendarEntry } from '../types/schedule.types';
import { getStartDate } from './appearanceTimes';
import { addDays } from './time';

export type CalendarItem =
  | { kind: 'week'; key: string; monday: string }
  | { kind: 'entry'; key: string; entry: CalendarEntry };

export function getMonday(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** Puts a header before each week of `entries`, which are ordered by start. */
export function buildCalendarItems(
  entries: readonly CalendarEntry[],
): CalendarItem[] {
  const entriesByMonday = groupBy(entries, entry =>
    getMonday(getStartDate(entry)),
  );
  return Object.entries(entriesByMonday).flatMap(
    ([monday, weekEntries]): CalendarItem[] => [
      { kind: 'week', key: monday, monday },
      ...weekEntries.map((entry): CalendarItem => ({
        kind: 'entry',
        key: entry.id,
        entry,
      })),
    ],
  );
}
