import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '../../components/form/TimeField';
import { SPACING } from '../../constants/layout.constants';
import type { DailyHours } from '../../domain/eventHours';
import { closesNextDay } from '../../domain/events';

interface DailyHoursFieldsProps {
  value: DailyHours;
  error?: string;
  onChange: (value: DailyHours) => void;
}

export function DailyHoursFields({
  value,
  error,
  onChange,
}: DailyHoursFieldsProps) {
  const { t } = useTranslation('events');

  return (
    <View style={styles.row}>
      <TimeField
        label={t('form.opensAt')}
        value={value.opensAt}
        onChange={opensAt => onChange({ ...value, opensAt })}
        style={styles.field}
      />
      <TimeField
        label={t('form.closesAt')}
        value={value.closesAt}
        hint={closesNextDay(value) ? t('form.closesNextDay') : undefined}
        error={error}
        onChange={closesAt => onChange({ ...value, closesAt })}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
