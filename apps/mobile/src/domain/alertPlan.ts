import { DAY_MS, SECOND_MS } from '../constants/time.constants';
import type { Schemas } from '../types/api.types';
import { toLocalDate } from './time';

const MAX_ALERTS_PER_DAY = 3;
const PRESENTED_RETENTION_MS = 7 * DAY_MS;
/** The system refuses a trigger time that has passed by the time it is scheduled. */
const MIN_SCHEDULING_LEAD_MS = 5 * SECOND_MS;

export type Alert = Schemas['Alert'] & {
  /** When the server last confirmed the appearance. */
  confirmedAtMs: number;
};

export interface AlertPlan {
  presented: Alert[];
  pending: Alert[];
}

/** A pending alert counts as presented once its time has passed, because iOS reports no delivery to a closed app. */
export function settlePlan(plan: AlertPlan, nowMs: number): AlertPlan {
  const hasFired = (alert: Alert) => Date.parse(alert.sendAt) <= nowMs;
  return {
    presented: [...plan.presented, ...plan.pending.filter(hasFired)].filter(
      alert => Date.parse(alert.sendAt) > nowMs - PRESENTED_RETENTION_MS,
    ),
    pending: plan.pending.filter(alert => !hasFired(alert)),
  };
}

function isWithinLimits(
  alert: Alert,
  accepted: readonly Alert[],
  timezone: string,
): boolean {
  const getDay = ({ sendAt }: Alert) =>
    toLocalDate(Date.parse(sendAt), timezone);
  const sameDay = accepted.filter(other => getDay(other) === getDay(alert));
  return (
    sameDay.length < MAX_ALERTS_PER_DAY &&
    !accepted.some(other => other.appearanceId === alert.appearanceId) &&
    !sameDay.some(other => other.eventId && other.eventId === alert.eventId)
  );
}

/**
 * Replaces the pending alerts with `offered`, in its order of priority. The server selects pushes
 * and local alerts separately, so only the device can drop a repeat or the day's fourth.
 */
export function replacePendingAlerts(
  presented: readonly Alert[],
  offered: readonly Alert[],
  { nowMs, timezone }: { nowMs: number; timezone: string },
): { plan: AlertPlan; due: Alert[] } {
  const due: Alert[] = [];
  const pending: Alert[] = [];
  for (const offeredAlert of offered) {
    const isDue =
      Date.parse(offeredAlert.sendAt) < nowMs + MIN_SCHEDULING_LEAD_MS;
    const alert = isDue
      ? { ...offeredAlert, sendAt: new Date(nowMs).toISOString() }
      : offeredAlert;
    if (isWithinLimits(alert, [...presented, ...due, ...pending], timezone)) {
      (isDue ? due : pending).push(alert);
    }
  }
  return { plan: { presented: [...presented, ...due], pending }, due };
}
