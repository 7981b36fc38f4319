import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faTent } from '@fortawesome/free-solid-svg-icons/faTent';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ActionMenu';
import { PickerField } from '../../components/form/PickerField';
import type { Form } from '../../components/form/useForm';
import { createEventLinkValues } from '../../domain/appearanceForm';
import { useTruckParticipations } from '../../hooks/useParticipations';
import { useToday } from '../../hooks/useToday';
import { listLoadedItems } from '../../services/api/pagedQuery';
import type { FoodEvent } from '../../types/api.types';
import type { AppearanceFormValues } from '../../types/schedule.types';

interface EventFieldProps {
  form: Form<AppearanceFormValues>;
  truckId: string;
}

function useAcceptedEvents(truckId: string): FoodEvent[] {
  const { data, hasNextPage, fetchNextPage } = useTruckParticipations(truckId);
  const pageCount = data?.pages.length;

  useEffect(() => {
    if (hasNextPage) {
      void fetchNextPage();
    }
  }, [hasNextPage, pageCount, fetchNextPage]);

  return listLoadedItems(data)
    .filter(
      ({ state, event }) =>
        state === 'accepted' && event.status === 'published',
    )
    .map(({ event }) => event);
}

/** Hidden while there is no event to link or unlink. */
export function EventField({ form, truckId }: EventFieldProps) {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const events = useAcceptedEvents(truckId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { value: eventId, error, onChange } = form.bindField('eventId');

  if (events.length === 0 && eventId === null) {
    return null;
  }

  const linkedName =
    events.find(event => event.id === eventId)?.name ?? t('form.linkedEvent');
  return (
    <>
      <PickerField
        isOptional
        label={t('form.event')}
        icon={faTent}
        trailingIcon={faChevronDown}
        text={eventId === null ? undefined : linkedName}
        placeholder={t('form.noEvent')}
        error={error}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title={t('form.event')}
          actions={[
            {
              label: t('form.noEvent'),
              isSelected: eventId === null,
              onPress: () => onChange(null),
            },
            ...events.map(event => ({
              label: event.name,
              description: event.address,
              isSelected: event.id === eventId,
              onPress: () =>
                form.setValues(
                  createEventLinkValues(event, form.values, today),
                ),
            })),
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
