import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MetadataLine } from '../../components/MetadataLine';
import { GUTTER, SPACING } from '../../constants/layout.constants';
import { calculateDistanceKm } from '../../domain/distance';
import { getLocationName } from '../../domain/locationName';
import type { Pin } from '../../domain/pins';
import type { DiscoveryResults } from '../../hooks/useDiscoveryResults';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useNavigateToDestination } from '../../hooks/useNavigateToDestination';
import { ListingSheet } from './ListingSheet';

function useAndroidBackButton(onPress: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onPress]),
  );
}

interface PinSheetProps {
  pin: Pin;
  results: DiscoveryResults;
  height: number;
  onClose: () => void;
}

/** The trucks at the selected pin. */
export function PinSheet({ pin, results, height, onClose }: PinSheetProps) {
  const { t } = useTranslation(['discovery', 'common']);
  const navigation = useNavigation();
  const navigateToDestination = useNavigateToDestination();
  const formatDistanceLabel = useDistanceLabel();
  const heights = useMemo(() => [height], [height]);
  useAndroidBackButton(onClose);

  function describePin() {
    if (pin.kind === 'event') {
      return {
        title: pin.event.name,
        destination: pin.event,
        destinationLabel: pin.event.name,
      };
    }
    const { appearance, truck } = pin.listings[0];
    const location = getLocationName(appearance);
    return pin.truckCount === 1
      ? {
          title: location,
          destination: appearance,
          destinationLabel: truck.name,
        }
      : {
          title: t('map.trucksAt', { count: pin.truckCount, location }),
          destination: appearance,
          destinationLabel: location,
        };
  }
  const { title, destination, destinationLabel } = describePin();
  const note =
    pin.listings.length === 1 ? pin.listings[0]?.appearance.note : null;
  const distanceLabel = formatDistanceLabel(
    calculateDistanceKm(results.circle, destination),
    'long',
  );

  const header = (
    <>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText role="heading" variant="sheetTitle" numberOfLines={2}>
            {title}
          </AppText>
          <MetadataLine
            parts={compact([destination.address, distanceLabel, note])}
            numberOfLines={2}
          />
        </View>
        <IconButton
          icon={faXmark}
          label={t('common:actions.close')}
          variant="filled"
          color="secondaryText"
          onPress={onClose}
        />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('common:actions.navigate')}
          icon={faDiamondTurnRight}
          onPress={() =>
            void navigateToDestination(destination, destinationLabel)
          }
          style={styles.action}
        />
        {pin.kind === 'event' && (
          <Button
            label={t('map.eventDetails')}
            variant="secondary"
            onPress={() =>
              navigation.navigate('EventDetail', { eventId: pin.event.id })
            }
            style={styles.action}
          />
        )}
      </View>
    </>
  );

  return (
    <ListingSheet
      heights={heights}
      header={header}
      listings={pin.listings}
      results={results}
      isLocationKnown
      emptyContent={
        <AppText color="secondaryText" isCentered style={styles.empty}>
          {t('map.noEventTrucks')}
        </AppText>
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
  empty: { padding: GUTTER },
});
