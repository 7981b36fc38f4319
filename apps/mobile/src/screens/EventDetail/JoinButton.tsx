import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOwnedTrucks } from '../../hooks/useOwnedTrucks';
import { useTruckParticipations } from '../../hooks/useParticipations';
import { listLoadedItems } from '../../services/api/pagedQuery';
import type { OwnedTruck } from '../../types/api.types';

interface JoinButtonProps {
  eventId: string;
  style: StyleProp<ViewStyle>;
}

function SingleTruckButton({
  truckId,
  eventId,
  style,
}: JoinButtonProps & { truckId: string }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const participation = listLoadedItems(
    useTruckParticipations(truckId).data,
  ).find(({ event }) => event.id === eventId);

  return (
    <Button
      label={
        participation && participation.state !== 'declined'
          ? t(`detail.join.${participation.state}`)
          : t('detail.join.ask')
      }
      variant="secondary"
      isDisabled={isOffline}
      onPress={() => navigation.navigate('EventDays', { truckId, eventId })}
      style={style}
    />
  );
}

function TruckMenuButton({
  trucks,
  eventId,
  style,
}: JoinButtonProps & { trucks: readonly OwnedTruck[] }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Button
        label={t('detail.join.takePart')}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => setIsMenuOpen(true)}
        style={style}
      />
      {isMenuOpen && (
        <ActionMenu
          title={t('detail.join.chooseTruck')}
          actions={trucks.map(({ id, name }) => ({
            label: name,
            onPress: () =>
              navigation.navigate('EventDays', { truckId: id, eventId }),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

/** Renders nothing unless the user runs a published truck. */
export function JoinButton(props: JoinButtonProps) {
  const { data: ownedTrucks = [] } = useOwnedTrucks();
  const trucks = ownedTrucks.filter(truck => truck.status === 'published');
  const [firstTruck] = trucks;

  if (!firstTruck) {
    return null;
  }
  return trucks.length === 1 ? (
    <SingleTruckButton {...props} truckId={firstTruck.id} />
  ) : (
    <TruckMenuButton {...props} trucks={trucks} />
  );
}
