import { queryOptions, skipToken } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '../constants/query.constants';
import type { Coordinates } from '../types/geo.types';
import type { ApiClient } from './api/client';
import { createPagedQuery } from './api/pagedQuery';

export function createScheduleSummaryQuery(api: ApiClient, truckId: string) {
  return queryOptions({
    queryKey: [ACCOUNT_QUERY_KEY, 'scheduleSummary', truckId],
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
  return createPagedQuery(
    [ACCOUNT_QUERY_KEY, 'calendar', truckId, endsAfter],
    (cursor, signal) =>
      api.get('/trucks/{truck_id}/calendar', {
        path: { truck_id: truckId },
        query: { endsAfter, cursor },
        signal,
      }),
  );
}

export function createRecentLocationsQuery(api: ApiClient, truckId: string) {
  return queryOptions({
    queryKey: [ACCOUNT_QUERY_KEY, 'recentLocations', truckId],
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
    queryKey: [ACCOUNT_QUERY_KEY, 'timezone', position],
    queryFn: position
      ? async () =>
          (await api.post('/geocode/timezone', { body: position })).timezone
      : skipToken,
    staleTime: 'static',
  });
}
