import type { Region } from 'react-native-maps';

import {
  calculateBounds,
  offsetCenter,
  TILE_SIZE_POINTS,
} from '../../domain/mapCamera';
import type { MapCamera, MapViewport } from '../../types/map.types';

/** A native region covers the view without its `bottomPadding`; a camera is centred on the whole view. */
export interface NativeMapFrame {
  width: number;
  height: number;
  bottomPadding: number;
}

/**
 * The region is flatter than the view, so that its width alone sets the zoom: a native map fits a
 * region into a height that excludes safe areas.
 */
export function toRegion(
  camera: MapCamera,
  { width, height, bottomPadding }: NativeMapFrame,
): Region {
  const center = offsetCenter(camera, 0, -bottomPadding / 2);
  const { north, south, east, west } = calculateBounds(
    { center, zoom: camera.zoom },
    {
      width,
      height: (height - bottomPadding) / 2,
      topInset: 0,
      bottomInset: 0,
    },
  );
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function toViewport(
  region: Region,
  { width, height, bottomPadding }: NativeMapFrame,
): MapViewport {
  // Android reports a negative delta across the antimeridian.
  const longitudeDelta =
    region.longitudeDelta < 0
      ? region.longitudeDelta + 360
      : region.longitudeDelta;
  const zoom = Math.log2((360 / longitudeDelta) * (width / TILE_SIZE_POINTS));
  const regionCenter = { lat: region.latitude, lng: region.longitude };
  const center = offsetCenter(
    { center: regionCenter, zoom },
    0,
    bottomPadding / 2,
  );
  const bounds = calculateBounds(
    { center, zoom },
    { width, height, topInset: 0, bottomInset: 0 },
  );
  return { center, zoom, bounds };
}
