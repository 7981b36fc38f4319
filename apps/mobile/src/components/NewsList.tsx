import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../constants/layout.constants';
import type { Paging } from '../hooks/paging';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOffline } from '../hooks/useIsOffline';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { NewsFeedItem } from '../types/api.types';
import { NewsCard } from './NewsCard';
import { Notice } from './Notice';
import { ListCell } from './ListCell';
import { SkeletonCards } from './Skeleton';

function PagingFooter({ isLoadingMore, error, retry }: Paging) {
  const { t } = useTranslation(['news', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (isLoadingMore) {
    return <SkeletonCards count={1} />;
  }
  if (!error) {
    return null;
  }
  return (
    <View style={styles.item}>
      {isOffline ? (
        <Notice tone="neutral" message={t('olderPostsOffline')} />
      ) : (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t('common:actions.retry'), onPress: retry }}
        />
      )}
    </View>
  );
}

interface NewsListProps {
  posts: readonly NewsFeedItem[];
  paging: Paging;
  bottomInset?: number;
  onPressTruck?: (truckId: string) => void;
  onPressActions: (post: NewsFeedItem) => void;
}

export function NewsList({
  posts,
  paging,
  bottomInset = 0,
  onPressTruck,
  onPressActions,
}: NewsListProps) {
  const pullToRefresh = usePullToRefresh();

  return (
    <FlashList
      data={posts}
      keyExtractor={post => post.id}
      getItemType={post => (post.imageUrl ? 'image' : 'text')}
      CellRendererComponent={ListCell}
      renderItem={({ item: post }) => (
        <View style={styles.item}>
          <NewsCard
            post={post}
            onPressTruck={onPressTruck && (() => onPressTruck(post.truckId))}
            onPressActions={() => onPressActions(post)}
          />
        </View>
      )}
      ListFooterComponent={<PagingFooter {...paging} />}
      // By default a new first post would be inserted out of sight.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: SPACING.xl }}
      onEndReached={paging.loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.xl }}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
