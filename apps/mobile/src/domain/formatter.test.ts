import { createAppearance, NOW_MS } from '../../test/factories';
import { createI18n } from '../i18n';
import { createFormatter } from './formatter';

const english = createFormatter(createI18n(['en-US']), ['en-US']);
const german = createFormatter(createI18n(['de-DE']), ['de-DE']);

describe('formatter', () => {
  it('formats a date without shifting it', () => {
    expect(english.formatDate('2027-06-12', 'dayMonth')).toBe('12 June');
  });

  it('formats a date in German', () => {
    expect(german.formatDate('2027-06-12', 'dayMonth')).toBe('12. Juni');
  });

  it("formats hours in the appearance's own timezone", () => {
    const appearance = createAppearance({
      start: '2027-06-12T09:00:00Z',
      end: '2027-06-12T12:00:00Z',
    });

    expect(english.formatTimeRange(appearance)).toBe('11:00–14:00');
  });

  it('formats an end at midnight as 24:00', () => {
    expect(
      english.formatTimeRange(
        createAppearance({ end: '2027-01-13T00:00:00+01:00' }),
      ),
    ).toBe('11:00–24:00');
  });

  it('adds the date to an instant of another day', () => {
    expect(
      english.formatInstant(
        Date.parse('2027-01-11T11:40:00+01:00'),
        NOW_MS,
        'Europe/Vienna',
      ),
    ).toMatch(/11 Jan, 11:40$/);
  });

  it.each([
    [0.452, '450 m'],
    [0.998, '1 km'],
    [2.34, '2,3 km'],
    [23.4, '23 km'],
  ])('formats %d km in German as %s', (distanceKm, expected) => {
    expect(german.formatDistance(distanceKm)).toBe(expected);
  });

  it.each([
    [950, 'EUR', '9,50\u00a0€'],
    [1800, 'ISK', '1.800\u00a0ISK'],
  ])(
    'formats %d minor units of %s in German',
    (priceMinor, currency, expected) => {
      expect(german.formatPrice(priceMinor, currency)).toBe(expected);
    },
  );
});
