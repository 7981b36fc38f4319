import { createI18n } from '../i18n';
import { formatStatusLabel } from './statusLabel';

const t = createI18n(['en']).getFixedT(null, 'discovery');
const INSTANT_MS = Date.parse('2027-01-12T13:00:00Z');
const timezone = 'Europe/Vienna';

describe('formatStatusLabel', () => {
  it.each([
    [{ kind: 'hereNow', endMs: INSTANT_MS }, 'Here now · until 14:00'],
    [{ kind: 'open', endMs: INSTANT_MS }, 'Open · until 14:00'],
    [{ kind: 'closingSoon', remainingMinutes: 20 }, 'Closes in 20 min'],
    [{ kind: 'upcoming', startMs: INSTANT_MS }, 'Opens 14:00'],
    [{ kind: 'settingUp', startMs: INSTANT_MS }, 'Here · opens 14:00'],
    [{ kind: 'runningLate', expectedAtMs: INSTANT_MS }, 'Running late · 14:00'],
    [{ kind: 'soldOut' }, 'Sold out'],
    [{ kind: 'cancelled' }, 'Cancelled'],
    [{ kind: 'ended' }, 'Closed'],
  ])('formats %j as %s', (status, expected) => {
    expect(formatStatusLabel(status, { timezone }, t)).toBe(expected);
  });

  it('omits the closing time from a short label', () => {
    expect(
      formatStatusLabel(
        { kind: 'hereNow', endMs: INSTANT_MS },
        { timezone, isShort: true },
        t,
      ),
    ).toBe('Here now');
  });
});
