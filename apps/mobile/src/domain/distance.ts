import type { Circle, Coordinates } from '../types/geo.types';

const EARTH_RADIUS_KM = 6371.0088;
const WALKING_SPEED_KM_PER_HOUR = 4;
const MAX_WALKING_DISTANCE_KM = 2;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Haversine formula. */
export function calculateDistanceKm(
  from: Coordinates,
  to: Coordinates,
): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns null from 2 km on. */
export function estimateWalkingMinutes(distanceKm: number): number | null {
  if (distanceKm >= MAX_WALKING_DISTANCE_KM) {
    return null;
  }
  return Math.max(1, Math.round((distanceKm / WALKING_SPEED_KM_PER_HOUR) * 60));
}

export function containsPoint(circle: Circle, point: Coordinates): boolean {
  return calculateDistanceKm(circle, point) <= circle.radiusKm;
}

export function containsCircle(outer: Circle, inner: Circle): boolean {
  return calculateDistanceKm(outer, inner) + inner.radiusKm <= outer.radiusKm;
}

export function roundCoordinates(
  { lat, lng }: Coordinates,
  decimalPlaces: number,
): Coordinates {
  return {
    lat: Number(lat.toFixed(decimalPlaces)),
    lng: Number(lng.toFixed(decimalPlaces)),
  };
}
