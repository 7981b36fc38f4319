import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { ICON_SIZES, RADII, SIZES } from '../constants/layout.constants';
import { SHADOWS } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../types/theme.types';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'filled' | 'tinted' | 'floating';

const VARIANT_COLORS: Record<
  IconButtonVariant,
  { content: ColorName; fill?: ColorName }
> = {
  plain: { content: 'secondaryText' },
  filled: { content: 'text', fill: 'inset' },
  tinted: { content: 'primary', fill: 'primaryTint' },
  floating: { content: 'text', fill: 'card' },
};

interface IconButtonProps {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is for buttons over a map or an image. */
  variant?: IconButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { content, fill } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        variant === 'floating' && styles.floating,
        style,
      ]}
    >
      <Icon icon={icon} size={ICON_SIZES.lg} color={color ?? content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  floating: { boxShadow: SHADOWS.floating },
});
