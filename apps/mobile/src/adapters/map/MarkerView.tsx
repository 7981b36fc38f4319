import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../../types/map.types';

/** Long enough for the content's SVG to be drawn. */
const DRAWING_DURATION_MS = 500;

export function MarkerView({ marker }: { marker: MapMarker }) {
  const { position, width, height, anchorY = 0.5, onDragEnd } = marker;

  // Android copies a tracked marker into a bitmap again and again.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAWING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={marker.zIndex}
      tracksViewChanges={!isDrawn}
      draggable={onDragEnd !== undefined}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress?.()}
      onDragEnd={({ nativeEvent: { coordinate } }) =>
        onDragEnd?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      <View collapsable={false} style={{ width, height }}>
        {marker.content}
      </View>
    </Marker>
  );
}
