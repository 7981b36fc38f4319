import { EventLoadState } from '../components/events/EventLoadState';
import { useEventRoster } from '../hooks/useOrganisedEvents';
import type { RootStackScreenProps } from '../types/navigation.types';
import { InvitationPicker } from './InviteTrucks/InvitationPicker';

export function InviteTrucksScreen({
  route,
}: RootStackScreenProps<'InviteTrucks'>) {
  const { data, error, refetch } = useEventRoster(route.params.eventId);
  return data ? (
    <InvitationPicker {...data} />
  ) : (
    <EventLoadState error={error} refetch={refetch} />
  );
}
