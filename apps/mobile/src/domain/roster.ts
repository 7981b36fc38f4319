import type { FoodEvent } from '../types/api.types';
import type { ParticipationState, RosterEntry } from '../types/event.types';

/** What needs the organiser's answer comes first. */
export const ROSTER_STATES = [
  'requested',
  'accepted',
  'invited',
  'declined',
] as const satisfies readonly ParticipationState[];

export type RosterItem = { key: string } & (
  | { kind: 'header'; state: ParticipationState }
  | { kind: 'truck'; entry: RosterEntry }
);

export function selectRosterEntries(
  roster: readonly RosterEntry[],
  state: ParticipationState,
): RosterEntry[] {
  return roster.filter(entry => entry.state === state);
}

/** A header and the trucks of each of `states` that has any. */
export function buildRosterItems(
  roster: readonly RosterEntry[],
  states: readonly ParticipationState[],
): RosterItem[] {
  return states.flatMap(state => {
    const truckItems = selectRosterEntries(roster, state).map(
      (entry): RosterItem => ({ kind: 'truck', key: entry.truck.id, entry }),
    );
    return truckItems.length === 0
      ? []
      : [{ kind: 'header', key: state, state }, ...truckItems];
  });
}

export function countTrucksPerDay(
  event: FoodEvent,
  roster: readonly RosterEntry[],
): { date: string; truckCount: number }[] {
  const accepted = selectRosterEntries(roster, 'accepted');
  return event.openingHours.map(({ date }) => ({
    date,
    truckCount: accepted.filter(entry => entry.dates.includes(date)).length,
  }));
}
