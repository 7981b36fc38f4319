import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/form/FieldError';
import { TimeField } from '../../components/form/TimeField';
import { SPACING } from '../../constants/layout.constants';
import { useServices } from '../../contexts/ServicesContext';

interface QuietHoursFieldsProps {
  quietFrom: string;
  quietTo: string;
}

export function QuietHoursFields({
  quietFrom,
  quietTo,
}: QuietHoursFieldsProps) {
  const { t } = useTranslation('alerts');
  const { updateSettings } = useServices().settings;

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        <TimeField
          label={t('quietFrom')}
          value={quietFrom}
          onChange={time => updateSettings({ quietFrom: time })}
          style={styles.field}
        />
        <TimeField
          label={t('quietTo')}
          value={quietTo}
          onChange={time => updateSettings({ quietTo: time })}
          style={styles.field}
        />
      </View>
      {quietFrom === quietTo && <FieldError message={t('quietHoursEmpty')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.md },
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
