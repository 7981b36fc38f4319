import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '../../components/form/DateField';
import { SwitchRow } from '../../components/form/SwitchRow';
import type { Form } from '../../components/form/useForm';
import { SPACING } from '../../constants/layout.constants';
import {
  countWeeksUntil,
  getLastWeekDate,
  MAX_WEEK_COUNT,
  MIN_WEEK_COUNT,
} from '../../domain/appearanceForm';
import { useFormatter } from '../../hooks/useFormatter';
import type { AppearanceFormValues } from '../../types/schedule.types';

interface RepeatFieldsProps {
  form: Form<AppearanceFormValues>;
}

export function RepeatFields({ form }: RepeatFieldsProps) {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormatter();
  const { date, isWeekly, weekCount } = form.values;
  const lastDate = getLastWeekDate(date, weekCount);

  function handleUntilChange(untilDate: string) {
    const count = countWeeksUntil(date, untilDate);
    form.setValues({ weekCount: clamp(count, MIN_WEEK_COUNT, MAX_WEEK_COUNT) });
  }

  return (
    <View style={styles.fields}>
      <SwitchRow
        {...form.bindField('isWeekly')}
        label={t('form.repeatWeekly')}
        description={t('form.repeatDescription', {
          weekday: formatDate(date, 'weekday'),
          date: formatDate(lastDate, 'dayMonth'),
        })}
      />
      {isWeekly && (
        <DateField
          label={t('form.repeatUntil')}
          value={lastDate}
          minimumDate={getLastWeekDate(date, MIN_WEEK_COUNT)}
          maximumDate={getLastWeekDate(date, MAX_WEEK_COUNT)}
          onChange={handleUntilChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
});
