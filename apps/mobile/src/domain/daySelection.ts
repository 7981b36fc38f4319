/** An operator's choice of event days, in the shape that the API takes. */

import { union, without } from 'es-toolkit';

import type {
  DayAvailability,
  DaySelection,
  EventAvailability,
} from '../types/event.types';

/** `unresolved` is a selected day with a conflict that the operator has not agreed to cancel. */
export type DayChoice = 'attend' | 'skip' | 'unresolved';

/** The days that the truck attends or asked for, else every day. */
export function createDaySelection({
  state,
  requestedDates,
  days,
}: EventAvailability): DaySelection {
  function isSelected(day: DayAvailability): boolean {
    if (state === 'accepted') {
      return day.isBooked;
    }
    return state !== 'requested' || requestedDates.includes(day.date);
  }

  return {
    dates: days.filter(isSelected).map(day => day.date),
    replacedAppearanceIds: [],
  };
}

export function getDayChoice(
  { dates, replacedAppearanceIds }: DaySelection,
  day: DayAvailability,
): DayChoice {
  if (!dates.includes(day.date)) {
    return 'skip';
  }
  return day.conflicts.every(({ id }) => replacedAppearanceIds.includes(id))
    ? 'attend'
    : 'unresolved';
}

/** Attending also agrees to cancel the conflicts that `day` has now, and no later ones. */
function setDayChoice(
  { dates, replacedAppearanceIds }: DaySelection,
  day: DayAvailability,
  isAttending: boolean,
): DaySelection {
  const conflictIds = day.conflicts.map(({ id }) => id);
  return isAttending
    ? {
        dates: union(dates, [day.date]).sort(),
        replacedAppearanceIds: union(replacedAppearanceIds, conflictIds),
      }
    : {
        dates: without(dates, day.date),
        replacedAppearanceIds: without(replacedAppearanceIds, ...conflictIds),
      };
}

export function setDayChoices(
  selection: DaySelection,
  days: readonly DayAvailability[],
  isAttending: boolean,
): DaySelection {
  return days.reduce(
    (current, day) => setDayChoice(current, day, isAttending),
    selection,
  );
}
