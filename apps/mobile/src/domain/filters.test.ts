import { DEFAULT_FILTERS, mergeFilters, resolveFilterDate } from './filters';

describe('filters', () => {
  it('switches to today when "open now" is turned on', () => {
    expect(
      mergeFilters(
        { ...DEFAULT_FILTERS, date: '2027-01-14' },
        { isOpenNow: true },
      ).date,
    ).toBeNull();
  });

  it('turns "open now" off when a later date is picked', () => {
    expect(
      mergeFilters(
        { ...DEFAULT_FILTERS, isOpenNow: true },
        { date: '2027-01-14' },
      ).isOpenNow,
    ).toBe(false);
  });

  it('resolves a date that has passed to today', () => {
    expect(
      resolveFilterDate(
        { ...DEFAULT_FILTERS, date: '2027-01-14' },
        '2027-01-15',
      ),
    ).toBe('2027-01-15');
  });
});
