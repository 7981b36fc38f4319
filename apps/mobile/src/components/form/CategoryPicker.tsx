import { chunk, xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  CATEGORIES,
  CATEGORY_ARTWORK,
} from '../../constants/artwork.constants';
import { RADII, SPACING } from '../../constants/layout.constants';
import { useTheme } from '../../contexts/ThemeContext';
import type { Category } from '../../types/api.types';
import { AppText } from '../AppText';
import { Illustration } from '../Illustration';
import { Touchable } from '../Touchable';

/** Window width, at a font scale of 1, that one column needs for its longest label. */
const MIN_COLUMN_WIDTH = 88;
const MAX_COLUMN_COUNT = 4;

interface CategoryPickerProps {
  /** In the order of selection. */
  value: readonly Category[];
  onChange: (value: Category[]) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(
    1,
    Math.min(fittingColumnCount, MAX_COLUMN_COUNT),
  );

  function renderTile(category: Category) {
    const isSelected = value.includes(category);
    const label = t(`categories.${category}`);
    const tileColors = isSelected
      ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
      : { backgroundColor: colors.surface, borderColor: colors.surface };

    return (
      <Touchable
        key={category}
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(xor(value, [category]))}
        style={[styles.tile, tileColors]}
      >
        <Illustration
          name={CATEGORY_ARTWORK[category].illustration}
          size={32}
        />
        <AppText
          variant="badge"
          color={isSelected ? 'primary' : 'text'}
          isCentered
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {chunk(CATEGORIES, columnCount).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADII.logo,
  },
});
