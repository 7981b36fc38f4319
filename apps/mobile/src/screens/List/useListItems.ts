import { useMemo } from 'react';

import type { DiscoveryResults } from '../../hooks/useDiscoveryResults';
import { useTruckDirectory } from '../../hooks/useTruckDirectory';
import type { Truck } from '../../types/api.types';
import type { NearbyListing } from '../../types/listing.types';

export type ListItem = { key: string } & (
  | { kind: 'listing'; listing: NearbyListing }
  | { kind: 'directoryHeader' }
  | { kind: 'truck'; truck: Truck }
);

/** The day's listings and, during a search, the directory's other matches below them. */
export function useListItems({ listings, filters }: DiscoveryResults) {
  const isSearching = filters.query.trim() !== '';
  const { trucks, loadMore } = useTruckDirectory(filters.query, {
    isEnabled: isSearching,
  });

  const items = useMemo(() => {
    const listedTruckIds = new Set(listings.map(listing => listing.truck.id));
    const listingItems = listings.map((listing): ListItem => ({
      kind: 'listing',
      key: listing.appearance.id,
      listing,
    }));
    const truckItems = trucks
      .filter(truck => !listedTruckIds.has(truck.id))
      .map((truck): ListItem => ({ kind: 'truck', key: truck.id, truck }));
    const headerItem: ListItem = {
      kind: 'directoryHeader',
      key: 'directoryHeader',
    };
    return truckItems.length === 0
      ? listingItems
      : [...listingItems, headerItem, ...truckItems];
  }, [listings, trucks]);

  return { items, loadMore: isSearching ? loadMore : undefined };
}
