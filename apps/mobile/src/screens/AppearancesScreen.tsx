import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUmbrellaBeach } from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { OfflineBanner } from '../components/OfflineBanner';
import { OfflineEditNotice } from '../components/OfflineEditNotice';
import { OwnedTruckLoader } from '../components/OwnedTruckLoader';
import { PinnedFooter } from '../components/PinnedFooter';
import { Screen } from '../components/Screen';
import { TruckLogo } from '../components/TruckLogo';
import { GUTTER, SIZES, SPACING } from '../constants/layout.constants';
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
          <OfflineBanner style={styles.banner} />
          <View style={styles.header}>
            <TruckLogo truck={truck} size={SIZES.chip} />
            <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
              {truck.name}
            </AppText>
            <Button
              isCompact
              variant="secondary"
              icon={faUmbrellaBeach}
              label={t('titles.holiday')}
              isDisabled={isOffline}
              onPress={() => navigation.navigate('Holiday', { truckId })}
            />
          </View>
          <CalendarList truckId={truckId} />
          <PinnedFooter>
            <OfflineEditNotice />
            <Button
              icon={faPlus}
              label={t('add')}
              isDisabled={isOffline}
              onPress={() => navigation.navigate('EditAppearance', { truckId })}
            />
          </PinnedFooter>
        </Screen>
      )}
    </OwnedTruckLoader>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
});
