import { createAppearance } from '../../test/factories';
import { listDelayOptions, listLiveActions } from './liveActions';

const REPORTED_AT = '2027-01-12T10:05:00Z';

function toMs(localDateTime: string) {
  return Date.parse(`2027-01-${localDateTime}:00+01:00`);
}

describe('listLiveActions for 12 January, 11:00-14:00', () => {
  it.each([
    ['the day before', '11T20:00', {}, []],
    ['in the morning', '12T07:00', {}, ['cancel']],
    ['shortly before the start', '12T10:30', {}, ['checkIn', 'cancel']],
    ['while open', '12T12:00', {}, ['checkIn', 'sellOut', 'end', 'cancel']],
    [
      'once checked in',
      '12T12:00',
      { checkedInAt: REPORTED_AT },
      ['sellOut', 'end', 'cancel'],
    ],
    [
      'once sold out',
      '12T12:00',
      { soldOutAt: REPORTED_AT },
      ['restock', 'end', 'cancel'],
    ],
    ['at the end', '12T14:00', {}, []],
  ])('%s', (_name, now, overrides, expectedActions) => {
    expect(listLiveActions(createAppearance(overrides), toMs(now))).toEqual(
      expectedActions,
    );
  });
});

it('listLiveActions offers the check-in before midnight for a start just after it', () => {
  const appearance = createAppearance({ start: '2027-01-12T00:30:00+01:00' });

  expect(listLiveActions(appearance, toMs('11T23:45'))).toContain('checkIn');
});

describe('listDelayOptions for a start at 11:00', () => {
  it.each([
    ['offers all before the start', '12T10:30', {}, [15, 30, 60]],
    ['adds the time since the start', '12T12:31', {}, [105, 120, 150]],
    [
      'omits those that reach the end',
      '12T10:30',
      { end: '2027-01-12T12:00:00+01:00' },
      [15, 30],
    ],
    [
      'offers none after the check-in',
      '12T11:10',
      { checkedInAt: REPORTED_AT },
      [],
    ],
  ])('%s', (_name, now, overrides, expectedDelayMinutes) => {
    const options = listDelayOptions(createAppearance(overrides), toMs(now));

    expect(options.map(option => option.delayMinutes)).toEqual(
      expectedDelayMinutes,
    );
  });
});
