import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InsetDivider } from '../components/Divider';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListCell } from '../components/ListCell';
import { Notice } from '../components/Notice';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SkeletonRows } from '../components/Skeleton';
import { TruckRow } from '../components/TruckRow';
import { GUTTER, SPACING } from '../constants/layout.constants';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useTruckDirectory } from '../hooks/useTruckDirectory';

export function TruckDirectoryScreen() {
  const { t } = useTranslation(['discovery', 'common']);
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const { trucks, isFromCache, isLoading, error, loadMore, retry } =
    useTruckDirectory(query);
  const hasTrucks = trucks.length > 0;

  function renderFooter() {
    if (isLoading) {
      return <SkeletonRows count={hasTrucks ? 1 : 6} />;
    }
    if (error && !(hasTrucks && isFromCache)) {
      return <ErrorState error={error} onRetry={retry} isCompact={hasTrucks} />;
    }
    if (hasTrucks) {
      return null;
    }
    return query.trim() === '' ? (
      <EmptyState
        illustration="deliveryTruck"
        title={t('directory.emptyTitle')}
        actions={[{ label: t('common:actions.retry'), onPress: retry }]}
      />
    ) : (
      <EmptyState
        illustration="magnifyingGlassTiltedLeft"
        title={t('directory.noMatches', { query: query.trim() })}
        actions={[
          { label: t('directory.showAll'), onPress: () => setQuery('') },
        ]}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.header}>
        <OfflineBanner />
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder={t('directory.placeholder')}
        />
        {error && hasTrucks && isFromCache && (
          <Notice
            tone="neutral"
            message={t('directory.savedOnly')}
            action={{ label: t('common:actions.retry'), onPress: retry }}
          />
        )}
      </View>
      <FlashList
        {...pullToRefresh}
        data={trucks}
        keyExtractor={truck => truck.id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <TruckRow truck={item} />}
        ItemSeparatorComponent={InsetDivider}
        ListFooterComponent={renderFooter()}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
});
