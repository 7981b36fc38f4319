import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { NewsCard } from '../../components/NewsCard';
import { PostActionMenu } from '../../components/PostActionMenu';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/layout.constants';
import type { NewsFeedItem, NewsPost, Truck } from '../../types/api.types';

interface NewsSectionProps {
  truck: Truck;
  posts: readonly NewsPost[];
}

export function NewsSection({ truck, posts }: NewsSectionProps) {
  const { t } = useTranslation('profile');
  const [selectedPost, setSelectedPost] = useState<NewsFeedItem | null>(null);

  return (
    <View style={styles.section}>
      <SectionHeader title={t('sections.news')} />
      {posts.length === 0 && (
        <AppText color="secondaryText">{t('noNews')}</AppText>
      )}
      {posts.map(post => (
        <NewsCard
          key={post.id}
          post={{ ...post, truck }}
          onPressActions={() => setSelectedPost({ ...post, truck })}
        />
      ))}
      {selectedPost && (
        <PostActionMenu
          post={selectedPost}
          onClose={() => setSelectedPost(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.lg },
});
