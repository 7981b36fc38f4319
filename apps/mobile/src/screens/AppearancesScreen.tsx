import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUmbrellaBeach } from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { EditFooter } from '../components/EditFooter';
import { OwnedTruckLoader } from '../components/OwnedTruckLoader';
import { Screen } from '../components/Screen';
import { TruckHeading } from '../components/TruckHeading';
import { GUTTER, SPACING } from '../constants/layout.constants';
import { useIsOffline } from '../hooks/useIsOffline';
import type { RootStackScreenProps } from '../types/navigation.types';
import { CalendarList } from './Appearances/CalendarList';

export function AppearancesScreen({
  route,
  navigation,
}: RootStackScreenProps<'Appearances'>) {
  const { t } = useTranslation('schedule');
  const isOffline = useIsOffline();
  const { truckId } = route.params;

  return (
    <OwnedTruckLoader truckId={truckId}>
      {truck => (
        <Screen>
          <TruckHeading truck={truck} style={styles.heading}>
            <Button
              isCompact
              variant="secondary"
              icon={faUmbrellaBeach}
              label={t('titles.holiday')}
              isDisabled={isOffline}
              onPress={() => navigation.navigate('Holiday', { truckId })}
            />
          </TruckHeading>
          <CalendarList truckId={truckId} />
          <EditFooter
            icon={faPlus}
            label={t('add')}
            onPress={() => navigation.navigate('EditAppearance', { truckId })}
          />
        </Screen>
      )}
    </OwnedTruckLoader>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: GUTTER,
    paddingTop: GUTTER,
    paddingBottom: SPACING.sm,
  },
});
