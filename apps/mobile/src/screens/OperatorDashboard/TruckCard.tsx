import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { TruckLogo } from '../../components/TruckLogo';
import { SIZES, SPACING } from '../../constants/layout.constants';
import type { OwnedTruck } from '../../types/api.types';
import { LiveStatusCard } from './LiveStatusCard';
import { PublicationPrompt } from './PublicationPrompt';

interface TruckCardProps {
  truck: OwnedTruck;
}

export function TruckCard({ truck }: TruckCardProps) {
  const { t } = useTranslation('trucks');
  const navigation = useNavigation();
  const isPublished = truck.status === 'published';
  const metadata = [
    t(`status.${truck.isRemovedByStaff ? 'removed' : truck.status}`),
    t('dashboard.followerCount', { count: truck.followerCount }),
  ].join(' · ');

  return (
    <Card>
      <Touchable
        aria-label={`${truck.name}, ${metadata}`}
        onPress={() =>
          navigation.navigate(isPublished ? 'TruckProfile' : 'EditTruck', {
            truckId: truck.id,
          })
        }
        style={styles.header}
      >
        <TruckLogo truck={truck} size={SIZES.field} />
        <View style={styles.names}>
          <AppText variant="section" numberOfLines={2}>
            {truck.name}
          </AppText>
          <AppText variant="metadata">{metadata}</AppText>
        </View>
      </Touchable>
      {!isPublished && <PublicationPrompt truck={truck} />}
      {!truck.isRemovedByStaff && <LiveStatusCard truckId={truck.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
});
