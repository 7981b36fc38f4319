import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  CATEGORIES,
  CATEGORY_ARTWORK,
} from '../../constants/artwork.constants';
import { GUTTER, SPACING } from '../../constants/layout.constants';
import { countActiveFilters } from '../../domain/filters';
import { useFilters } from '../../hooks/useFilters';
import { Chip } from '../Chip';
import { DateChip } from './DateChip';

interface FilterBarProps {
  isFloating?: boolean;
}

/** Scrolls from edge to edge of a parent that has the gutter. */
export const FilterBar = memo(function FilterBar({
  isFloating,
}: FilterBarProps) {
  const { t } = useTranslation(['discovery', 'common']);
  const navigation = useNavigation();
  const { filters, updateFilters } = useFilters();
  const activeFilterCount = countActiveFilters(filters);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <DateChip isFloating={isFloating} />
      <Chip
        role="checkbox"
        label={t('filters.openNow')}
        isSelected={filters.isOpenNow}
        isFloating={isFloating}
        onPress={() => updateFilters({ isOpenNow: !filters.isOpenNow })}
      />
      <Chip
        label={
          activeFilterCount === 0
            ? t('filters.title')
            : t('filters.titleWithCount', { count: activeFilterCount })
        }
        icon={faSliders}
        isSelected={activeFilterCount > 0}
        isFloating={isFloating}
        onPress={() => navigation.navigate('Filters')}
      />
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          role="checkbox"
          label={t(`common:categories.${category}`)}
          illustration={CATEGORY_ARTWORK[category].illustration}
          isSelected={filters.categories.includes(category)}
          isFloating={isFloating}
          onPress={() =>
            updateFilters({ categories: xor(filters.categories, [category]) })
          }
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // The vertical padding keeps the scroll view from clipping the chips' shadows.
  bar: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -SPACING.sm },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs + 2,
    paddingBottom: SPACING.sm,
  },
});
