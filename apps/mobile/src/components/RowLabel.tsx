import { StyleSheet, View } from 'react-native';

import { ACCENT_COLORS, ON_ACCENT_COLOR } from '../constants/theme.constants';
import { SPACING } from '../constants/layout.constants';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconDefinition;
  /** Fill behind `icon`. */
  accent?: keyof typeof ACCENT_COLORS;
  isDestructive?: boolean;
}

/** The leading part of a GroupedRow or a SwitchRow. */
export function RowLabel({
  label,
  description,
  icon,
  accent = 'blue',
  isDestructive,
}: RowLabelProps) {
  return (
    <View style={styles.container}>
      {icon && (
        <View
          style={[styles.iconTile, { backgroundColor: ACCENT_COLORS[accent] }]}
        >
          <Icon icon={icon} fill={ON_ACCENT_COLOR} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="control" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="metadata">{description}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  iconTile: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.sm,
  },
  texts: { flex: 1 },
});
