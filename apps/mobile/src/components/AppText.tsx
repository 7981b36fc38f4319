import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  TYPOGRAPHY,
  type TextVariant,
} from '../constants/typography.constants';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../types/theme.types';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for the `metadata` variant and to `text` otherwise. */
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for times and prices. */
  isTabular?: boolean;
  isStruckThrough?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'metadata' ? 'secondaryText' : 'text',
  isCentered,
  isTabular,
  isStruckThrough,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();

  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  struckThrough: { textDecorationLine: 'line-through' },
});
