import type {
  Appearance,
  FoodEvent,
  MenuItem,
  NewsPost,
  Participation,
  Schemas,
  Truck,
} from '../src/types/api.types';
import type { NearbyListing } from '../src/types/listing.types';

/** Tuesday, 12 January 2027, 12:00 in Graz. Every test starts at this instant. */
export const NOW_MS = Date.parse('2027-01-12T12:00:00+01:00');
export const TODAY = '2027-01-12';

export const GRAZ = {
  name: 'Graz',
  lat: 47.0707,
  lng: 15.4382,
  countryCode: 'AT',
  placeId: 'graz',
};
export const VIENNA = {
  name: 'Wien',
  lat: 48.2085,
  lng: 16.3721,
  countryCode: 'AT',
  placeId: 'wien',
};

const METRES_PER_LATITUDE_DEGREE = 111_195;
const UPDATED_AT = '2027-01-11T08:00:00Z';

let sequence = 0;

export function createId(): string {
  sequence += 1;
  return `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`;
}

export function offsetFromGraz(northMetres: number, eastMetres = 0) {
  const metresPerLongitudeDegree =
    METRES_PER_LATITUDE_DEGREE * Math.cos((GRAZ.lat * Math.PI) / 180);
  return {
    lat: GRAZ.lat + northMetres / METRES_PER_LATITUDE_DEGREE,
    lng: GRAZ.lng + eastMetres / metresPerLongitudeDegree,
  };
}

export function createTruck(overrides: Partial<Truck> = {}): Truck {
  return {
    id: createId(),
    name: 'Murburger',
    slug: 'murburger',
    description: '',
    categories: ['burger'],
    logoUrl: null,
    coverUrl: null,
    priceLevel: null,
    paymentNote: null,
    website: null,
    socials: [],
    status: 'published',
    currency: 'EUR',
    menu: [],
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createMenuItem(overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id: createId(),
    name: 'Classic',
    description: '',
    priceMinor: 950,
    dietaryTags: [],
    allergens: [],
    isSoldOut: false,
    ...overrides,
  };
}

/** Today 11:00-14:00 at the centre of Graz, so open at `NOW_MS`. */
export function createAppearance(
  overrides: Partial<Appearance> = {},
): Appearance {
  return {
    id: createId(),
    truckId: createId(),
    start: '2027-01-12T11:00:00+01:00',
    end: '2027-01-12T14:00:00+01:00',
    timezone: 'Europe/Vienna',
    lat: GRAZ.lat,
    lng: GRAZ.lng,
    address: 'Hauptplatz 1, Graz',
    placeLabel: 'Hauptplatz',
    eventId: null,
    note: null,
    status: 'scheduled',
    seriesId: null,
    cancelledAt: null,
    checkedInAt: null,
    delayMinutes: null,
    soldOutAt: null,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createEvent(overrides: Partial<FoodEvent> = {}): FoodEvent {
  return {
    id: createId(),
    name: 'Street Food Market',
    description: '',
    lat: GRAZ.lat,
    lng: GRAZ.lng,
    address: 'Karmeliterplatz, Graz',
    timezone: 'Europe/Vienna',
    startDate: TODAY,
    endDate: TODAY,
    endsAt: '2027-01-13T00:00:00+01:00',
    openingHours: [{ date: TODAY, opensAt: '11:00', closesAt: '22:00' }],
    imageUrl: null,
    status: 'published',
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createParticipation(
  overrides: Partial<Participation> = {},
): Participation {
  return {
    id: createId(),
    eventId: createId(),
    truckId: createId(),
    state: 'accepted',
    ...overrides,
  };
}

export function createNewsPost(overrides: Partial<NewsPost> = {}): NewsPost {
  return {
    id: createId(),
    truckId: createId(),
    body: 'New on the menu this week.',
    imageUrl: null,
    publishedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createListing(
  appearanceOverrides: Partial<Appearance> = {},
  truck: Truck = createTruck(),
): NearbyListing {
  const appearance = createAppearance({
    truckId: truck.id,
    ...appearanceOverrides,
  });
  return {
    appearance,
    truck,
    event: null,
    startMs: Date.parse(appearance.start),
    endMs: Date.parse(appearance.end),
    distanceKm: 0,
  };
}

export function createSyncResponse(
  overrides: Partial<Schemas['SyncResponse']> = {},
): Schemas['SyncResponse'] {
  return {
    cursor: createId(),
    isFullSnapshot: true,
    trucks: [],
    appearances: [],
    events: [],
    participations: [],
    news: [],
    removedIds: {
      trucks: [],
      appearances: [],
      events: [],
      participations: [],
      news: [],
    },
    ...overrides,
  };
}

/** Due at 12:30 today, for an appearance at 13:00. */
export function createAlert(
  overrides: Partial<Schemas['Alert']> = {},
): Schemas['Alert'] {
  return {
    appearanceId: createId(),
    truckId: createId(),
    truckName: 'Murburger',
    eventId: null,
    eventName: null,
    locationName: 'Hauptplatz',
    start: '2027-01-12T13:00:00+01:00',
    end: '2027-01-12T15:00:00+01:00',
    timezone: 'Europe/Vienna',
    sendAt: '2027-01-12T12:30:00+01:00',
    ...overrides,
  };
}
