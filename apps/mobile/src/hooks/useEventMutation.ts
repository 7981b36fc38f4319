import { useMutation } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '../constants/query.constants';
import { useServices } from '../contexts/ServicesContext';
import { RequestError } from '../services/api/errors';

/** The prefix of each query for the user's own events and participations. */
export const OWN_EVENTS_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'events'] as const;

/**
 * Stays pending until the screens show the result. A refusal also refreshes them, because it
 * usually means that the other side has acted in the meantime.
 */
export function useEventMutation<Input, Result>(
  mutationFn: (input: Input) => Promise<Result>,
) {
  const { queryClient } = useServices();

  function refreshQueries(): Promise<void> {
    return queryClient.invalidateQueries(
      { queryKey: OWN_EVENTS_QUERY_KEY },
      // Joins the refetch that every successful mutation starts.
      { cancelRefetch: false },
    );
  }

  return useMutation({
    mutationFn,
    onSuccess: refreshQueries,
    onError: error => error instanceof RequestError && refreshQueries(),
  });
}
