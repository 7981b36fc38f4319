import { EventLoadState } from '../components/events/EventLoadState';
import { useEventAvailability } from '../hooks/useParticipations';
import type { RootStackScreenProps } from '../types/navigation.types';
import { EventDaysForm } from './EventDays/EventDaysForm';

/** Accepts an invitation, asks to join or changes the days, depending on the truck's state. */
export function EventDaysScreen({ route }: RootStackScreenProps<'EventDays'>) {
  const { truckId, eventId } = route.params;
  const { data, error, refetch } = useEventAvailability(truckId, eventId);
  return data ? (
    <EventDaysForm truckId={truckId} availability={data} />
  ) : (
    <EventLoadState error={error} refetch={refetch} />
  );
}
