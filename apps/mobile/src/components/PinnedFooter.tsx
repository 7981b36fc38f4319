import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';

interface PinnedFooterProps {
  children: ReactNode;
}

/** Holds a screen's main button below its scrolling content. */
export function PinnedFooter({ children }: PinnedFooterProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.footer,
        {
          paddingBottom: insets.bottom + SPACING.md,
          backgroundColor: colors.background,
          borderColor: colors.divider,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
