import { EventLoadState } from '../components/events/EventLoadState';
import { useEventRoster } from '../hooks/useOrganisedEvents';
import type { RootStackScreenProps } from '../types/navigation.types';
import { EventManager } from './ManageEvent/EventManager';

export function ManageEventScreen({
  route,
}: RootStackScreenProps<'ManageEvent'>) {
  const { data, error, refetch } = useEventRoster(route.params.eventId);
  return data ? (
    <EventManager {...data} />
  ) : (
    <EventLoadState error={error} refetch={refetch} />
  );
}
