import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '../../components/form/DateField';
import type { Form } from '../../components/form/useForm';
import { SPACING } from '../../constants/layout.constants';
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
  const sharedProps = {
    maximumDate: addDays(today, MAX_DAYS_AHEAD),
    isCompact: true,
    // Two fields with icons do not fit a narrow phone.
    icon: undefined,
    style: styles.field,
  };

  return (
    <View style={styles.row}>
      <DateField
        {...form.bindField('startDate')}
        onChange={date => form.setValues(changeStartDate(form.values, date))}
        label={t('form.startDate')}
        minimumDate={hasStarted ? startDate : today}
        {...sharedProps}
      />
      <DateField
        {...form.bindField('endDate')}
        label={t('form.endDate')}
        minimumDate={startDate || today}
        {...sharedProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
