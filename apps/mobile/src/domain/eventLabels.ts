import type { TFunction } from 'i18next';

import { DAYS_PER_WEEK } from '../constants/time.constants';
import type { FoodEvent } from '../types/api.types';
import type { OpeningHours } from '../types/event.types';
import { formatHours, type Formatter } from './formatter';
import { countDaysBetween } from './time';

type DateRange = Pick<FoodEvent, 'startDate' | 'endDate'>;

export function formatOpeningHours({
  opensAt,
  closesAt,
}: Omit<OpeningHours, 'date'>): string {
  return formatHours(opensAt, closesAt);
}

function hasUniqueWeekdays({ startDate, endDate }: DateRange): boolean {
  return countDaysBetween(startDate, endDate) < DAYS_PER_WEEK;
}

export function createEventLabels(
  { formatDate }: Formatter,
  t: TFunction<'events'>,
) {
  /** Fri 15 Jan – Sun 17 Jan */
  function formatDateRange({ startDate, endDate }: DateRange): string {
    return startDate === endDate
      ? formatDate(startDate, 'long')
      : `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  /** Beside a tile that shows the start date: "Fri–Sun", or "until 24 December". */
  function formatDuration(range: DateRange): string {
    const firstWeekday = formatDate(range.startDate, 'weekdayShort');
    if (range.startDate === range.endDate) {
      return firstWeekday;
    }
    return hasUniqueWeekdays(range)
      ? `${firstWeekday}–${formatDate(range.endDate, 'weekdayShort')}`
      : t('dates.until', { date: formatDate(range.endDate, 'dayMonth') });
  }

  /** The shortest label that identifies `date` among the days of `event`. */
  function formatEventDay(date: string, event: DateRange): string {
    return formatDate(
      date,
      hasUniqueWeekdays(event) ? 'weekdayShort' : 'short',
    );
  }

  /** Undefined when there is nothing to tell: no `dates`, or an event of one day. */
  function formatAttendedDays(
    dates: readonly string[],
    event: FoodEvent,
  ): string | undefined {
    if (dates.length === 0 || event.openingHours.length === 1) {
      return undefined;
    }
    if (dates.length === event.openingHours.length) {
      return t('dates.allDays');
    }
    if (dates.length > 2 && !hasUniqueWeekdays(event)) {
      return t('dates.dayCount', { count: dates.length });
    }
    const days = dates.map(date => formatEventDay(date, event)).join(', ');
    return dates.length === 1 ? t('dates.only', { day: days }) : days;
  }

  return {
    formatDateRange,
    formatDuration,
    formatEventDay,
    formatAttendedDays,
  };
}
