import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { resolveFilterDate } from '../domain/filters';
import { buildListings } from '../domain/listings';
import {
  findNextDateWithTrucks,
  selectEvents,
  selectListings,
  type SearchCriteria,
} from '../domain/selectListings';
import type { Coordinates } from '../types/geo.types';
import type { Filters } from '../types/listing.types';
import { useHiddenTruckIds } from './useHiddenTruckIds';
import { useNow } from './useNow';
import { useScheduleRecords } from './useScheduleRecords';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

function useSearchCriteria(
  { lat, lng }: Coordinates,
  filters: Filters,
): SearchCriteria {
  const { t } = useTranslation();
  const { favourites } = useServices();
  const favouriteIds = useStore(favourites.store, state =>
    filters.isFavouritesOnly ? state.truckIds : null,
  );
  const hiddenTruckIds = useHiddenTruckIds();
  const defaultRadiusKm = useSettings().radiusKm;
  const radiusKm = filters.radiusKm ?? defaultRadiusKm;
  const nowMs = useNow();
  const today = useToday();

  return useMemo(
    () => ({
      filters,
      circle: { lat, lng, radiusKm },
      today,
      nowMs,
      favouriteTruckIds: new Set(favouriteIds),
      hiddenTruckIds,
      translateCategory: category => t(`categories.${category}`),
    }),
    [
      filters,
      lat,
      lng,
      radiusKm,
      today,
      nowMs,
      favouriteIds,
      hiddenTruckIds,
      t,
    ],
  );
}

/** The result set that the map, the list and the Filters screen share. */
export function useSearchResults(center: Coordinates, filters: Filters) {
  const criteria = useSearchCriteria(center, filters);
  const { circle, today, nowMs } = criteria;
  const date = resolveFilterDate(filters, today);
  const { records, availability, confirmedAtMs, lastDate } = useScheduleRecords(
    circle,
    date,
  );

  return useMemo(() => {
    const allListings = buildListings(records);
    const listings = selectListings(allListings, criteria);
    return {
      listings,
      events: selectEvents(records.events, listings, criteria),
      /** Only set when `listings` is empty. */
      nextDateWithTrucks:
        listings.length === 0
          ? findNextDateWithTrucks(allListings, criteria, lastDate)
          : null,
      availability,
      statusClock: { nowMs, confirmedAtMs, selectedDate: date },
      circle,
      date,
      today,
    };
  }, [
    records,
    criteria,
    lastDate,
    availability,
    nowMs,
    confirmedAtMs,
    circle,
    date,
    today,
  ]);
}
