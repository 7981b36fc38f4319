import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/Skeleton';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';

function NoFavourites() {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const browseAction = {
    label: t('browseNearby'),
    onPress: () => navigation.navigate('Tabs', { screen: 'List' }),
  };
  const signInAction = {
    label: t('signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };

  return (
    <EmptyState
      illustration="redHeart"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      actions={isSignedIn ? [browseAction] : [browseAction, signInAction]}
    />
  );
}

interface FavouritesPlaceholderProps {
  /** The number of followed trucks that have not loaded. */
  missingCount: number;
}

/** Replaces a list without rows. */
export function FavouritesPlaceholder({
  missingCount,
}: FavouritesPlaceholderProps) {
  const { t } = useTranslation(['favourites', 'common']);
  const { favourites, followedTrucks, refreshData } = useServices();
  const { isAwaitingAccountList } = useStore(favourites.store);
  const listError = useStore(favourites.failureStore).error;
  const schedulesError = useStore(followedTrucks.failureStore).error;
  const isOffline = useIsOffline();
  const error = listError ?? schedulesError;

  function handleRetry() {
    void refreshData();
  }

  if (!isAwaitingAccountList && missingCount === 0) {
    return <NoFavourites />;
  }
  if (isOffline) {
    return (
      <EmptyState
        illustration="satelliteAntenna"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
        actions={[{ label: t('common:actions.retry'), onPress: handleRetry }]}
      />
    );
  }
  return error ? (
    <ErrorState error={error} onRetry={handleRetry} />
  ) : (
    <SkeletonRows />
  );
}
