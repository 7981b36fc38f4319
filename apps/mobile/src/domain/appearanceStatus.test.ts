import { createAppearance } from '../../test/factories';
import {
  deriveAppearanceStatus,
  isOpenNow,
  isVisibleToEaters,
} from './appearanceStatus';

const toMs = (time: string) => Date.parse(`2027-01-12T${time}:00+01:00`);
const EARLIER = '2027-01-12T10:00:00+01:00';
const CANCELLED = { status: 'cancelled', cancelledAt: EARLIER } as const;

describe('deriveAppearanceStatus for 11:00-14:00', () => {
  it.each([
    ['upcoming', '10:59', {}],
    ['open', '11:00', {}],
    ['closingSoon', '13:40', {}],
    ['ended', '14:00', {}],
    ['settingUp', '10:45', { checkedInAt: EARLIER }],
    ['hereNow', '12:00', { checkedInAt: EARLIER }],
    ['runningLate', '11:29', { delayMinutes: 30 }],
    ['open', '11:30', { delayMinutes: 30 }],
    ['hereNow', '11:10', { delayMinutes: 30, checkedInAt: EARLIER }],
    ['soldOut', '13:40', { soldOutAt: EARLIER, checkedInAt: EARLIER }],
    ['cancelled', '12:00', CANCELLED],
  ])('is %s at %s with %j', (expectedKind, time, fields) => {
    const clock = { nowMs: toMs(time), confirmedAtMs: toMs(time) };

    expect(deriveAppearanceStatus(createAppearance(fields), clock).kind).toBe(
      expectedKind,
    );
  });

  it('counts the minutes until closing', () => {
    const clock = { nowMs: toMs('13:40'), confirmedAtMs: 0 };

    expect(deriveAppearanceStatus(createAppearance(), clock)).toMatchObject({
      remainingMinutes: 20,
    });
  });

  it('does not claim "here now" from data older than 30 minutes', () => {
    const clock = { nowMs: toMs('12:01'), confirmedAtMs: toMs('11:30') };

    expect(
      deriveAppearanceStatus(createAppearance({ checkedInAt: EARLIER }), clock)
        .kind,
    ).toBe('open');
  });
});

describe('isOpenNow', () => {
  it.each([
    [false, '10:59', {}],
    [true, '11:00', {}],
    [false, '14:00', {}],
    [true, '12:00', { soldOutAt: EARLIER }],
    [false, '12:00', CANCELLED],
  ])('is %s at %s with %j', (expected, time, fields) => {
    expect(isOpenNow(createAppearance(fields), toMs(time))).toBe(expected);
  });
});

describe('isVisibleToEaters', () => {
  it.each([
    [true, '08:59'],
    [false, '09:00'],
  ])(
    "is %s on Tuesday at %s for Saturday's appearance cancelled on Monday at 09:00",
    (expected, time) => {
      const appearance = createAppearance({
        start: '2027-01-16T11:00:00+01:00',
        end: '2027-01-16T14:00:00+01:00',
        status: 'cancelled',
        cancelledAt: '2027-01-11T09:00:00+01:00',
      });

      expect(isVisibleToEaters(appearance, toMs(time))).toBe(expected);
    },
  );
});

describe('deriveAppearanceStatus for 12 January 20:00 to 13 January 02:00', () => {
  it.each([
    ['upcoming', '2027-01-12', '12:00'],
    ['overnight', '2027-01-13', '12:00'],
    ['open', '2027-01-13', '21:00'],
  ])('is %s with %s selected at %s', (expectedKind, selectedDate, time) => {
    const appearance = createAppearance({
      start: '2027-01-12T20:00:00+01:00',
      end: '2027-01-13T02:00:00+01:00',
    });
    const clock = { nowMs: toMs(time), confirmedAtMs: 0, selectedDate };

    expect(deriveAppearanceStatus(appearance, clock).kind).toBe(expectedKind);
  });
});
