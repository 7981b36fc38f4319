import type { ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';

interface FieldBoxState {
  isInvalid: boolean;
  isFocused: boolean;
}

/** Returns the style of the bordered box that text and picker fields share. */
export function useFieldBoxStyle({
  isInvalid,
  isFocused,
}: FieldBoxState): ViewStyle {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: isInvalid ? colors.error : validBorderColor,
    backgroundColor: colors.card,
  };
}
