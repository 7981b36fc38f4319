import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { buildCachedEventDetail } from '../domain/events';
import { hasStatus } from '../services/api/errors';
import { createPagedQuery } from '../services/api/pagedQuery';
import { useSnapshot } from './useCachedRecords';

/** Every upcoming event, wherever it is. */
export function useAllEvents() {
  const { publicApi } = useServices();
  return useInfiniteQuery(
    createPagedQuery(['events'], (cursor, signal) =>
      publicApi.get('/events', {
        query: { cursor },
        signal,
      }),
    ),
  );
}

/** Falls back to the cached event until the server answers. */
export function useEventDetail(eventId: string) {
  const { publicApi } = useServices();
  const snapshot = useSnapshot();
  const { data, error, refetch } = useQuery({
    queryKey: ['event', eventId],
    queryFn: ({ signal }) =>
      publicApi.get('/events/{event_id}', {
        path: { event_id: eventId },
        signal,
      }),
  });
  const cachedDetail = useMemo(
    () =>
      snapshot &&
      buildCachedEventDetail(snapshot.records, eventId, snapshot.lastSyncAtMs),
    [snapshot, eventId],
  );

  const detail = hasStatus(error, 404) ? undefined : (data ?? cachedDetail);
  return { detail, error, refetch };
}
