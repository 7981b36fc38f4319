import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { InsetDivider } from '../components/Divider';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { KeyboardAvoidingScreen } from '../components/KeyboardAvoidingScreen';
import { SearchField } from '../components/SearchField';
import { SkeletonRows } from '../components/Skeleton';
import { GUTTER, SPACING } from '../constants/layout.constants';
import { useServices } from '../contexts/ServicesContext';
import { useBottomInset } from '../hooks/useBottomInset';
import type { Town } from '../services/settings.service';
import type { RootStackScreenProps } from '../types/navigation.types';
import { TownRow } from './TownSearch/TownRow';
import { useTownSearch } from './TownSearch/useTownSearch';

export function TownSearchScreen({
  navigation,
  route,
}: RootStackScreenProps<'TownSearch'>) {
  const { t } = useTranslation('discovery');
  const { location } = useServices();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const {
    data: towns,
    error,
    isPlaceholderData,
    refetch,
  } = useTownSearch(query);

  function handleSelect(town: Town) {
    if (route.params.purpose === 'homeTown') {
      location.selectHomeTown(town);
    } else {
      location.selectOtherTown(town);
    }
    navigation.goBack();
  }

  function renderResults() {
    if (query.trim() === '') {
      return (
        <EmptyState
          illustration="worldMap"
          title={t('townSearch.promptTitle')}
          message={t('townSearch.promptMessage')}
        />
      );
    }
    if (towns?.length) {
      return towns.map(town => (
        <Fragment key={town.placeId}>
          <TownRow town={town} onPress={() => handleSelect(town)} />
          <InsetDivider />
        </Fragment>
      ));
    }
    if (error) {
      return <ErrorState error={error} onRetry={() => void refetch()} />;
    }
    if (towns === undefined || isPlaceholderData) {
      return <SkeletonRows count={3} />;
    }
    return (
      <EmptyState
        illustration="magnifyingGlassTiltedLeft"
        title={t('townSearch.emptyTitle', { query: query.trim() })}
        message={t('townSearch.emptyMessage')}
      />
    );
  }

  return (
    <KeyboardAvoidingScreen>
      <SearchField
        value={query}
        onChange={setQuery}
        placeholder={t('townSearch.placeholder')}
        autoFocus
        style={styles.search}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        {renderResults()}
        <AppText variant="metadata" isCentered style={styles.credit}>
          {t('townSearch.credit')}
        </AppText>
      </ScrollView>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginVertical: SPACING.sm },
  content: { flexGrow: 1 },
  credit: { padding: GUTTER },
});
