import { memoize } from 'es-toolkit/function';

import type {
  Appearance,
  Category,
  FoodEvent,
  Truck,
} from '../types/api.types';
import type { Circle } from '../types/geo.types';
import type { Filters, Listing, NearbyListing } from '../types/listing.types';
import { isOpenNow, isVisibleToEaters } from './appearanceStatus';
import { calculateDistanceKm, containsPoint } from './distance';
import { resolveFilterDate } from './filters';
import { hasDietaryTags, listDistinctTrucks } from './listings';
import { getFullLocationName } from './locationName';
import { memoizeByIdentity } from './memoizeByIdentity';
import {
  joinSearchKeys,
  matchesAllTerms,
  splitQuery,
  toSearchKey,
} from './search';
import { addDays, getDayInterval } from './time';

type TranslateCategory = (category: Category) => string;

export interface SearchCriteria {
  filters: Filters;
  circle: Circle;
  today: string;
  nowMs: number;
  favouriteTruckIds: ReadonlySet<string>;
  hiddenTruckIds: ReadonlySet<string>;
  translateCategory: TranslateCategory;
}

const getTruckSearchKey = memoizeByIdentity((truck: Truck) =>
  joinSearchKeys([
    truck.name,
    ...truck.categories,
    ...truck.menu.map(dish => dish.name),
  ]),
);

const getLocationSearchKey = memoizeByIdentity((appearance: Appearance) =>
  toSearchKey(getFullLocationName(appearance)),
);

const getEventSearchKey = memoizeByIdentity((event: FoodEvent) =>
  toSearchKey(event.name),
);

function createDatePredicate({ filters, today, nowMs }: SearchCriteria) {
  const date = resolveFilterDate(filters, today);
  const getInterval = memoize((timezone: string) =>
    getDayInterval(date, timezone),
  );
  return ({ appearance, startMs, endMs }: Listing): boolean => {
    const day = getInterval(appearance.timezone);
    // Across a timezone border, a running appearance can still be on yesterday's date.
    const hasStartedToday = date === today && startMs <= nowMs;
    return hasStartedToday || (startMs < day.endMs && endMs > day.startMs);
  };
}

function createTruckKeyLister(translateCategory: TranslateCategory) {
  const getCategorySearchKey = memoize((category: Category) =>
    toSearchKey(translateCategory(category)),
  );
  return (truck: Truck): string[] => [
    getTruckSearchKey(truck),
    ...truck.categories.map(getCategorySearchKey),
  ];
}

function createQueryPredicate({ filters, translateCategory }: SearchCriteria) {
  const terms = splitQuery(filters.query);
  const listTruckKeys = createTruckKeyLister(translateCategory);
  return ({ truck, appearance, event }: Listing): boolean =>
    terms.length === 0 ||
    matchesAllTerms(terms, [
      ...listTruckKeys(truck),
      getLocationSearchKey(appearance),
      event ? getEventSearchKey(event) : '',
    ]);
}

export function selectTrucksByQuery(
  trucks: readonly Truck[],
  query: string,
  translateCategory: TranslateCategory,
): Truck[] {
  const terms = splitQuery(query);
  const listTruckKeys = createTruckKeyLister(translateCategory);
  return trucks.filter(truck => matchesAllTerms(terms, listTruckKeys(truck)));
}

function matchesFilters(
  { truck, appearance }: Listing,
  { filters, nowMs, favouriteTruckIds }: SearchCriteria,
): boolean {
  const { categories, dietaryTags } = filters;
  return (
    (!filters.isOpenNow || isOpenNow(appearance, nowMs)) &&
    (!filters.isFavouritesOnly || favouriteTruckIds.has(truck.id)) &&
    (!filters.isEventsOnly || appearance.eventId !== null) &&
    (categories.length === 0 ||
      categories.some(category => truck.categories.includes(category))) &&
    (dietaryTags.length === 0 ||
      truck.menu.some(dish => hasDietaryTags(dish, dietaryTags)))
  );
}

/** The result set of the map and the list, sorted by distance and then by start. */
export function selectListings(
  listings: readonly Listing[],
  criteria: SearchCriteria,
): NearbyListing[] {
  const { circle, nowMs, hiddenTruckIds } = criteria;
  const isOnDate = createDatePredicate(criteria);
  const matchesQuery = createQueryPredicate(criteria);
  return listings
    .filter(
      listing =>
        isOnDate(listing) &&
        !hiddenTruckIds.has(listing.truck.id) &&
        matchesFilters(listing, criteria) &&
        matchesQuery(listing) &&
        isVisibleToEaters(listing.appearance, nowMs),
    )
    .map(listing => ({
      ...listing,
      distanceKm: calculateDistanceKm(circle, listing.appearance),
    }))
    .filter(listing => listing.distanceKm <= circle.radiusKm)
    .sort(
      (left, right) =>
        left.distanceKm - right.distanceKm || left.startMs - right.startMs,
    );
}

/** The events that get a pin. With a filter on trucks, an event needs a listing that passes it. */
export function selectEvents(
  events: readonly FoodEvent[],
  selectedListings: readonly Listing[],
  { filters, circle, today }: SearchCriteria,
): FoodEvent[] {
  const date = resolveFilterDate(filters, today);
  const terms = splitQuery(filters.query);
  const listedEventIds = new Set(
    selectedListings.map(listing => listing.appearance.eventId),
  );
  const hasTruckFilter =
    filters.isOpenNow ||
    filters.isFavouritesOnly ||
    filters.categories.length > 0 ||
    filters.dietaryTags.length > 0;
  const matchesByItself = (event: FoodEvent) =>
    !hasTruckFilter &&
    event.startDate <= date &&
    date <= event.endDate &&
    containsPoint(circle, event) &&
    matchesAllTerms(terms, [getEventSearchKey(event)]);

  return events.filter(
    event =>
      event.status === 'published' &&
      (listedEventIds.has(event.id) || matchesByItself(event)),
  );
}

/** The first date after the selected one, up to `lastDate`, on which the same filters find a truck. */
export function findNextDateWithTrucks(
  listings: readonly Listing[],
  criteria: SearchCriteria,
  lastDate: string,
): { date: string; truckCount: number } | null {
  const scheduledListings = listings.filter(
    listing => listing.appearance.status !== 'cancelled',
  );
  const selectedDate = resolveFilterDate(criteria.filters, criteria.today);
  for (
    let date = addDays(selectedDate, 1);
    date <= lastDate;
    date = addDays(date, 1)
  ) {
    const filters = { ...criteria.filters, date, isOpenNow: false };
    const matches = selectListings(scheduledListings, { ...criteria, filters });
    if (matches.length > 0) {
      return { date, truckCount: listDistinctTrucks(matches).length };
    }
  }
  return null;
}
