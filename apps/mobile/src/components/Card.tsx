import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../constants/layout.constants';
import { SHADOWS } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';

interface CardProps {
  children: ReactNode;
  /** False lets a cover or rows reach the card's edges. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded = true, style }: CardProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.divider },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
