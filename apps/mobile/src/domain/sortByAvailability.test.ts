import { createListing, NOW_MS } from '../../test/factories';
import { sortByAvailability } from './sortByAvailability';

describe('sortByAvailability', () => {
  it('orders serving, upcoming, sold-out and cancelled listings', () => {
    const serving = createListing();
    const upcoming = createListing({ start: '2027-01-12T13:00:00+01:00' });
    const soldOut = createListing({ soldOutAt: '2027-01-12T11:30:00+01:00' });
    const cancelled = createListing({ status: 'cancelled' });

    expect(
      sortByAvailability([cancelled, soldOut, upcoming, serving], NOW_MS),
    ).toEqual([serving, upcoming, soldOut, cancelled]);
  });

  it('keeps the order of equally available listings', () => {
    const listings = [createListing(), createListing(), createListing()];

    expect(sortByAvailability(listings, NOW_MS)).toEqual(listings);
  });
});
