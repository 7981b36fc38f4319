import { clamp } from 'es-toolkit';

import type { Bounds, Coordinates } from '../types/geo.types';
import type { MapCamera } from '../types/map.types';
import { RADIANS_PER_DEGREE } from './distance';

export const TILE_SIZE_POINTS = 256;
const DEFAULT_ZOOM_RANGE = { minZoom: 8, maxZoom: 17 };
/** Shows a town centre. */
const SINGLE_POSITION_ZOOM = 13;
/** Room for a pin at the edge of the fitted area. */
const FIT_PADDING_POINTS = 56;

/** The map view's size and the parts of it that other views cover, in points. */
export interface MapFrame {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

/** Web Mercator coordinates from 0 to 1, starting in the north-west. */
interface WorldPoint {
  x: number;
  y: number;
}

function toWorldPoint({ lat, lng }: Coordinates): WorldPoint {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

function toCoordinates({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

/** Returns the position that lies `right` and `down` points from the camera's centre. */
export function offsetCenter(
  { center, zoom }: MapCamera,
  right: number,
  down: number,
): Coordinates {
  const worldSizePoints = TILE_SIZE_POINTS * 2 ** zoom;
  const { x, y } = toWorldPoint(center);
  return toCoordinates({
    x: x + right / worldSizePoints,
    y: y + down / worldSizePoints,
  });
}

/** Returns the camera that shows `position` in the middle of the uncovered part of `frame`. */
export function centerCamera(
  position: Coordinates,
  zoom: number,
  frame: MapFrame,
): MapCamera {
  const offsetPoints = (frame.bottomInset - frame.topInset) / 2;
  return {
    center: offsetCenter({ center: position, zoom }, 0, offsetPoints),
    zoom,
  };
}

/** The padding takes at most half, since large text or a short phone leaves little of the map. */
function subtractFitPadding(lengthPoints: number): number {
  return Math.max(lengthPoints - 2 * FIT_PADDING_POINTS, lengthPoints / 2, 1);
}

/** Returns the closest camera that shows all `positions` in the uncovered part of `frame`. */
export function fitCamera(
  positions: readonly [Coordinates, ...Coordinates[]],
  frame: MapFrame,
  { minZoom, maxZoom } = DEFAULT_ZOOM_RANGE,
): MapCamera {
  if (positions.length === 1) {
    return centerCamera(positions[0], SINGLE_POSITION_ZOOM, frame);
  }
  const points = positions.map(toWorldPoint);
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [north, south] = [Math.min(...ys), Math.max(...ys)];

  const uncoveredHeight = frame.height - frame.topInset - frame.bottomInset;
  const worldSizePoints = Math.min(
    subtractFitPadding(frame.width) / (east - west),
    subtractFitPadding(uncoveredHeight) / (south - north),
  );
  const zoom = clamp(
    Math.log2(worldSizePoints / TILE_SIZE_POINTS),
    minZoom,
    maxZoom,
  );
  return centerCamera(
    toCoordinates({ x: (west + east) / 2, y: (north + south) / 2 }),
    zoom,
    frame,
  );
}

/** Returns the area in the uncovered part of `frame`, extended by `marginPoints` on each side. */
export function calculateBounds(
  camera: MapCamera,
  frame: MapFrame,
  marginPoints = 0,
): Bounds {
  const halfWidth = frame.width / 2 + marginPoints;
  const halfHeight = frame.height / 2 + marginPoints;
  const northWest = offsetCenter(
    camera,
    -halfWidth,
    frame.topInset - halfHeight,
  );
  const southEast = offsetCenter(
    camera,
    halfWidth,
    halfHeight - frame.bottomInset,
  );
  return {
    north: northWest.lat,
    west: northWest.lng,
    south: southEast.lat,
    east: southEast.lng,
  };
}

export function isInBounds(
  { lat, lng }: Coordinates,
  { north, south, east, west }: Bounds,
): boolean {
  return south <= lat && lat <= north && west <= lng && lng <= east;
}
