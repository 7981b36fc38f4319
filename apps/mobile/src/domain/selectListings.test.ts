import {
  createEvent,
  createListing,
  createMenuItem,
  createTruck,
  GRAZ,
  NOW_MS,
  offsetFromGraz,
  TODAY,
} from '../../test/factories';
import type { Filters, Listing } from '../types/listing.types';
import { DEFAULT_FILTERS } from './filters';
import {
  findNextDateWithTrucks,
  selectEvents,
  selectListings,
  type SearchCriteria,
} from './selectListings';

const TONIGHT = {
  start: '2027-01-12T18:00:00+01:00',
  end: '2027-01-12T22:00:00+01:00',
};
const THURSDAY = {
  start: '2027-01-14T11:00:00+01:00',
  end: '2027-01-14T14:00:00+01:00',
};
const OVERNIGHT = {
  start: '2027-01-15T20:00:00+01:00',
  end: '2027-01-16T02:00:00+01:00',
};

function createCriteria(
  filters: Partial<Filters> = {},
  overrides: Partial<SearchCriteria> = {},
): SearchCriteria {
  return {
    filters: { ...DEFAULT_FILTERS, ...filters },
    circle: { ...GRAZ, radiusKm: 10 },
    today: TODAY,
    nowMs: NOW_MS,
    favouriteTruckIds: new Set(),
    hiddenTruckIds: new Set(),
    translateCategory: category =>
      category === 'coffee' ? 'Kaffee' : category,
    ...overrides,
  };
}

const listIds = (listings: Listing[]) =>
  listings.map(listing => listing.appearance.id);

function selectIds(
  listings: Listing[],
  ...criteria: Parameters<typeof createCriteria>
) {
  return listIds(selectListings(listings, createCriteria(...criteria)));
}

describe('selectListings', () => {
  it('sorts by distance and then by start', () => {
    const far = createListing(offsetFromGraz(900));
    const nearLater = createListing(TONIGHT);
    const near = createListing();

    expect(selectIds([far, nearLater, near])).toEqual(
      listIds([near, nearLater, far]),
    );
  });

  it('excludes what lies outside the radius', () => {
    const inside = createListing(offsetFromGraz(9_990));

    expect(selectIds([inside, createListing(offsetFromGraz(10_010))])).toEqual(
      listIds([inside]),
    );
  });

  it('excludes other dates', () => {
    const thursday = createListing(THURSDAY);

    expect(
      selectIds([createListing(), thursday], { date: '2027-01-14' }),
    ).toEqual(listIds([thursday]));
  });

  it.each(['2027-01-15', '2027-01-16'])(
    'lists an overnight appearance on %s',
    date => {
      expect(selectIds([createListing(OVERNIGHT)], { date })).toHaveLength(1);
    },
  );

  it.each([
    [1, '01:00'],
    [0, '02:00'],
  ])(
    'finds %d open overnight appearances on Saturday at %s',
    (expectedCount, time) => {
      const clock = {
        today: '2027-01-16',
        nowMs: Date.parse(`2027-01-16T${time}:00+01:00`),
      };

      expect(
        selectIds([createListing(OVERNIGHT)], { isOpenNow: true }, clock),
      ).toHaveLength(expectedCount);
    },
  );

  it('does not list an appearance on the day that starts at its end', () => {
    const listing = createListing({
      ...TONIGHT,
      end: '2027-01-13T00:00:00+01:00',
    });

    expect(selectIds([listing], { date: '2027-01-13' })).toEqual([]);
  });

  it('combines categories with OR', () => {
    const coffee = createListing({}, createTruck({ categories: ['coffee'] }));
    const pizza = createListing({}, createTruck({ categories: ['pizza'] }));

    expect(
      selectIds([coffee, pizza, createListing()], {
        categories: ['coffee', 'pizza'],
      }),
    ).toEqual(listIds([coffee, pizza]));
  });

  it('combines different filters with AND', () => {
    const truck = createTruck({ categories: ['coffee'] });
    const openCoffee = createListing({}, truck);
    const listings = [
      openCoffee,
      createListing(TONIGHT, truck),
      createListing(),
    ];

    expect(
      selectIds(listings, { categories: ['coffee'], isOpenNow: true }),
    ).toEqual(listIds([openCoffee]));
  });

  it('keeps only followed trucks with favourites only', () => {
    const followed = createListing();
    const favouriteTruckIds = new Set([followed.truck.id]);

    expect(
      selectIds(
        [followed, createListing()],
        { isFavouritesOnly: true },
        { favouriteTruckIds },
      ),
    ).toEqual(listIds([followed]));
  });

  it('keeps only linked appearances with events only', () => {
    const linked = createListing({ eventId: 'event' });

    expect(
      selectIds([linked, createListing()], { isEventsOnly: true }),
    ).toEqual(listIds([linked]));
  });

  it('counts a vegan dish as vegetarian', () => {
    const vegan = createListing(
      {},
      createTruck({ menu: [createMenuItem({ dietaryTags: ['vegan'] })] }),
    );

    expect(
      selectIds([vegan, createListing()], { dietaryTags: ['vegetarian'] }),
    ).toEqual(listIds([vegan]));
  });

  it('excludes a truck hidden on the device', () => {
    const listing = createListing();

    expect(
      selectIds([listing], {}, { hiddenTruckIds: new Set([listing.truck.id]) }),
    ).toEqual([]);
  });

  it.each([
    'bohnen',
    'coffee',
    'kaffee',
    'lendplatz',
    'flat white',
    'bohnenbus lend',
  ])('finds a truck by %j', query => {
    const truck = createTruck({
      name: 'Bohnenbus',
      categories: ['coffee'],
      menu: [createMenuItem({ name: 'Flat white' })],
    });
    const listing = createListing({ placeLabel: 'Lendplatz' }, truck);

    expect(selectIds([listing, createListing()], { query })).toEqual(
      listIds([listing]),
    );
  });
});

describe('selectEvents', () => {
  it('includes an event without trucks on its day', () => {
    expect(selectEvents([createEvent()], [], createCriteria())).toHaveLength(1);
  });

  it('excludes an event on another day', () => {
    expect(
      selectEvents([createEvent()], [], createCriteria({ date: '2027-01-13' })),
    ).toEqual([]);
  });

  it('excludes an event none of whose trucks passes the filters', () => {
    expect(
      selectEvents(
        [createEvent()],
        [],
        createCriteria({ categories: ['pizza'] }),
      ),
    ).toEqual([]);
  });
});

describe('findNextDateWithTrucks', () => {
  it('returns the first later date with its truck count', () => {
    const listings = [
      createListing(THURSDAY),
      createListing(THURSDAY),
      createListing(OVERNIGHT),
    ];

    expect(
      findNextDateWithTrucks(listings, createCriteria(), '2027-01-25'),
    ).toEqual({ date: '2027-01-14', truckCount: 2 });
  });

  it('skips cancelled appearances', () => {
    const cancelled = createListing({
      ...THURSDAY,
      status: 'cancelled',
      cancelledAt: '2027-01-12T10:00:00Z',
    });

    expect(
      findNextDateWithTrucks([cancelled], createCriteria(), '2027-01-25'),
    ).toBeNull();
  });
});
