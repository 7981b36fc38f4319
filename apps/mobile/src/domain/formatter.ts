import { memoize } from 'es-toolkit/function';
import type { i18n } from 'i18next';

import type { Appearance, Category } from '../types/api.types';
import { getMinorUnitDigits } from './currency';
import { countDaysBetween, toLocalDate, toLocalTime } from './time';

const DATE_STYLES = {
  /** Tue 12 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tue 12 January */
  long: { weekday: 'short', day: 'numeric', month: 'long' },
  /** 12 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 12 Jan */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** 12 January 2027 */
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 12 Jan 2027 */
  dayMonthYearShort: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export function formatHours(startTime: string, endTime: string): string {
  return `${startTime}–${endTime === '00:00' ? '24:00' : endTime}`;
}

/** German follows the device's region; English uses European conventions everywhere. */
function selectLocale(language: string, languageTags: readonly string[]) {
  if (language === 'en') {
    return 'en-GB';
  }
  return languageTags.find(tag => tag.startsWith(language)) ?? language;
}

/** Each `Intl` format is built on first use and kept, because building one is slow on Hermes. */
export function createFormatter(i18n: i18n, languageTags: readonly string[]) {
  const t = i18n.getFixedT(null, 'format');
  const locale = selectLocale(i18n.language, languageTags);

  const getDateFormat = memoize(
    (style: DateStyle) =>
      // `new Date('YYYY-MM-DD')` is UTC midnight, so formatting in UTC keeps the date.
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
  );
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const getPriceFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: getMinorUnitDigits(currency),
        maximumFractionDigits: getMinorUnitDigits(currency),
      }),
  );

  function formatDate(date: string, style: DateStyle = 'short'): string {
    return getDateFormat(style).format(new Date(date));
  }

  function formatRelativeDate(
    date: string,
    today: string,
    style: DateStyle = 'short',
  ): string {
    switch (countDaysBetween(today, date)) {
      case -1:
        return t('yesterday');
      case 0:
        return t('today');
      case 1:
        return t('tomorrow');
      default:
        return formatDate(date, style);
    }
  }

  function formatTimeRange({
    start,
    end,
    timezone,
  }: Pick<Appearance, 'start' | 'end' | 'timezone'>): string {
    const startTime = toLocalTime(Date.parse(start), timezone);
    const endTime = toLocalTime(Date.parse(end), timezone);
    return formatHours(startTime, endTime);
  }

  /** The time alone on the day of `nowMs`, else with its date. */
  function formatInstant(
    instantMs: number,
    nowMs: number,
    timezone: string,
  ): string {
    const date = toLocalDate(instantMs, timezone);
    const time = toLocalTime(instantMs, timezone);
    return date === toLocalDate(nowMs, timezone)
      ? time
      : `${formatDate(date)}, ${time}`;
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return getNumberFormat(maximumFractionDigits).format(value);
  }

  function formatDistance(distanceKm: number): string {
    const metres = Math.max(10, Math.round(distanceKm * 100) * 10);
    if (metres < 1000) {
      return t('metres', { value: metres });
    }
    const value = formatNumber(distanceKm, distanceKm < 10 ? 1 : 0);
    return t('kilometres', { value });
  }

  function formatPrice(priceMinor: number, currency: string): string {
    return getPriceFormat(currency).format(
      priceMinor / 10 ** getMinorUnitDigits(currency),
    );
  }

  function formatCategories(
    categories: readonly Category[],
    separator = ' · ',
  ): string {
    return categories
      .map(category => i18n.t(`categories.${category}`))
      .join(separator);
  }

  return {
    locale,
    formatCategories,
    formatDate,
    formatRelativeDate,
    formatTimeRange,
    formatInstant,
    formatNumber,
    formatDistance,
    formatPrice,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
