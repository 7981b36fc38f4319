import { memo } from 'react';

import {
  deriveAppearanceStatus,
  type StatusClock,
} from '../../domain/appearanceStatus';
import { selectFeaturedDish } from '../../domain/listings';
import { getLocationName } from '../../domain/locationName';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useFormatter } from '../../hooks/useFormatter';
import type { Filters, NearbyListing } from '../../types/listing.types';
import { TruckRow } from '../TruckRow';

interface ListingRowProps {
  listing: NearbyListing;
  statusClock: StatusClock;
  /** Decides which dish the row features. */
  filters: Filters;
  /** For a row below a heading that names its location: shows the hours instead. */
  isLocationKnown?: boolean;
}

export const ListingRow = memo(function ListingRow({
  listing,
  statusClock,
  filters,
  isLocationKnown = false,
}: ListingRowProps) {
  const { formatCategories, formatPrice, formatTimeRange } = useFormatter();
  const formatDistanceLabel = useDistanceLabel();
  const { appearance, truck, event, distanceKm } = listing;
  const status = deriveAppearanceStatus(appearance, statusClock);
  const isCancelled = status.kind === 'cancelled';
  const dish = isCancelled ? undefined : selectFeaturedDish(truck, filters);
  const dishLabel =
    dish && `${dish.name} ${formatPrice(dish.priceMinor, truck.currency)}`;
  const hours = formatTimeRange(appearance);
  const categories = formatCategories(truck.categories, ', ');

  return (
    <TruckRow
      truck={truck}
      metadata={
        isLocationKnown ? hours : (event?.name ?? getLocationName(appearance))
      }
      metadataSuffix={dishLabel ?? (isLocationKnown ? categories : hours)}
      badge={{
        status,
        timezone: appearance.timezone,
        isShort: isLocationKnown,
      }}
      detail={isLocationKnown ? undefined : formatDistanceLabel(distanceKm)}
    />
  );
});
