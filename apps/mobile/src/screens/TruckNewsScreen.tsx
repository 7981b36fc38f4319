import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { OfflineEditNotice } from '../components/OfflineEditNotice';
import { OwnedTruckLoader } from '../components/OwnedTruckLoader';
import { PinnedFooter } from '../components/PinnedFooter';
import { Screen } from '../components/Screen';
import { useIsOffline } from '../hooks/useIsOffline';
import type { RootStackScreenProps } from '../types/navigation.types';
import { OwnedPostList } from './TruckNews/OwnedPostList';

export function TruckNewsScreen({
  route,
  navigation,
}: RootStackScreenProps<'TruckNews'>) {
  const { truckId } = route.params;
  const { t } = useTranslation('news');
  const isOffline = useIsOffline();

  return (
    <OwnedTruckLoader truckId={truckId}>
      {truck => (
        <Screen>
          <Screen>
            <OwnedPostList truck={truck} />
          </Screen>
          <PinnedFooter>
            <OfflineEditNotice />
            <Button
              label={t('form.newTitle')}
              icon={faPlus}
              isDisabled={isOffline}
              onPress={() => navigation.navigate('PostNews', { truckId })}
            />
          </PinnedFooter>
        </Screen>
      )}
    </OwnedTruckLoader>
  );
}
