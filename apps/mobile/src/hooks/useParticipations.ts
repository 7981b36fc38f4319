import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { createPagedQuery } from '../services/api/pagedQuery';
import { OWN_EVENTS_QUERY_KEY } from './useEventMutation';

export function useTruckParticipations(truckId: string) {
  const { api } = useServices();
  return useInfiniteQuery(
    createPagedQuery(
      [...OWN_EVENTS_QUERY_KEY, 'participations', truckId],
      (cursor, signal) =>
        api.get('/trucks/{truck_id}/participations', {
          path: { truck_id: truckId },
          query: { cursor },
          signal,
        }),
    ),
  );
}

/** The truck's unanswered invitations; 0 until they have loaded. */
export function useInvitationCount(truckId: string): number {
  return useTruckParticipations(truckId).data?.pages[0]?.invitationCount ?? 0;
}

export function useEventAvailability(truckId: string, eventId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...OWN_EVENTS_QUERY_KEY, 'availability', truckId, eventId],
    queryFn: ({ signal }) =>
      api.get('/trucks/{truck_id}/participations/{event_id}/availability', {
        path: { truck_id: truckId, event_id: eventId },
        signal,
      }),
    // The form takes its initial values from the first result, which must not be a stale one.
    gcTime: 0,
  });
}
