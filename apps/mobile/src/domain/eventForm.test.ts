import {
  createFestival,
  FRIDAY,
  SATURDAY,
  SUNDAY,
} from '../../test/api/eventRoutes';
import { createI18n } from '../i18n';
import {
  changesLocationOrTime,
  toEventFormValues,
  toEventUpdate,
  validateEventHours,
} from './eventForm';
import {
  changeStartDate,
  INITIAL_EVENT_HOURS,
  toEventHours,
  toOpeningHours,
} from './eventHours';

const t = createI18n(['en-GB']).getFixedT(null, ['events', 'errors']);
const FESTIVAL_HOURS = toEventHours(createFestival());
const IRREGULAR_FESTIVAL = createFestival({
  openingHours: [
    { date: FRIDAY, opensAt: '16:00', closesAt: '02:00' },
    { date: SUNDAY, opensAt: '11:00', closesAt: '18:00' },
  ],
});

describe('toEventHours', () => {
  it('recognises equal hours on every day', () => {
    expect(FESTIVAL_HOURS.hasSameHours).toBe(true);
  });

  it('keeps different hours and closed days through a round trip', () => {
    expect(toOpeningHours(toEventHours(IRREGULAR_FESTIVAL))).toEqual(
      IRREGULAR_FESTIVAL.openingHours,
    );
  });
});

describe('changeStartDate', () => {
  it('makes a new event last one day', () => {
    expect(changeStartDate(INITIAL_EVENT_HOURS, FRIDAY).endDate).toBe(FRIDAY);
  });

  it('keeps the last day when the first moves within the event', () => {
    expect(changeStartDate(FESTIVAL_HOURS, SATURDAY).endDate).toBe(SUNDAY);
  });

  it('postpones every day when the first moves past the last', () => {
    const postponed = changeStartDate(
      toEventHours(IRREGULAR_FESTIVAL),
      '2027-01-22',
    );

    expect(toOpeningHours(postponed)).toEqual([
      { date: '2027-01-22', opensAt: '16:00', closesAt: '02:00' },
      { date: '2027-01-24', opensAt: '11:00', closesAt: '18:00' },
    ]);
  });
});

describe('validateEventHours', () => {
  it.each([
    [{ startDate: '' }, { startDate: 'Choose a date' }],
    [
      { endDate: '2027-01-14' },
      { endDate: 'The last day can’t be before the first' },
    ],
    [{ endDate: '2027-03-15' }, {}],
    [
      { endDate: '2027-03-16' },
      { endDate: 'An event can last 60 days at most' },
    ],
    [{ defaultHours: { opensAt: '06:00', closesAt: '00:00' } }, {}],
    [
      { defaultHours: { opensAt: '11:00', closesAt: '10:00' } },
      { hoursByDate: 'A day can last at most 18 hours' },
    ],
    [
      { endDate: FRIDAY, hasSameHours: false, hoursByDate: { [FRIDAY]: null } },
      { hoursByDate: 'Open on at least one day' },
    ],
  ])('answers %j with %j', (changes, expected) => {
    expect(validateEventHours({ ...FESTIVAL_HOURS, ...changes }, t)).toEqual(
      expected,
    );
  });
});

describe('changesLocationOrTime', () => {
  const event = IRREGULAR_FESTIVAL;

  it.each([
    [{ name: 'Winter Market' }, false],
    [{ hasSameHours: true }, true],
    [{ endDate: FRIDAY }, true],
  ])('for %j is %s', (changes, expected) => {
    const update = toEventUpdate(
      { ...toEventFormValues(event), ...changes },
      { lat: event.lat, lng: event.lng },
    );

    expect(changesLocationOrTime(event, update)).toBe(expected);
  });
});
