import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import {
  changesLocationOrTime,
  toEventUpdate,
  type EventFormValues,
} from '../../domain/eventForm';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useEventMutation } from '../../hooks/useEventMutation';
import type { FoodEvent, Schemas } from '../../types/api.types';
import type { EventUpdate } from '../../types/event.types';

interface SaveEventOptions {
  eventId: string;
  /** Undefined for a new event. */
  event: FoodEvent | undefined;
  acceptedCount: number;
}

/** Returns a function that resolves with false when the user does not confirm a change for the trucks. */
export function useSaveEvent({
  eventId,
  event,
  acceptedCount,
}: SaveEventOptions) {
  const { t } = useTranslation('events');
  const { api } = useServices();
  const requestConfirmation = useConfirmation();
  const creation = useEventMutation((body: Schemas['EventCreateRequest']) =>
    api.post('/events', { body }),
  );
  const edit = useEventMutation((body: EventUpdate) =>
    api.put('/events/{event_id}', { path: { event_id: eventId }, body }),
  );

  async function updateEvent(storedEvent: FoodEvent, update: EventUpdate) {
    const affectsTrucks =
      acceptedCount > 0 && changesLocationOrTime(storedEvent, update);
    const isConfirmed =
      !affectsTrucks ||
      (await requestConfirmation({
        title: t('form.confirmChange.title'),
        message: t('form.confirmChange.message', { count: acceptedCount }),
        confirmLabel: t('form.confirmChange.action'),
      }));
    return isConfirmed && edit.mutateAsync(update);
  }

  return async (values: EventFormValues): Promise<FoodEvent | false> => {
    const { position } = values.location;
    if (position === null) {
      return false;
    }
    const update = toEventUpdate(values, position);
    return event
      ? updateEvent(event, update)
      : creation.mutateAsync({ ...update, id: eventId });
  };
}
