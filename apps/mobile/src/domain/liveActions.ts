import { HOUR_MS, MINUTE_MS } from '../constants/time.constants';
import type { Appearance } from '../types/api.types';
import { toLocalDate } from './time';

const DELAY_MINUTES_OPTIONS = [15, 30, 60];
const ARRIVAL_STEP_MINUTES = 5;
const CHECK_IN_LEAD_TIME_MS = 2 * HOUR_MS;

export interface DelayOption {
  /** The label's value: counted from the start, or from now once the start has passed. */
  minutes: number;
  /** The API's value: always counted from the start. */
  delayMinutes: number;
}

export type LiveAction = 'checkIn' | 'sellOut' | 'restock' | 'end' | 'cancel';

/** Today's or imminent, and neither cancelled nor over. */
function isLive(appearance: Appearance, nowMs: number): boolean {
  const { timezone } = appearance;
  const startMs = Date.parse(appearance.start);
  const isDue =
    toLocalDate(startMs, timezone) <= toLocalDate(nowMs, timezone) ||
    startMs - nowMs <= CHECK_IN_LEAD_TIME_MS;
  return (
    isDue &&
    appearance.status === 'scheduled' &&
    nowMs < Date.parse(appearance.end)
  );
}

/** The actions that apply now, the most likely first. */
export function listLiveActions(
  appearance: Appearance,
  nowMs: number,
): LiveAction[] {
  if (!isLive(appearance, nowMs)) {
    return [];
  }
  const msUntilStart = Date.parse(appearance.start) - nowMs;
  const hasStarted = msUntilStart <= 0;
  const isSoldOut = appearance.soldOutAt !== null;
  const canCheckIn =
    appearance.checkedInAt === null && msUntilStart <= CHECK_IN_LEAD_TIME_MS;
  const conditions: [LiveAction, boolean][] = [
    ['restock', isSoldOut],
    ['checkIn', canCheckIn && !isSoldOut],
    ['sellOut', hasStarted && !isSoldOut],
    ['end', hasStarted],
    ['cancel', true],
  ];
  return conditions.filter(([, isOffered]) => isOffered).map(([name]) => name);
}

/** The delays with which the truck still arrives before the end. */
export function listDelayOptions(
  appearance: Appearance,
  nowMs: number,
): DelayOption[] {
  if (
    !isLive(appearance, nowMs) ||
    appearance.checkedInAt !== null ||
    appearance.soldOutAt !== null
  ) {
    return [];
  }
  const startMs = Date.parse(appearance.start);
  const durationMinutes = (Date.parse(appearance.end) - startMs) / MINUTE_MS;
  const elapsedMinutes = Math.max(0, nowMs - startMs) / MINUTE_MS;
  const offsetMinutes =
    Math.round(elapsedMinutes / ARRIVAL_STEP_MINUTES) * ARRIVAL_STEP_MINUTES;
  return DELAY_MINUTES_OPTIONS.map(minutes => ({
    minutes,
    delayMinutes: offsetMinutes + minutes,
  })).filter(({ delayMinutes }) => delayMinutes < durationMinutes);
}
