import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';

import { ICON_SIZES } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../types/theme.types';

export type { IconDefinition };

interface IconProps {
  /** Import it by path: the icon package's root adds 1.1 MB to the bundle. */
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
  /** A colour value from outside the theme's named colours. Overrides `color`. */
  fill?: string;
}

export const Icon = memo(function Icon({
  icon,
  size = ICON_SIZES.md,
  color = 'text',
  fill,
}: IconProps) {
  const { colors } = useTheme();

  return (
    <FontAwesomeIcon icon={icon} size={size} color={fill ?? colors[color]} />
  );
});
