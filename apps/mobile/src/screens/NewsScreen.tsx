import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { NewsList } from '../components/NewsList';
import { PostActionMenu } from '../components/PostActionMenu';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { SkeletonCards } from '../components/Skeleton';
import { TabHeader } from '../components/TabHeader';
import { useBottomInset } from '../hooks/useBottomInset';
import type { NewsFeedItem } from '../types/api.types';
import { EmptyFeed } from './News/EmptyFeed';
import { useNewsFeed } from './News/useNewsFeed';

export function NewsScreen() {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false);
  const [selectedPost, setSelectedPost] = useState<NewsFeedItem | null>(null);
  const { posts, isLoading, paging } = useNewsFeed(isFavouritesOnly);

  function renderFeed() {
    if (posts.length > 0) {
      return (
        <NewsList
          key={String(isFavouritesOnly)}
          posts={posts}
          paging={paging}
          bottomInset={bottomInset}
          onPressTruck={truckId =>
            navigation.navigate('TruckProfile', { truckId })
          }
          onPressActions={setSelectedPost}
        />
      );
    }
    if (isLoading) {
      return <SkeletonCards />;
    }
    return (
      <EmptyFeed
        isFavouritesOnly={isFavouritesOnly}
        error={paging.error}
        onRetry={paging.retry}
        onShowAll={() => setIsFavouritesOnly(false)}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.News')}
        subtitle={
          <AppText variant="metadata" numberOfLines={1}>
            {t('subtitle')}
          </AppText>
        }
      >
        <SegmentedControl
          label={t('scope.label')}
          options={[
            { value: false, label: t('scope.all') },
            { value: true, label: t('scope.favourites') },
          ]}
          value={isFavouritesOnly}
          onChange={setIsFavouritesOnly}
        />
      </TabHeader>
      {renderFeed()}
      {selectedPost && (
        <PostActionMenu
          post={selectedPost}
          onClose={() => setSelectedPost(null)}
        />
      )}
    </Screen>
  );
}
