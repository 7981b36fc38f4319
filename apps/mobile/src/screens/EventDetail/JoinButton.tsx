import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOwnedTrucks } from '../../hooks/useOwnedTrucks';
import type { LineupEntry } from '../../types/event.types';

interface JoinButtonProps {
  eventId: string;
  lineup: readonly LineupEntry[];
  style: StyleProp<ViewStyle>;
}

/** Renders nothing unless the user runs a published truck. */
export function JoinButton({ eventId, lineup, style }: JoinButtonProps) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { data: ownedTrucks = [] } = useOwnedTrucks();
  const trucks = ownedTrucks.filter(truck => truck.status === 'published');
  const lineupIds = new Set(lineup.map(entry => entry.truck.id));
  const [firstTruck] = trucks;

  function openEventDays(truckId: string) {
    navigation.navigate('EventDays', { truckId, eventId });
  }

  if (!firstTruck) {
    return null;
  }
  return (
    <>
      <Button
        label={t(
          trucks.every(truck => lineupIds.has(truck.id))
            ? 'detail.yourDays'
            : 'detail.askToJoin',
        )}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() =>
          trucks.length > 1 ? setIsMenuOpen(true) : openEventDays(firstTruck.id)
        }
        style={style}
      />
      {isMenuOpen && (
        <ActionMenu
          title={t('detail.chooseTruck')}
          actions={trucks.map(truck => ({
            label: truck.name,
            description: lineupIds.has(truck.id)
              ? t('states.accepted')
              : undefined,
            onPress: () => openEventDays(truck.id),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
