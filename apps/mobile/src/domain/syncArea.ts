import type { Circle, Coordinates } from '../types/geo.types';
import { containsCircle, roundCoordinates } from './distance';

/** Exceeds the 7.9 km by which `coarsenPosition` can move a point. */
const AREA_MARGIN_KM = 10;

/** Rounds to 0.1°, the finest position of an eater that may appear in a URL. */
export function coarsenPosition(position: Coordinates): Coordinates {
  return roundCoordinates(position, 1);
}

/** Keeps `cachedArea` while it covers `searchCircle`, since rounding alone splits a town into several areas. */
export function selectSyncArea(
  searchCircle: Circle,
  cachedArea: Circle | undefined,
): Circle {
  if (cachedArea && containsCircle(cachedArea, searchCircle)) {
    return cachedArea;
  }
  return {
    ...coarsenPosition(searchCircle),
    radiusKm: searchCircle.radiusKm + AREA_MARGIN_KM,
  };
}
