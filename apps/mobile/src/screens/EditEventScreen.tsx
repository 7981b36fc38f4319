import { EventLoadState } from '../components/events/EventLoadState';
import { selectRosterEntries } from '../domain/roster';
import { useEventRoster } from '../hooks/useOrganisedEvents';
import type { RootStackScreenProps } from '../types/navigation.types';
import { EventForm } from './EditEvent/EventForm';

function StoredEventForm({ eventId }: { eventId: string }) {
  const { data, error, refetch } = useEventRoster(eventId);
  return data ? (
    <EventForm
      event={data.event}
      acceptedCount={selectRosterEntries(data.roster, 'accepted').length}
    />
  ) : (
    <EventLoadState error={error} refetch={refetch} />
  );
}

export function EditEventScreen({ route }: RootStackScreenProps<'EditEvent'>) {
  const { eventId } = route.params;
  return eventId ? <StoredEventForm eventId={eventId} /> : <EventForm />;
}
