import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import NativeMap, { type MapPressEvent, type Region } from 'react-native-maps';

import { SPACING } from '../../constants/layout.constants';
import type { MapCamera, MapViewProps } from '../../types/map.types';
import { MarkerView } from './MarkerView';
import { toRegion, toViewport } from './regions';

const ANIMATION_DURATION_MS = 300;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function MapView({
  ref,
  initialCamera,
  markers,
  colorScheme,
  isInteractive = true,
  isVisible = true,
  bottomInset = 0,
  accessibilityLabel,
  style,
  onViewportChange,
  onPress,
}: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [readyColorScheme, setReadyColorScheme] =
    useState<MapViewProps['colorScheme']>();
  const mapRef = useRef<NativeMap>(null);
  const cameraRef = useRef(initialCamera);
  // Android ignores camera commands until the map is ready.
  const readyMapRef = useRef<NativeMap>(null);
  const isReady = () =>
    mapRef.current !== null && mapRef.current === readyMapRef.current;

  // Google's logo follows only the padding, which also shifts the region; Apple's has its own insets.
  const noticeInset = Math.min(bottomInset, size.height / 2);
  const bottomPadding = Platform.OS === 'android' ? noticeInset : 0;
  const appleInsets = { ...NO_INSETS, bottom: noticeInset + SPACING.sm };
  const frame = { ...size, bottomPadding };

  // On Android, a map that is detached from the window before it is ready never shows markers.
  const hasNativeMap =
    size.width > 0 && (isVisible || readyColorScheme === colorScheme);
  const isPaddingChangingRef = useRef(false);

  function moveCamera(
    camera: MapCamera,
    { isAnimated }: { isAnimated: boolean },
  ) {
    cameraRef.current = camera;
    if (isReady()) {
      const durationMs =
        isAnimated && !isPaddingChangingRef.current ? ANIMATION_DURATION_MS : 0;
      mapRef.current?.animateToRegion(toRegion(camera, frame), durationMs);
    }
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  // A new padding shifts the camera, and cancels an animation that starts in the same frame.
  const restoreCamera = useEffectEvent(() => {
    isPaddingChangingRef.current = isReady();
    moveCamera(cameraRef.current, { isAnimated: false });
  });
  useEffect(() => restoreCamera(), [bottomPadding]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function handleRegionChangeComplete(region: Region) {
    if (isReady()) {
      const viewport = toViewport(region, frame);
      cameraRef.current = viewport;
      isPaddingChangingRef.current = false;
      onViewportChange?.(viewport);
    }
  }

  function handleMapReady() {
    const region = toRegion(cameraRef.current, frame);
    readyMapRef.current = mapRef.current;
    setReadyColorScheme(colorScheme);
    mapRef.current?.animateToRegion(region, 0);
    handleRegionChangeComplete(region);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    // On iOS, a marker's press bubbles up to the map.
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <View
      accessibilityLabel={accessibilityLabel}
      style={[style, !isInteractive && styles.inert]}
      onLayout={handleLayout}
    >
      {hasNativeMap && (
        <NativeMap
          // Android reads `userInterfaceStyle` only when it creates the map.
          key={colorScheme}
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          userInterfaceStyle={colorScheme}
          initialRegion={toRegion(initialCamera, frame)}
          mapPadding={{ ...NO_INSETS, bottom: bottomPadding }}
          appleLogoInsets={appleInsets}
          legalLabelInsets={appleInsets}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          showsPointsOfInterests={false}
          onMapReady={handleMapReady}
          onRegionChangeComplete={handleRegionChangeComplete}
          onPress={handlePress}
        >
          {markers.map(marker => (
            <MarkerView
              key={`${marker.id}:${marker.contentKey}`}
              marker={marker}
            />
          ))}
        </NativeMap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
