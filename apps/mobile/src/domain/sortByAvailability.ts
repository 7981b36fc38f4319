import type { Listing } from '../types/listing.types';
import { isOpenNow } from './appearanceStatus';

const RANKS = { serving: 0, upcoming: 1, soldOut: 2, cancelled: 3 };

function getAvailabilityRank({ appearance }: Listing, nowMs: number): number {
  if (appearance.status === 'cancelled') {
    return RANKS.cancelled;
  }
  if (appearance.soldOutAt) {
    return RANKS.soldOut;
  }
  return isOpenNow(appearance, nowMs) ? RANKS.serving : RANKS.upcoming;
}

/** Serving trucks first, then upcoming, sold-out and cancelled ones. Keeps the order within each. */
export function sortByAvailability<Item extends Listing>(
  listings: readonly Item[],
  nowMs: number,
): Item[] {
  return listings
    .map(listing => ({ listing, rank: getAvailabilityRank(listing, nowMs) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ listing }) => listing);
}
