import {
  createAppearance,
  createEvent,
  createId,
  NOW_MS,
  TODAY,
} from '../../test/factories';
import {
  countWeeksUntil,
  createDefaultValues,
  createDuplicateDraft,
  createEventLinkValues,
  getLastWeekDate,
} from './appearanceForm';

it.each([
  ['2027-06-12T00:30:00+02:00', '2027-06-12'],
  ['2027-06-12T14:00:00+02:00', '2027-06-13'],
])('createDefaultValues at %s proposes %s', (now, expectedDate) => {
  expect(createDefaultValues(Date.parse(now), 'Europe/Vienna').date).toBe(
    expectedDate,
  );
});

it('createDuplicateDraft copies to the next day without the event link', () => {
  const draft = createDuplicateDraft(createAppearance({ eventId: createId() }));

  expect(draft).toMatchObject({
    date: '2027-01-13',
    startTime: '11:00',
    placeLabel: 'Hauptplatz',
    eventId: null,
  });
});

it.each([
  ['keeps a date within the event', '2027-01-16', '2027-01-16'],
  ['replaces a date outside the event', '2027-01-20', '2027-01-15'],
])('createEventLinkValues %s', (_name, date, expectedDate) => {
  const event = createEvent({ startDate: '2027-01-15', endDate: '2027-01-17' });
  const values = { ...createDefaultValues(NOW_MS, 'Europe/Vienna'), date };

  expect(createEventLinkValues(event, values, TODAY).date).toBe(expectedDate);
});

it('getLastWeekDate counts the first week', () => {
  expect(getLastWeekDate('2027-01-12', 12)).toBe('2027-03-30');
});

it.each([
  ['2027-01-25', 2],
  ['2027-01-26', 3],
])(
  'countWeeksUntil from 12 January to %s is %i',
  (untilDate, expectedCount) => {
    expect(countWeeksUntil('2027-01-12', untilDate)).toBe(expectedCount);
  },
);
