import { EventLoadState } from '../components/events/EventLoadState';
import { useEventRoster } from '../hooks/useOrganisedEvents';
import type { RootStackScreenProps } from '../types/navigation.types';
import { InvitationPicker } from './InviteTrucks/InvitationPicker';

export function InviteTrucksScreen({
  route,
}: RootStackScreenProps<'InviteTrucks'>) {
  const { eventId } = route.params;
  const { data, error, refetch } = useEventRoster(eventId);
  return data ? (
    <InvitationPicker eventId={eventId} roster={data.roster} />
  ) : (
    <EventLoadState error={error} refetch={refetch} />
  );
}
