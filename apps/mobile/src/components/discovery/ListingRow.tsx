import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deriveAppearanceStatus,
  type StatusClock,
} from '../../domain/appearanceStatus';
import { selectFeaturedDish } from '../../domain/listings';
import { getLocationName } from '../../domain/locationName';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useFormatter } from '../../hooks/useFormatter';
import type { Filters, NearbyListing } from '../../types/listing.types';
import type { MetadataPart } from '../MetadataLine';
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
  const { t } = useTranslation();
  const { formatPrice, formatTimeRange } = useFormatter();
  const formatDistanceLabel = useDistanceLabel();
  const { appearance, truck, event, distanceKm } = listing;
  const status = deriveAppearanceStatus(appearance, statusClock);
  const isCancelled = status.kind === 'cancelled';
  const dish = isCancelled ? undefined : selectFeaturedDish(truck, filters);

  function getMetadata(): MetadataPart[] {
    const hours = formatTimeRange(appearance);
    const first = isLocationKnown
      ? { text: hours, isFixed: true }
      : { text: event?.name ?? getLocationName(appearance) };
    if (dish) {
      const price = formatPrice(dish.priceMinor, truck.currency);
      return [
        first,
        { text: `· ${dish.name}` },
        { text: price, isFixed: true },
      ];
    }
    const categories = truck.categories
      .map(category => t(`categories.${category}`))
      .join(', ');
    return [
      first,
      isLocationKnown
        ? { text: `· ${categories}` }
        : { text: `· ${hours}`, isFixed: true },
    ];
  }

  return (
    <TruckRow
      truck={truck}
      metadata={getMetadata()}
      badge={{
        status,
        timezone: appearance.timezone,
        isShort: isLocationKnown,
      }}
      detail={isLocationKnown ? undefined : formatDistanceLabel(distanceKm)}
    />
  );
});
