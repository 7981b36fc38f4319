import {
  createListing,
  createMenuItem,
  createTruck,
  NOW_MS,
} from '../../test/factories';
import { countServingTrucks, selectFeaturedDish } from './listings';

describe('countServingTrucks', () => {
  it('excludes sold-out trucks', () => {
    const listings = [
      createListing(),
      createListing({ soldOutAt: '2027-01-12T10:30:00Z' }),
    ];

    expect(countServingTrucks(listings, NOW_MS)).toBe(1);
  });
});

describe('selectFeaturedDish', () => {
  const truck = createTruck({
    menu: [
      createMenuItem({ name: 'Special', isSoldOut: true }),
      createMenuItem({ name: 'Classic' }),
      createMenuItem({ name: 'Kürbis', dietaryTags: ['vegan'] }),
    ],
  });

  it('returns the first available dish', () => {
    expect(
      selectFeaturedDish(truck, { query: '', dietaryTags: [] })?.name,
    ).toBe('Classic');
  });

  it('prefers the dish that matches the query', () => {
    expect(
      selectFeaturedDish(truck, { query: 'kurbis', dietaryTags: [] })?.name,
    ).toBe('Kürbis');
  });

  it('prefers a dish with the dietary tags', () => {
    expect(
      selectFeaturedDish(truck, { query: '', dietaryTags: ['vegan'] })?.name,
    ).toBe('Kürbis');
  });
});
