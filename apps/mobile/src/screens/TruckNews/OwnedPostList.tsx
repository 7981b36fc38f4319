import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ActionMenu';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { NewsList } from '../../components/NewsList';
import { ScrollScreen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useDeleteNewsPost, useOwnedNews } from '../../hooks/useOwnedNews';
import { useToast } from '../../hooks/useToast';
import type { NewsPost, Truck } from '../../types/api.types';

interface OwnedPostListProps {
  truck: Truck;
}

export function OwnedPostList({ truck }: OwnedPostListProps) {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const { posts, paging } = useOwnedNews(truck.id);
  const deletion = useDeleteNewsPost();
  const [selectedPost, setSelectedPost] = useState<NewsPost | null>(null);

  async function handleDelete(post: NewsPost) {
    const isConfirmed = await requestConfirmation({
      title: t('manage.deleteTitle'),
      message: t('manage.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(post.id, {
        onSuccess: () => showToast(t('manage.deleted')),
        onError: showErrorToast,
      });
    }
  }

  if (posts === undefined && !paging.error) {
    return <SkeletonCards count={2} />;
  }
  if (posts === undefined || posts.length === 0) {
    return (
      <ScrollScreen>
        {paging.error ? (
          <ErrorState error={paging.error} onRetry={paging.retry} />
        ) : (
          <EmptyState
            illustration="newspaper"
            title={t('manage.emptyTitle')}
            message={t('manage.emptyMessage')}
          />
        )}
      </ScrollScreen>
    );
  }
  return (
    <>
      <NewsList
        posts={posts.map(post => ({ ...post, truck }))}
        paging={paging}
        onPressActions={setSelectedPost}
      />
      {selectedPost && (
        <ActionMenu
          title={t('post.actions')}
          message={isOffline ? t('common:offline.editBlocked') : undefined}
          actions={[
            {
              label: t('common:actions.edit'),
              icon: faPen,
              isDisabled: isOffline,
              onPress: () =>
                navigation.navigate('PostNews', {
                  truckId: truck.id,
                  post: selectedPost,
                }),
            },
            {
              label: t('common:actions.delete'),
              icon: faTrash,
              isDestructive: true,
              isDisabled: isOffline,
              onPress: () => void handleDelete(selectedPost),
            },
          ]}
          onClose={() => setSelectedPost(null)}
        />
      )}
    </>
  );
}
