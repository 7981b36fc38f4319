import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '../../components/form/DateRangeFields';
import type { Form } from '../../components/form/useForm';
import { MAX_DAYS_AHEAD } from '../../domain/appearanceTimes';
import type { EventFormValues } from '../../domain/eventForm';
import { changeStartDate } from '../../domain/eventHours';
import { addDays } from '../../domain/time';
import { useToday } from '../../hooks/useToday';

interface EventDateFieldsProps {
  form: Form<EventFormValues>;
}

export function EventDateFields({ form }: EventDateFieldsProps) {
  const { t } = useTranslation('events');
  const today = useToday();
  const { startDate } = form.values;
  const hasStarted = startDate !== '' && startDate < today;
  const maximumDate = addDays(today, MAX_DAYS_AHEAD);

  return (
    <DateRangeFields
      startField={{
        ...form.bindField('startDate'),
        onChange: date => form.setValues(changeStartDate(form.values, date)),
        label: t('form.startDate'),
        minimumDate: hasStarted ? startDate : today,
        maximumDate,
      }}
      endField={{
        ...form.bindField('endDate'),
        label: t('form.endDate'),
        minimumDate: startDate || today,
        maximumDate,
      }}
    />
  );
}
