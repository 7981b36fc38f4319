import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { compact, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useLocationMarkerContent } from '../../components/useLocationMarkerContent';
import { RADII, SPACING } from '../../constants/layout.constants';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getEventArtwork } from '../../domain/artwork';
import { calculateDistanceKm } from '../../domain/distance';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useSearchLocation } from '../../hooks/useSearchLocation';
import type { FoodEvent } from '../../types/api.types';
import type { MapMarker } from '../../types/map.types';

const MAP_HEIGHT = 150;
const MAP_ZOOM = 15;

interface AboutSectionProps {
  event: FoodEvent;
}

export function AboutSection({ event }: AboutSectionProps) {
  const { t } = useTranslation('events');
  const { MapView } = useDependencies();
  const { colorScheme } = useTheme();
  const markerContent = useLocationMarkerContent({
    ...getEventArtwork(event.id),
    illustration: 'circusTent',
  });
  const searchLocation = useSearchLocation();
  const formatDistance = useDistanceLabel();
  const position = pick(event, ['lat', 'lng']);
  const locationParts = compact([
    event.address,
    searchLocation &&
      formatDistance(calculateDistanceKm(searchLocation, position), 'long'),
  ]);

  const marker: MapMarker = {
    id: event.id,
    ...markerContent,
    position,
    accessibilityLabel: event.address,
  };

  return (
    <View style={styles.section}>
      {event.description !== '' && (
        <AppText selectable>{event.description}</AppText>
      )}
      <View style={styles.map}>
        <MapView
          // A map reads `initialCamera` once, and the event can move while it is shown.
          key={`${position.lat},${position.lng}`}
          initialCamera={{ center: position, zoom: MAP_ZOOM }}
          markers={[marker]}
          colorScheme={colorScheme}
          isInteractive={false}
          accessibilityLabel={t('detail.mapLabel', { address: event.address })}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.address}>
        <Icon icon={faLocationDot} color="secondaryText" />
        <AppText selectable variant="metadata" style={styles.addressText}>
          {locationParts.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.lg },
  map: { height: MAP_HEIGHT, overflow: 'hidden', borderRadius: RADII.button },
  address: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  addressText: { flex: 1 },
});
