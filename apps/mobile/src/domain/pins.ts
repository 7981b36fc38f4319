import { groupBy, sortBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';

import type { FoodEvent } from '../types/api.types';
import type { Coordinates } from '../types/geo.types';
import type { NearbyListing } from '../types/listing.types';
import { clusterByProximity } from './clusterByProximity';
import { listDistinctTrucks } from './listings';

interface BasePin {
  id: string;
  position: Coordinates;
  truckCount: number;
}

export interface SpotPin extends BasePin {
  kind: 'spot';
  listings: [NearbyListing, ...NearbyListing[]];
}

export interface EventPin extends BasePin {
  kind: 'event';
  event: FoodEvent;
  listings: NearbyListing[];
  /** The pin's level among the events at one spot, from 0 at the bottom. */
  stackIndex: number;
}

export type Pin = SpotPin | EventPin;

function buildSpotPin(listings: SpotPin['listings']): SpotPin {
  const appearances = listings.map(listing => listing.appearance);
  return {
    kind: 'spot',
    id: appearances
      .map(appearance => appearance.id)
      .reduce((lowestId, id) => (id < lowestId ? id : lowestId)),
    position: {
      lat: meanBy(appearances, appearance => appearance.lat),
      lng: meanBy(appearances, appearance => appearance.lng),
    },
    listings,
    truckCount: listDistinctTrucks(listings).length,
  };
}

function buildEventPin(
  event: FoodEvent,
  listings: NearbyListing[],
  stackIndex: number,
): EventPin {
  const scheduledListings = listings.filter(
    listing => listing.appearance.status !== 'cancelled',
  );
  return {
    kind: 'event',
    id: event.id,
    position: { lat: event.lat, lng: event.lng },
    event,
    listings,
    stackIndex,
    truckCount: listDistinctTrucks(scheduledListings).length,
  };
}

/** One pin per event, which stands for its appearances, and one per 30 m cluster of the others. */
export function buildPins(
  listings: readonly NearbyListing[],
  events: readonly FoodEvent[],
): Pin[] {
  const pinnedEventIds = new Set(events.map(event => event.id));
  const { unlinked = [], ...listingsByEventId } = groupBy(
    listings,
    ({ appearance: { eventId } }) =>
      eventId !== null && pinnedEventIds.has(eventId) ? eventId : 'unlinked',
  );
  return [
    ...clusterByProximity(unlinked, listing => listing.appearance).map(
      buildSpotPin,
    ),
    // Sorted from south to north, so that stacking never raises a pin onto its neighbour.
    ...clusterByProximity(
      sortBy(events, ['lat', 'id']),
      event => event,
    ).flatMap(stack =>
      stack.map((event, stackIndex) =>
        buildEventPin(event, listingsByEventId[event.id] ?? [], stackIndex),
      ),
    ),
  ];
}
