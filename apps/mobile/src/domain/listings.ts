import { keyBy, uniqBy } from 'es-toolkit/array';

import type { MenuItem, Truck } from '../types/api.types';
import type { Filters, Listing } from '../types/listing.types';
import type { ScheduleRecords } from '../types/records.types';
import { isOpenNow } from './appearanceStatus';
import { memoizeByIdentity } from './memoizeByIdentity';
import { splitQuery, toSearchKey } from './search';

export const buildListings = memoizeByIdentity(
  ({ appearances, trucks, events }: ScheduleRecords): Listing[] => {
    const trucksById = keyBy(trucks, truck => truck.id);
    const eventsById = keyBy(events, event => event.id);
    const listings: Listing[] = [];
    for (const appearance of appearances) {
      const truck = trucksById[appearance.truckId];
      if (truck) {
        listings.push({
          appearance,
          truck,
          event: appearance.eventId
            ? (eventsById[appearance.eventId] ?? null)
            : null,
          startMs: Date.parse(appearance.start),
          endMs: Date.parse(appearance.end),
        });
      }
    }
    return listings;
  },
);

export function listDistinctTrucks(listings: readonly Listing[]): Truck[] {
  return uniqBy(
    listings.map(listing => listing.truck),
    truck => truck.id,
  );
}

/** The N of "N open near you". */
export function countServingTrucks(
  listings: readonly Listing[],
  nowMs: number,
): number {
  const servingListings = listings.filter(
    ({ appearance }) => isOpenNow(appearance, nowMs) && !appearance.soldOutAt,
  );
  return listDistinctTrucks(servingListings).length;
}

export function hasDietaryTags(
  dish: MenuItem,
  tags: Filters['dietaryTags'],
): boolean {
  return tags.every(
    tag =>
      dish.dietaryTags.includes(tag) ||
      (tag === 'vegetarian' && dish.dietaryTags.includes('vegan')),
  );
}

/** The available dish that a row shows: one that explains the match, else the first. */
export function selectFeaturedDish(
  truck: Truck,
  { query, dietaryTags }: Pick<Filters, 'query' | 'dietaryTags'>,
): MenuItem | undefined {
  const terms = splitQuery(query);
  const dishes = truck.menu.filter(
    dish => !dish.isSoldOut && hasDietaryTags(dish, dietaryTags),
  );
  const matchingDish = dishes.find(dish =>
    terms.some(term => toSearchKey(dish.name).includes(term)),
  );
  return matchingDish ?? dishes[0];
}
