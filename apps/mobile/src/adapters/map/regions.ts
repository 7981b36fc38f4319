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

/** Web Mercator y, scaled so that one unit is as long as one degree of longitude. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function toRegion({ center, zoom }: MapCamera, frame: MapFrame): Region {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const topY =
    projectLatitude(center.lat) + (frame.height / 2) * degreesPerPoint;
  const north = unprojectLatitude(topY);
  const south = unprojectLatitude(
    topY - (frame.height - frame.bottomPadding) * degreesPerPoint,
  );
  return {
    latitude: (north + south) / 2,
    longitude: center.lng,
    latitudeDelta: north - south,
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
  const north = region.latitude + region.latitudeDelta / 2;
  const getLatitudeAt = (distanceFromTop: number) =>
    unprojectLatitude(
      projectLatitude(north) - distanceFromTop * degreesPerPoint,
    );
  return {
    center: { lat: getLatitudeAt(frame.height / 2), lng: region.longitude },
    zoom: Math.log2(360 / (TILE_SIZE * degreesPerPoint)),
    bounds: {
      north,
      south: getLatitudeAt(frame.height),
      east: region.longitude + longitudeDelta / 2,
      west: region.longitude - longitudeDelta / 2,
    },
  };
}
