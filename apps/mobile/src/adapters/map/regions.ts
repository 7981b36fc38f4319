import type { Region } from 'react-native-maps';

import { RADIANS_PER_DEGREE } from '../../domain/distance';
import type { MapCamera, MapViewport } from '../../types/map.types';

const TILE_SIZE = 256;

/** A native region covers the view without its `bottomPadding`; a camera is centred on the whole view. */
export interface MapFrame {
  width: number;
  height: number;
  bottomPadding: number;
}

/** Moves a latitude on the Web Mercator plane, by a distance in degrees of longitude. */
function moveNorth(lat: number, distance: number): number {
  const y =
    Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) +
    distance * RADIANS_PER_DEGREE;
  return Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE;
}

/**
 * The region is flatter than the view, so that its width alone sets the zoom: a native map fits a
 * region into a height that excludes safe areas.
 */
export function toRegion({ center, zoom }: MapCamera, frame: MapFrame): Region {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const latitude = moveNorth(
    center.lat,
    (frame.bottomPadding / 2) * degreesPerPoint,
  );
  const height = (frame.height - frame.bottomPadding) / 2;
  return {
    latitude,
    longitude: center.lng,
    latitudeDelta: latitude - moveNorth(latitude, -height * degreesPerPoint),
    longitudeDelta: frame.width * degreesPerPoint,
  };
}

export function toViewport(region: Region, frame: MapFrame): MapViewport {
  // Android reports a negative delta across the antimeridian.
  const longitudeDelta =
    region.longitudeDelta < 0
      ? region.longitudeDelta + 360
      : region.longitudeDelta;
  const degreesPerPoint = longitudeDelta / frame.width;
  const lat = moveNorth(
    region.latitude,
    (-frame.bottomPadding / 2) * degreesPerPoint,
  );
  const halfHeight = (frame.height / 2) * degreesPerPoint;
  return {
    center: { lat, lng: region.longitude },
    zoom: Math.log2(360 / (TILE_SIZE * degreesPerPoint)),
    bounds: {
      north: moveNorth(lat, halfHeight),
      south: moveNorth(lat, -halfHeight),
      east: region.longitude + longitudeDelta / 2,
      west: region.longitude - longitudeDelta / 2,
    },
  };
}
