import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/Skeleton';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../hooks/useSession';

interface FavouritesPlaceholderProps {
  /** Whether there are followed trucks that have not loaded. */
  isIncomplete: boolean;
}

export function FavouritesPlaceholder({
  isIncomplete,
}: FavouritesPlaceholderProps) {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  const { followedTrucks } = useServices();
  const { error } = useStore(followedTrucks.failureStore);
  const { isSignedIn } = useSession();

  if (isIncomplete) {
    return error ? (
      <ErrorState
        error={error}
        onRetry={() => void followedTrucks.syncSchedules()}
      />
    ) : (
      <SkeletonRows />
    );
  }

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
