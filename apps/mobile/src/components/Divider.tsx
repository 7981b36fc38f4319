import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';

export function Divider() {
  const { colors } = useTheme();

  return <View style={[styles.line, { backgroundColor: colors.divider }]} />;
}

/** Separates rows that bring their own horizontal gutter. */
export function InsetDivider() {
  return (
    <View style={styles.inset}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 1 },
  inset: { marginHorizontal: GUTTER },
});
