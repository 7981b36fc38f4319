import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { CategoryPicker } from '../components/form/CategoryPicker';
import { MultiChipPicker } from '../components/form/ChipPicker';
import { SwitchRow } from '../components/form/SwitchRow';
import { IconButton } from '../components/IconButton';
import { PinnedFooter } from '../components/PinnedFooter';
import { RadiusSlider } from '../components/RadiusSlider';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { DIETARY_TAGS } from '../constants/dietaryTags.constants';
import { GUTTER, SPACING } from '../constants/layout.constants';
import { DEFAULT_FILTERS, mergeFilters } from '../domain/filters';
import { useFilters } from '../hooks/useFilters';
import { useSearchLocation } from '../hooks/useSearchLocation';
import { useSettings } from '../hooks/useSettings';
import type { Filters } from '../types/listing.types';
import type { RootStackScreenProps } from '../types/navigation.types';
import { ApplyButton } from './Filters/ApplyButton';

export function FiltersScreen({ navigation }: RootStackScreenProps<'Filters'>) {
  const { t } = useTranslation(['discovery', 'common']);
  const { filters, updateFilters } = useFilters();
  const searchLocation = useSearchLocation();
  const defaultRadiusKm = useSettings().radiusKm;
  const [draft, setDraft] = useState(filters);

  useLayoutEffect(() => {
    const resetDraft = () =>
      setDraft({
        ...DEFAULT_FILTERS,
        query: filters.query,
        date: filters.date,
      });
    navigation.setOptions({
      headerLeft: () => (
        <Button
          label={t('filters.reset')}
          variant="plain"
          isCompact
          onPress={resetDraft}
        />
      ),
      headerRight: () => (
        <IconButton
          icon={faXmark}
          label={t('common:actions.close')}
          onPress={navigation.goBack}
        />
      ),
    });
  }, [navigation, filters, t]);

  function updateDraft(changes: Partial<Filters>) {
    setDraft(current => mergeFilters(current, changes));
  }

  function handleApply() {
    updateFilters(draft);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.section}>
          <SectionHeader title={t('filters.food')} />
          <CategoryPicker
            value={draft.categories}
            onChange={categories => updateDraft({ categories })}
          />
        </View>
        <View>
          <SectionHeader title={t('filters.diet')} />
          <MultiChipPicker
            options={DIETARY_TAGS.map(tag => ({
              value: tag,
              label: t(`common:dietaryTags.${tag}`),
            }))}
            value={draft.dietaryTags}
            onChange={dietaryTags => updateDraft({ dietaryTags })}
          />
        </View>
        <View>
          <SectionHeader title={t('filters.showOnly')} />
          <SwitchRow
            label={t('filters.openNow')}
            value={draft.isOpenNow}
            onChange={isOpenNow => updateDraft({ isOpenNow })}
          />
          <Divider />
          <SwitchRow
            label={t('filters.favourites')}
            value={draft.isFavouritesOnly}
            onChange={isFavouritesOnly => updateDraft({ isFavouritesOnly })}
          />
          <Divider />
          <SwitchRow
            label={t('filters.atEvents')}
            value={draft.isEventsOnly}
            onChange={isEventsOnly => updateDraft({ isEventsOnly })}
          />
          <Divider />
          <RadiusSlider
            radiusKm={draft.radiusKm ?? defaultRadiusKm}
            onChange={radiusKm =>
              updateDraft({
                radiusKm: radiusKm === defaultRadiusKm ? null : radiusKm,
              })
            }
          />
        </View>
      </ScrollView>
      <PinnedFooter>
        {searchLocation && (
          <ApplyButton
            center={searchLocation}
            filters={draft}
            onPress={handleApply}
          />
        )}
      </PinnedFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
  },
  section: { gap: SPACING.sm },
});
