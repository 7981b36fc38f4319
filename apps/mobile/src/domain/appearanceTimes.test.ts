import { createAppearance, NOW_MS } from '../../test/factories';
import {
  moveStartTime,
  needsNextDaySwitch,
  toAppearanceTimes,
  toInstants,
  validateTimes,
} from './appearanceTimes';

const VIENNA = 'Europe/Vienna';

function createTimes(
  date: string,
  startTime: string,
  endTime: string,
  endsNextDay = false,
) {
  return { date, startTime, endTime, endsNextDay };
}

describe('validateTimes', () => {
  it.each([
    ['a lunchtime', createTimes('2027-06-12', '11:00', '14:00')],
    ['06:00 to 24:00', createTimes('2027-06-12', '06:00', '00:00')],
    ['a night', createTimes('2027-06-11', '20:00', '02:00', true)],
    [
      '19 clock hours in which 18 elapse',
      createTimes('2027-03-27', '12:00', '07:00', true),
    ],
    ['a start 365 days ahead', createTimes('2028-01-12', '12:00', '14:00')],
  ])('accepts %s', (_name, times) => {
    expect(validateTimes(times, VIENNA, NOW_MS)).toEqual({});
  });

  it.each([
    [
      'an end before the start',
      createTimes('2027-06-12', '11:00', '10:00'),
      { endTime: 'end_before_start' },
    ],
    [
      'an end at the start',
      createTimes('2027-06-12', '11:00', '11:00'),
      { endTime: 'end_before_start' },
    ],
    [
      '18 hours and a minute',
      createTimes('2027-06-12', '05:59', '00:00'),
      { endTime: 'appearance_too_long' },
    ],
    [
      '18 clock hours in which 19 elapse',
      createTimes('2027-10-30', '12:00', '06:00', true),
      { endTime: 'appearance_too_long' },
    ],
    [
      'a start in the DST gap',
      createTimes('2027-03-28', '02:30', '05:00'),
      { startTime: 'time_skipped' },
    ],
    [
      'an end in the DST gap',
      createTimes('2027-03-27', '20:00', '02:30', true),
      { endTime: 'time_skipped' },
    ],
    [
      'a start over 365 days ahead',
      createTimes('2028-01-12', '12:01', '14:00'),
      { date: 'start_too_far_ahead' },
    ],
  ])('rejects %s', (_name, times, expectedErrors) => {
    expect(validateTimes(times, VIENNA, NOW_MS)).toEqual(expectedErrors);
  });
});

describe('toInstants', () => {
  it('reads the times in the given timezone', () => {
    const times = createTimes('2027-06-12', '11:00', '14:00');

    expect(toInstants(times, 'Europe/Lisbon')).toEqual({
      start: '2027-06-12T10:00:00.000Z',
      end: '2027-06-12T13:00:00.000Z',
    });
  });

  it('ends an overnight appearance on the next day', () => {
    const times = createTimes('2027-06-11', '20:00', '02:00', true);

    expect(toInstants(times, VIENNA).end).toBe('2027-06-12T00:00:00.000Z');
  });

  it('ignores the next-day switch once the end is after the start', () => {
    const times = createTimes('2027-06-11', '20:00', '22:00', true);

    expect(toInstants(times, VIENNA).end).toBe('2027-06-11T20:00:00.000Z');
  });

  it('keeps a stored end in the second occurrence of a repeated hour', () => {
    const stored = createAppearance({
      start: '2027-10-30T18:00:00Z',
      end: '2027-10-31T01:30:00Z',
    });

    expect(toInstants(toAppearanceTimes(stored), VIENNA, stored).end).toBe(
      stored.end,
    );
  });
});

it('toAppearanceTimes uses the local date shortly after midnight', () => {
  const appearance = createAppearance({
    start: '2027-06-11T22:30:00Z',
    end: '2027-06-12T01:00:00Z',
  });

  expect(toAppearanceTimes(appearance)).toEqual(
    createTimes('2027-06-12', '00:30', '03:00'),
  );
});

it.each([
  ['10:00', true],
  ['11:00', true],
  ['14:00', false],
  ['00:00', false],
])('needsNextDaySwitch from 11:00 to %s is %s', (endTime, expected) => {
  expect(needsNextDaySwitch(createTimes('2027-06-12', '11:00', endTime))).toBe(
    expected,
  );
});

it.each([
  ['12:00', '14:00', false],
  ['17:00', '20:00', false],
  ['22:00', '01:00', true],
])(
  'moveStartTime of 11:00-14:00 to %s ends at %s',
  (startTime, endTime, endsNextDay) => {
    const times = createTimes('2027-06-12', '11:00', '14:00');

    expect(moveStartTime(times, startTime)).toEqual({
      startTime,
      endTime,
      endsNextDay,
    });
  },
);
