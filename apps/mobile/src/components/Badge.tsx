import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ICON_SIZES, RADII, SPACING } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../types/theme.types';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconDefinition;
  style?: StyleProp<ViewStyle>;
}

/** A status when it has an icon; a tag or a count without one. */
export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { text, fill } = useTheme().tones[tone];

  // The outer row keeps the pill at its own width inside a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon && <Icon icon={icon} size={ICON_SIZES.xs} fill={text} />}
        <AppText variant="badge" style={[styles.label, { color: text }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
});
