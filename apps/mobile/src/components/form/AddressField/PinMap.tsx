import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Artwork } from '../../../constants/artwork.constants';
import { RADII, SPACING } from '../../../constants/layout.constants';
import { SHADOWS } from '../../../constants/theme.constants';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { useSearchLocation } from '../../../hooks/useSearchLocation';
import type { Coordinates } from '../../../types/geo.types';
import type { MapCamera, MapHandle, MapMarker } from '../../../types/map.types';
import { AppText } from '../../AppText';
import { Chip } from '../../Chip';
import { useLocationMarkerContent } from '../../useLocationMarkerContent';

const MAP_HEIGHT = 190;
const STREET_ZOOM = 16;
const TOWN_ZOOM = 13;
const EUROPE_CAMERA: MapCamera = { center: { lat: 50, lng: 10 }, zoom: 3 };

interface PinMapProps {
  position: Coordinates | null;
  /** Shown while there is no pin. */
  townCenter: Coordinates | null;
  /** Shown at first when there is neither a pin nor a town. */
  fallbackCenter: Coordinates | undefined;
  artwork: Artwork;
  onPinPlaced: (position: Coordinates) => void;
}

function createCamera({ lat, lng }: Coordinates, zoom: number): MapCamera {
  return { center: { lat, lng }, zoom };
}

export function PinMap({
  position,
  townCenter,
  fallbackCenter,
  artwork,
  onPinPlaced,
}: PinMapProps) {
  const { t } = useTranslation('schedule');
  const { MapView } = useDependencies();
  const { colors, colorScheme } = useTheme();
  const isAnimated = !useReducedMotion();
  const markerContent = useLocationMarkerContent(artwork);
  const searchLocation = useSearchLocation();
  const areaCenter = fallbackCenter ?? searchLocation;
  const areaCamera = areaCenter
    ? createCamera(areaCenter, TOWN_ZOOM)
    : EUROPE_CAMERA;
  const initialCamera = position
    ? createCamera(position, STREET_ZOOM)
    : areaCamera;
  const mapRef = useRef<MapHandle>(null);
  const visibleCenterRef = useRef(initialCamera.center);
  const [placedPin, setPlacedPin] = useState<Coordinates>();

  // The camera stays where it is for a pin that was placed on this map.
  const cameraTarget = isEqual(position, placedPin)
    ? null
    : (position ?? townCenter);
  const { lat, lng } = cameraTarget ?? {};
  const zoom = position ? STREET_ZOOM : TOWN_ZOOM;
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      mapRef.current?.moveCamera(
        { center: { lat, lng }, zoom },
        { isAnimated },
      );
    }
  }, [lat, lng, zoom, isAnimated]);

  function handlePinPlaced(pin: Coordinates) {
    setPlacedPin(pin);
    onPinPlaced(pin);
  }

  const marker: MapMarker | null = position && {
    id: 'pin',
    ...markerContent,
    position,
    accessibilityLabel: t('address.pin'),
    onDragEnd: handlePinPlaced,
  };

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        markers={marker ? [marker] : []}
        colorScheme={colorScheme}
        accessibilityLabel={t('address.map')}
        onViewportChange={({ center }) => {
          visibleCenterRef.current = center;
        }}
        onPress={handlePinPlaced}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.hint, { backgroundColor: colors.card }]}>
        <AppText variant="badge">
          {t(position ? 'address.dragHint' : 'address.tapHint')}
        </AppText>
      </View>
      {position === null && (
        <Chip
          isFloating
          icon={faLocationDot}
          label={t('address.placePin')}
          onPress={() => handlePinPlaced(visibleCenterRef.current)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.button,
  },
  // At the top, since the map's legal notices are at the bottom.
  hint: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    maxWidth: '90%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
});
