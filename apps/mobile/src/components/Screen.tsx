import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';

import { GUTTER, SPACING } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';

interface ScreenProps {
  children: ReactNode;
}

export function Screen({ children }: ScreenProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {children}
    </View>
  );
}

/** A scrolling screen with the gutter, a gap between its children and the bottom inset. */
export function ScrollScreen({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) {
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + SPACING.xl },
          contentContainerStyle,
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: GUTTER },
});
