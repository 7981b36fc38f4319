import {
  createFestival,
  FESTIVAL_DATES,
  FRIDAY,
  SUNDAY,
} from '../../test/api/eventRoutes';
import { createI18n } from '../i18n';
import { createEventLabels, formatOpeningHours } from './eventLabels';
import { createFormatter } from './formatter';

const i18n = createI18n(['en-GB']);
const labels = createEventLabels(
  createFormatter(i18n, ['en-GB']),
  i18n.getFixedT(null, 'events'),
);

describe('formatDuration', () => {
  it.each([
    [FRIDAY, 'Fri'],
    [SUNDAY, 'Fri–Sun'],
    ['2027-01-22', 'until 22 January'],
  ])('from Friday to %s is "%s"', (endDate, expected) => {
    expect(labels.formatDuration({ startDate: FRIDAY, endDate })).toBe(
      expected,
    );
  });
});

describe('formatAttendedDays', () => {
  it.each([
    [FESTIVAL_DATES, 'All days'],
    [[FRIDAY, SUNDAY], 'Fri, Sun'],
    [[SUNDAY], 'Sun only'],
    [[], undefined],
  ])('labels %j as %s', (dates, expected) => {
    expect(labels.formatAttendedDays(dates, createFestival())).toBe(expected);
  });
});

describe('formatOpeningHours', () => {
  it('shows a closing time of midnight as 24:00', () => {
    expect(formatOpeningHours({ opensAt: '18:00', closesAt: '00:00' })).toBe(
      '18:00–24:00',
    );
  });
});
