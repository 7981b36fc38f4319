import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { EmptyState } from '../components/EmptyState';
import { DateRangeFields } from '../components/form/DateRangeFields';
import { FormScreen } from '../components/form/FormScreen';
import { useForm } from '../components/form/useForm';
import { SelectedTruckHeading } from '../components/SelectedTruckHeading';
import { useServices } from '../contexts/ServicesContext';
import { addDays } from '../domain/time';
import { Type } from '../domain/typebox';
import { useCancellationToast } from '../hooks/useCancellationToast';
import { useToday } from '../hooks/useToday';
import type { RootStackScreenProps } from '../types/navigation.types';

const DEFAULT_DAY_COUNT = 7;

const holidaySchema = Type.Object({
  startDate: Type.String({ minLength: 1 }),
  endDate: Type.String({ minLength: 1 }),
});

export function HolidayScreen({
  route,
  navigation,
}: RootStackScreenProps<'Holiday'>) {
  const { t } = useTranslation(['schedule', 'errors']);
  const { api } = useServices();
  const { showCancellationToast } = useCancellationToast();
  const today = useToday();
  const [formId] = useState(() => createUuid());
  const { mutateAsync: createHoliday } = useMutation({
    mutationFn: (dates: { startDate: string; endDate: string }) =>
      api.post('/holidays', {
        body: {
          // The server ignores a repeated id, so only other dates get another.
          id: deriveUuid(JSON.stringify(dates), formId),
          truckId: route.params.truckId,
          ...dates,
        },
      }),
  });

  const form = useForm({
    schema: holidaySchema,
    initialValues: {
      startDate: addDays(today, 1),
      endDate: addDays(today, DEFAULT_DAY_COUNT),
    },
    validate: ({ startDate, endDate }) => ({
      endDate:
        endDate < startDate
          ? t('errors:codes.end_date_before_start_date')
          : undefined,
    }),
    onSubmit: dates => createHoliday(dates),
    onSaved: cancellation => {
      navigation.goBack();
      showCancellationToast(cancellation);
    },
  });

  function handleStartDateChange(startDate: string) {
    const { endDate } = form.values;
    form.setValues({
      startDate,
      endDate:
        endDate < startDate
          ? addDays(startDate, DEFAULT_DAY_COUNT - 1)
          : endDate,
    });
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('holiday.submit')}
      hasDiscardPrompt={false}
    >
      <SelectedTruckHeading truckId={route.params.truckId} />
      <EmptyState
        isCompact
        illustration="tropicalDrink"
        title={t('holiday.title')}
        message={t('holiday.message')}
      />
      <DateRangeFields
        startField={{
          ...form.bindField('startDate'),
          label: t('holiday.firstDay'),
          minimumDate: today,
          onChange: handleStartDateChange,
        }}
        endField={{
          ...form.bindField('endDate'),
          label: t('holiday.lastDay'),
          minimumDate: form.values.startDate,
        }}
      />
    </FormScreen>
  );
}
