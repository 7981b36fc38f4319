import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { createPagedQuery } from '../services/api/pagedQuery';
import { OWN_EVENTS_QUERY_KEY } from './useEventMutation';

export function useOrganisedEvents(hasEnded: boolean) {
  const { api } = useServices();
  return useInfiniteQuery(
    createPagedQuery(
      [...OWN_EVENTS_QUERY_KEY, 'organised', hasEnded],
      (cursor, signal) =>
        api.get('/account/events', {
          query: { hasEnded, cursor },
          signal,
        }),
    ),
  );
}

export function useEventRoster(eventId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...OWN_EVENTS_QUERY_KEY, 'roster', eventId],
    queryFn: ({ signal }) =>
      api.get('/account/events/{event_id}', {
        path: { event_id: eventId },
        signal,
      }),
  });
}
