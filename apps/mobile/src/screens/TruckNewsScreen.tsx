import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { EditFooter } from '../components/EditFooter';
import { OwnedTruckLoader } from '../components/OwnedTruckLoader';
import { Screen } from '../components/Screen';
import type { RootStackScreenProps } from '../types/navigation.types';
import { OwnedPostList } from './TruckNews/OwnedPostList';

export function TruckNewsScreen({
  route,
  navigation,
}: RootStackScreenProps<'TruckNews'>) {
  const { truckId } = route.params;
  const { t } = useTranslation('news');

  return (
    <OwnedTruckLoader truckId={truckId}>
      {truck => (
        <Screen>
          <Screen>
            <OwnedPostList truck={truck} />
          </Screen>
          <EditFooter
            label={t('form.newTitle')}
            icon={faPlus}
            onPress={() => navigation.navigate('PostNews', { truckId })}
          />
        </Screen>
      )}
    </OwnedTruckLoader>
  );
}
