import { HOUR_MS, MINUTE_MS } from '../constants/time.constants';
import type { Appearance } from '../types/api.types';
import { toLocalDate } from './time';

const DELAY_MINUTES_OPTIONS = [15, 30, 60] as const;
const CHECK_IN_LEAD_TIME_MS = 2 * HOUR_MS;

export type DelayMinutes = (typeof DELAY_MINUTES_OPTIONS)[number];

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

/** Delays count from the start, so one is offered only while it names a time yet to come. */
export function listDelayOptions(
  appearance: Appearance,
  nowMs: number,
): DelayMinutes[] {
  if (
    !isLive(appearance, nowMs) ||
    appearance.checkedInAt !== null ||
    appearance.soldOutAt !== null
  ) {
    return [];
  }
  return DELAY_MINUTES_OPTIONS.filter(minutes => {
    const expectedAtMs = Date.parse(appearance.start) + minutes * MINUTE_MS;
    return nowMs < expectedAtMs && expectedAtMs < Date.parse(appearance.end);
  });
}

/** The reported delay, or 0 for none. */
export function getDelayMinutes(appearance: Appearance): DelayMinutes | 0 {
  return (
    DELAY_MINUTES_OPTIONS.find(option => option === appearance.delayMinutes) ??
    0
  );
}
