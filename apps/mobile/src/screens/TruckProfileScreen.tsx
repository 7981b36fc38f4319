import { useTranslation } from 'react-i18next';

import { CoverScreenPlaceholder } from '../components/CoverScreenPlaceholder';
import type { RootStackScreenProps } from '../types/navigation.types';
import { ProfileContent } from './TruckProfile/ProfileContent';
import { useTruckProfile } from './TruckProfile/useTruckProfile';

export function TruckProfileScreen({
  route,
}: RootStackScreenProps<'TruckProfile'>) {
  const { t } = useTranslation('trucks');
  const { profile, isComplete, error, retry } = useTruckProfile(
    route.params.truckId,
  );

  if (!profile) {
    return (
      <CoverScreenPlaceholder
        error={error}
        notFoundTitle={t('notFound.title')}
        notFoundMessage={t('notFound.message')}
        onRetry={retry}
      />
    );
  }
  return (
    <ProfileContent
      key={profile.truck.id}
      profile={profile}
      isComplete={isComplete}
      hasRefreshFailed={error !== null}
      onRetry={retry}
    />
  );
}
