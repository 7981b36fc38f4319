import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '../constants/illustrations.constants';
import {
  ICON_SIZES,
  RADII,
  SIZES,
  SPACING,
} from '../constants/layout.constants';
import { SHADOWS } from '../constants/theme.constants';
import { COMPACT_MAX_FONT_SCALE } from '../constants/typography.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Illustration } from './Illustration';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconDefinition;
  illustration?: IllustrationName;
  trailingIcon?: IconDefinition;
  isSelected?: boolean;
  /** For chips over a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  illustration,
  trailingIcon,
  isSelected = false,
  isFloating,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'primary' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.divider };

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors, isFloating && styles.floating]}>
        {icon && <Icon icon={icon} size={ICON_SIZES.sm} color={contentColor} />}
        {illustration && (
          <Illustration name={illustration} size={ICON_SIZES.lg} />
        )}
        <AppText
          variant="label"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={
            isFloating ? COMPACT_MAX_FONT_SCALE : undefined
          }
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={ICON_SIZES.xs} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  floating: { boxShadow: SHADOWS.floating },
  label: { flexShrink: 1 },
});
