import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout.constants';
import { toPaging } from '../../hooks/paging';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { FoodEvent } from '../../types/api.types';
import { ErrorState } from '../ErrorState';
import { ListCell } from '../ListCell';
import { ScrollScreen } from '../Screen';
import { SkeletonCards } from '../Skeleton';

interface EventListProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** The source of `items`, unless they come from the cache. */
  query?: UseInfiniteQueryResult;
}

/** A list of cards with paging, pull to refresh, and its loading, error and empty states. */
export function EventList<Item extends { event: FoodEvent }>({
  items,
  renderCard,
  emptyState,
  query,
}: EventListProps<Item>) {
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh();
  const isEmpty = items.length === 0;
  const paging = query && toPaging(query);

  function renderFooter() {
    if (query?.isPending || query?.isFetchingNextPage) {
      return <SkeletonCards count={isEmpty ? 3 : 1} />;
    }
    // A failed refresh leaves the loaded cards as they are.
    if (paging && (query.isLoadingError || query.isFetchNextPageError)) {
      return (
        <ErrorState
          error={paging.error}
          onRetry={paging.retry}
          isCompact={!isEmpty}
        />
      );
    }
    return isEmpty ? emptyState : null;
  }

  if (isEmpty) {
    return (
      <ScrollScreen
        contentContainerStyle={styles.placeholder}
        refreshControl={<RefreshControl {...pullToRefresh} />}
      >
        {renderFooter()}
      </ScrollScreen>
    );
  }

  return (
    <FlashList
      {...pullToRefresh}
      data={items}
      keyExtractor={item => item.event.id}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderCard(item)}</View>
      )}
      ListFooterComponent={renderFooter()}
      onEndReached={paging?.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  placeholder: { padding: 0 },
});
