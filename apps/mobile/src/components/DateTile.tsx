import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';

interface DateTileProps {
  /** A short month or weekday name, or the word for today. */
  caption: string;
  /** `YYYY-MM-DD`. */
  date: string;
}

export function DateTile({ caption, date }: DateTileProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors.inset }]}>
      <AppText variant="overline" color="error" style={styles.caption}>
        {caption}
      </AppText>
      <AppText variant="sheetTitle" isTabular>
        {Number(date.slice(-2))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: SIZES.field,
    minHeight: SIZES.field,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.button,
  },
  caption: { textTransform: 'uppercase' },
});
