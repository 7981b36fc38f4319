import { createFestival, FRIDAY, SATURDAY } from '../../test/api/eventRoutes';
import { createAppearance } from '../../test/factories';
import {
  createDaySelection,
  getDayChoice,
  setDayChoices,
} from './daySelection';

const conflict = createAppearance();
const bookedDay = { date: FRIDAY, isBooked: true, conflicts: [] };
const conflictingDay = {
  date: SATURDAY,
  isBooked: false,
  conflicts: [conflict],
};
const SELECTION = { dates: [FRIDAY, SATURDAY], replacedAppearanceIds: [] };

describe('createDaySelection', () => {
  it.each([
    [null, [FRIDAY, SATURDAY]],
    ['invited', [FRIDAY, SATURDAY]],
    ['accepted', [FRIDAY]],
    ['requested', [SATURDAY]],
  ] as const)('in state %s selects %j', (state, expected) => {
    const selection = createDaySelection({
      event: createFestival(),
      state,
      requestedDates: [SATURDAY],
      days: [bookedDay, conflictingDay],
    });

    expect(selection.dates).toEqual(expected);
  });
});

describe('getDayChoice', () => {
  it('is unresolved until the operator decides on a conflict', () => {
    expect(getDayChoice(SELECTION, conflictingDay)).toBe('unresolved');
  });

  it('is unresolved again when another conflict appears', () => {
    const selection = setDayChoices(SELECTION, [conflictingDay], true);
    const day = {
      ...conflictingDay,
      conflicts: [conflict, createAppearance()],
    };

    expect(getDayChoice(selection, day)).toBe('unresolved');
  });
});

describe('setDayChoices', () => {
  it('replaces the conflicts of an attended day', () => {
    expect(
      setDayChoices(SELECTION, [conflictingDay], true).replacedAppearanceIds,
    ).toEqual([conflict.id]);
  });

  it('keeps the conflicts of a day that is skipped after all', () => {
    const selection = setDayChoices(SELECTION, [conflictingDay], true);

    expect(setDayChoices(selection, [conflictingDay], false)).toEqual({
      dates: [FRIDAY],
      replacedAppearanceIds: [],
    });
  });
});
