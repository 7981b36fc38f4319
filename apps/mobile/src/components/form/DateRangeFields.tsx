import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout.constants';
import { DateField } from './DateField';

interface DateRangeFieldsProps {
  startField: ComponentProps<typeof DateField>;
  endField: ComponentProps<typeof DateField>;
}

export function DateRangeFields({
  startField,
  endField,
}: DateRangeFieldsProps) {
  // Two fields with icons do not fit a narrow phone.
  const layoutProps = { isCompact: true, icon: undefined, style: styles.field };

  return (
    <View style={styles.row}>
      <DateField {...startField} {...layoutProps} />
      <DateField {...endField} {...layoutProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
