import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { SPACING } from '../../constants/layout.constants';

interface LabelledDividerProps {
  label: string;
}

export function LabelledDivider({ label }: LabelledDividerProps) {
  const line = (
    <View style={styles.line}>
      <Divider />
    </View>
  );

  return (
    <View style={styles.row}>
      {line}
      <AppText variant="metadata">{label}</AppText>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  line: { flex: 1 },
});
