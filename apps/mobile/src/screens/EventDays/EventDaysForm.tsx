import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EventSummary } from '../../components/events/EventSummary';
import { FieldError } from '../../components/form/FieldError';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../contexts/ServicesContext';
import {
  createDaySelection,
  getDayChoice,
  setDayChoices,
} from '../../domain/daySelection';
import { Type } from '../../domain/typebox';
import { useEventMutation } from '../../hooks/useEventMutation';
import { useOwnedTruck } from '../../hooks/useOwnedTrucks';
import { useToast } from '../../hooks/useToast';
import type { DaySelection, EventAvailability } from '../../types/event.types';
import { AllConflictsPicker } from './AllConflictsPicker';
import { EventDayRow } from './EventDayRow';

const daySelectionSchema = Type.Object({
  dates: Type.Array(Type.String(), { minItems: 1 }),
});

const MODES = {
  invited: 'accept',
  accepted: 'change',
  requested: 'changeRequest',
  declined: 'request',
  none: 'request',
} as const;

interface EventDaysFormProps {
  truckId: string;
  availability: EventAvailability;
}

export function EventDaysForm({ truckId, availability }: EventDaysFormProps) {
  const { event, state, days } = availability;
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { api } = useServices();
  const { showToast } = useToast();
  const truckName = useOwnedTruck(truckId).data?.name;
  const mode = MODES[state ?? 'none'];
  const action = mode === 'accept' || mode === 'change' ? 'accept' : 'request';

  const mutation = useEventMutation((body: DaySelection) =>
    api.post(`/trucks/{truck_id}/participations/{event_id}/${action}`, {
      path: { truck_id: truckId, event_id: event.id },
      body,
    }),
  );

  /** The organiser may remove a day, or a day may end, while the form is open. */
  function listSelectedDates({ dates }: DaySelection): string[] {
    return days.map(day => day.date).filter(date => dates.includes(date));
  }

  const form = useForm<DaySelection, string>({
    schema: daySelectionSchema,
    schemaMessages: { dates: t('days.noDays') },
    initialValues: createDaySelection(availability),
    validate: selection => ({
      replacedAppearanceIds: days.some(
        day => getDayChoice(selection, day) === 'unresolved',
      )
        ? t('days.unresolved')
        : undefined,
    }),
    onSubmit: async selection => {
      const dates = listSelectedDates(selection);
      await mutation.mutateAsync({ ...selection, dates });
      return t(`days.${mode}.done`, { count: dates.length });
    },
    onSaved: message => {
      showToast(message);
      navigation.goBack();
    },
  });
  const datesError = form.bindField('dates').error;
  const conflictError = form.bindField('replacedAppearanceIds').error;

  return (
    <FormScreen
      form={form}
      submitLabel={t(`days.${mode}.submit`, {
        count: listSelectedDates(form.values).length,
      })}
    >
      <EventSummary event={event} />
      <AppText color="secondaryText">{t(`days.${mode}.intro`)}</AppText>
      <AllConflictsPicker
        days={days}
        selection={form.values}
        onChange={form.setValues}
      />
      <RowGroup title={truckName}>
        {days.map(day => (
          <EventDayRow
            key={day.date}
            event={event}
            day={day}
            choice={getDayChoice(form.values, day)}
            conflictError={conflictError}
            onChange={isAttending =>
              form.setValues(setDayChoices(form.values, [day], isAttending))
            }
          />
        ))}
      </RowGroup>
      {datesError !== undefined && <FieldError message={datesError} />}
    </FormScreen>
  );
}
