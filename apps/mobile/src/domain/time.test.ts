import {
  addDays,
  getDayInterval,
  toInstantMs,
  toLocalDate,
  toLocalTime,
} from './time';

describe('time', () => {
  it('reads an instant on the wall clock of the given timezone', () => {
    expect(
      toLocalTime(Date.parse('2027-06-12T09:00:00Z'), 'Europe/Vienna'),
    ).toBe('11:00');
  });

  it('keeps the local date shortly after midnight', () => {
    expect(
      toLocalDate(Date.parse('2027-06-12T00:30:00+02:00'), 'Europe/Vienna'),
    ).toBe('2027-06-12');
  });

  it('applies summer time from the day on which it starts', () => {
    expect(toInstantMs('2027-03-28', '11:00', 'Europe/Vienna')).toBe(
      Date.parse('2027-03-28T09:00:00Z'),
    );
  });

  it('gives 25 hours to the day on which summer time ends', () => {
    const { startMs, endMs } = getDayInterval('2027-10-31', 'Europe/Vienna');

    expect((endMs - startMs) / 3_600_000).toBe(25);
  });

  it('adds days across the end of a year', () => {
    expect(addDays('2027-12-30', 3)).toBe('2028-01-02');
  });
});
