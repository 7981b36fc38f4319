import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';

import type { Coordinates } from '../types/geo.types';
import type { ApiClient } from './api/client';

export function createScheduleSummaryQuery(api: ApiClient, truckId: string) {
  return queryOptions({
    queryKey: ['account', 'scheduleSummary', truckId],
    queryFn: ({ signal }) =>
      api.get('/trucks/{truck_id}/schedule-summary', {
        path: { truck_id: truckId },
        signal,
      }),
  });
}

export function createCalendarQuery(
  api: ApiClient,
  truckId: string,
  endsAfter: string,
) {
  return infiniteQueryOptions({
    queryKey: ['account', 'calendar', truckId, endsAfter],
    queryFn: ({ pageParam, signal }) =>
      api.get('/trucks/{truck_id}/calendar', {
        path: { truck_id: truckId },
        query: { endsAfter, cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
}

export function createRecentLocationsQuery(api: ApiClient, truckId: string) {
  return queryOptions({
    queryKey: ['account', 'recentLocations', truckId],
    queryFn: () =>
      api.get('/trucks/{truck_id}/recent-locations', {
        path: { truck_id: truckId },
      }),
  });
}

/** Resolves with the IANA timezone that the server gives an appearance at `position`. */
export function createTimezoneQuery(
  api: ApiClient,
  position: Coordinates | null,
) {
  return queryOptions({
    queryKey: ['account', 'timezone', position],
    queryFn: position
      ? async () =>
          (await api.post('/geocode/timezone', { body: position })).timezone
      : skipToken,
    staleTime: 'static',
  });
}
