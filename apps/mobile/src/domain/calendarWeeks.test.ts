import { createCalendarEntry } from '../../test/operatorSchedule';
import { buildCalendarItems } from './calendarWeeks';

function createEntry(id: string, start: string) {
  return createCalendarEntry({ id, start });
}

it('buildCalendarItems starts a week at local midnight on Monday', () => {
  const items = buildCalendarItems([
    createEntry('tuesday', '2027-01-12T10:00:00Z'),
    createEntry('sunday', '2027-01-17T22:30:00Z'),
    createEntry('monday', '2027-01-17T23:30:00Z'),
  ]);

  expect(items.map(item => item.key)).toEqual([
    '2027-01-11',
    'tuesday',
    'sunday',
    '2027-01-18',
    'monday',
  ]);
});
