import { sortBy } from 'es-toolkit';

import type { Coordinates } from '../types/geo.types';
import type { MapCamera } from '../types/map.types';
import { calculateDistanceKm } from './distance';
import { calculateBounds, fitCamera, type MapFrame } from './mapCamera';
import type { Pin } from './pins';
import { createPinIndex } from './zoomClusters';

const MAX_FITTED_PIN_COUNT = 6;
/** Tried in this order. */
const FITTED_PIN_COUNTS = [MAX_FITTED_PIN_COUNT, 5, 4, 3, 2];

/**
 * Returns a camera on `center` and as many of the nearest pins as it can show unclustered.
 * When even the nearest two form a cluster, it shows that cluster with its neighbours.
 */
export function fitNearestPins(
  center: Coordinates,
  pins: readonly Pin[],
  frame: MapFrame,
): MapCamera {
  const candidates = pins.map(pin => ({
    pin,
    distanceKm: calculateDistanceKm(center, pin.position),
  }));
  const sortedPins = sortBy(candidates, ['distanceKm']).map(({ pin }) => pin);

  function fitPins(fittedPins: readonly Pin[]) {
    const camera = fitCamera(
      [center, ...fittedPins.map(pin => pin.position)],
      frame,
    );
    const items = createPinIndex(fittedPins).listItems(
      calculateBounds(camera, frame),
      camera.zoom,
    );
    return { camera, hasCluster: items.some(item => item.kind === 'cluster') };
  }

  const fits = FITTED_PIN_COUNTS.map(count =>
    fitPins(sortedPins.slice(0, count)),
  );
  return (
    fits.find(fit => !fit.hasCluster) ??
    fitPins(sortedPins.slice(0, MAX_FITTED_PIN_COUNT))
  ).camera;
}
