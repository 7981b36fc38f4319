import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScrollScreen } from '../../components/Screen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

interface EmptyFeedProps {
  isFavouritesOnly: boolean;
  error: Error | null;
  onRetry: () => void;
  onShowAll: () => void;
}

export function EmptyFeed({
  isFavouritesOnly,
  error,
  onRetry,
  onShowAll,
}: EmptyFeedProps) {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const pullToRefresh = usePullToRefresh();
  const findAction = {
    label: t('empty.findTrucks'),
    onPress: () => navigation.navigate('Tabs', { screen: 'List' }),
  };

  const emptyState = isFavouritesOnly ? (
    <EmptyState
      illustration="redHeart"
      title={t('empty.favouritesTitle')}
      message={t('empty.favouritesMessage')}
      actions={[{ label: t('empty.showAll'), onPress: onShowAll }, findAction]}
    />
  ) : (
    <EmptyState
      illustration="newspaper"
      title={t('empty.title')}
      message={t('empty.message')}
      actions={[findAction]}
    />
  );

  return (
    <ScrollScreen
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...pullToRefresh} />}
    >
      {error ? <ErrorState error={error} onRetry={onRetry} /> : emptyState}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { padding: 0 } });
