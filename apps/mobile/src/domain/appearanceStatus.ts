import { DAY_MS, MINUTE_MS } from '../constants/time.constants';
import type { Appearance } from '../types/api.types';
import { toLocalDate } from './time';

const CLOSING_SOON_MINUTES = 30;
const MAX_CHECK_IN_DATA_AGE_MS = 30 * MINUTE_MS;
const CANCELLATION_VISIBILITY_MS = DAY_MS;

export type AppearanceStatus =
  | { kind: 'cancelled' | 'ended' | 'soldOut' }
  | { kind: 'upcoming'; startMs: number }
  /** Upcoming, and starts on the day before the selected date. */
  | { kind: 'overnight'; endMs: number }
  /** Checked in before the start. */
  | { kind: 'settingUp'; startMs: number }
  | { kind: 'runningLate'; expectedAtMs: number }
  | { kind: 'open' | 'hereNow'; endMs: number }
  | { kind: 'closingSoon'; remainingMinutes: number };

export interface StatusClock {
  nowMs: number;
  /** When the server last confirmed the appearance. */
  confirmedAtMs: number;
  /** The date that the map or the list shows, as `YYYY-MM-DD`. */
  selectedDate?: string;
}

/** The one source of the badge on pins, rows, the sheet and the profile. */
export function deriveAppearanceStatus(
  appearance: Appearance,
  { nowMs, confirmedAtMs, selectedDate }: StatusClock,
): AppearanceStatus {
  const startMs = Date.parse(appearance.start);
  const endMs = Date.parse(appearance.end);
  if (appearance.status === 'cancelled') {
    return { kind: 'cancelled' };
  }
  if (nowMs >= endMs) {
    return { kind: 'ended' };
  }
  if (appearance.soldOutAt) {
    return { kind: 'soldOut' };
  }

  if (appearance.delayMinutes && !appearance.checkedInAt) {
    const expectedAtMs = startMs + appearance.delayMinutes * MINUTE_MS;
    if (nowMs < expectedAtMs) {
      return { kind: 'runningLate', expectedAtMs };
    }
  }

  const isConfirmedOnSite =
    appearance.checkedInAt !== null &&
    nowMs - confirmedAtMs <= MAX_CHECK_IN_DATA_AGE_MS;
  if (nowMs < startMs) {
    if (
      selectedDate &&
      toLocalDate(startMs, appearance.timezone) < selectedDate
    ) {
      return { kind: 'overnight', endMs };
    }
    return { kind: isConfirmedOnSite ? 'settingUp' : 'upcoming', startMs };
  }

  const remainingMinutes = Math.ceil((endMs - nowMs) / MINUTE_MS);
  if (remainingMinutes <= CLOSING_SOON_MINUTES) {
    return { kind: 'closingSoon', remainingMinutes };
  }
  return { kind: isConfirmedOnSite ? 'hereNow' : 'open', endMs };
}

/** By the schedule alone: live status does not change it. */
export function isOpenNow(appearance: Appearance, nowMs: number): boolean {
  return (
    appearance.status !== 'cancelled' &&
    Date.parse(appearance.start) <= nowMs &&
    nowMs < Date.parse(appearance.end)
  );
}

export function isVisibleToEaters(
  appearance: Appearance,
  nowMs: number,
): boolean {
  const isCancellationExpired =
    appearance.cancelledAt !== null &&
    nowMs >= Date.parse(appearance.cancelledAt) + CANCELLATION_VISIBILITY_MS;
  return !isCancellationExpired && nowMs < Date.parse(appearance.end);
}
