import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyResults } from '../components/discovery/EmptyResults';
import { FilterBar } from '../components/discovery/FilterBar';
import { IncompleteResultsNotice } from '../components/discovery/IncompleteResultsNotice';
import { ListingRow } from '../components/discovery/ListingRow';
import { QueryField } from '../components/discovery/QueryField';
import { useDayTitle } from '../components/discovery/useDayTitle';
import { InsetDivider } from '../components/Divider';
import { ListCell } from '../components/ListCell';
import { LocationButton } from '../components/LocationButton';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { TabHeader } from '../components/TabHeader';
import { TruckRow } from '../components/TruckRow';
import { GUTTER, SPACING } from '../constants/layout.constants';
import { listDistinctTrucks } from '../domain/listings';
import { useBottomInset } from '../hooks/useBottomInset';
import { useDiscoveryResults } from '../hooks/useDiscoveryResults';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useSearchLocation } from '../hooks/useSearchLocation';
import type { SearchLocation } from '../services/location.service';
import { ResultSummary } from './List/ResultSummary';
import { useListItems, type ListItem } from './List/useListItems';

export function ListScreen() {
  const searchLocation = useSearchLocation();
  return searchLocation && <ResultList searchLocation={searchLocation} />;
}

interface ResultListProps {
  searchLocation: SearchLocation;
}

function ResultList({ searchLocation }: ResultListProps) {
  const { t } = useTranslation('discovery');
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh();
  const results = useDiscoveryResults(searchLocation);
  const { listings, filters, statusClock, circle, date, today } = results;
  const { items, loadMore } = useListItems(results);
  const title = useDayTitle(date, today);
  const townName =
    searchLocation.kind === 'position' ? null : searchLocation.name;

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, townName]);

  function renderItem({ item }: { item: ListItem }) {
    switch (item.kind) {
      case 'listing':
        return (
          <>
            <ListingRow
              listing={item.listing}
              statusClock={statusClock}
              filters={filters}
            />
            <InsetDivider />
          </>
        );
      case 'directoryHeader':
        return (
          <SectionHeader
            title={t('list.otherMatches', { query: filters.query.trim() })}
            style={styles.directoryHeader}
          />
        );
      case 'truck':
        return (
          <>
            <TruckRow truck={item.truck} />
            <InsetDivider />
          </>
        );
    }
  }

  return (
    <Screen>
      <TabHeader
        title={title}
        subtitle={<LocationButton radiusKm={circle.radiusKm} />}
      >
        <QueryField />
        <FilterBar />
      </TabHeader>
      <FlashList
        {...pullToRefresh}
        ref={listRef}
        data={items}
        CellRendererComponent={ListCell}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        ListHeaderComponent={
          <>
            <IncompleteResultsNotice results={results} />
            <ResultSummary truckCount={listDistinctTrucks(listings).length} />
            {listings.length === 0 && (
              <EmptyResults results={results} isCompact={items.length > 0} />
            )}
          </>
        }
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  directoryHeader: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
  },
});
