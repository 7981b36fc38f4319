import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { calculateDistanceKm } from '../../domain/distance';
import { fitNearestPins } from '../../domain/fitNearestPins';
import {
  calculateBounds,
  fitCamera,
  isInBounds,
  type MapFrame,
} from '../../domain/mapCamera';
import type { Pin } from '../../domain/pins';
import type { ZoomCluster } from '../../domain/zoomClusters';
import type { SearchLocation } from '../../services/location.service';
import type { Filters } from '../../types/listing.types';
import type { MapCamera, MapHandle } from '../../types/map.types';

const MAX_EXPANSION_ZOOM = 17.5;
/** A smaller move of the search centre is GPS drift or a short walk, and leaves the camera alone. */
const REFIT_DISTANCE_KM = 0.5;

interface MapCameraOptions {
  center: SearchLocation;
  pins: readonly Pin[];
  filters: Filters;
  frame: MapFrame;
}

/**
 * Fits the nearest pins at first, when the search moves, when its first pins arrive, and when new
 * filters leave no pin in view. Otherwise the camera stays where the user put it.
 */
export function useMapCamera({
  center,
  pins,
  filters,
  frame,
}: MapCameraOptions) {
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => fitNearestPins(center, pins, frame));
  const [camera, setCamera] = useState(initialCamera);
  const lastFitRef = useRef({ center, hasPins: pins.length > 0 });
  const lastFiltersRef = useRef(filters);

  function moveCamera(target: MapCamera) {
    mapRef.current?.moveCamera(target, { isAnimated: !isMotionReduced });
  }

  function fitResults() {
    lastFitRef.current = { center, hasPins: pins.length > 0 };
    moveCamera(fitNearestPins(center, pins, frame));
  }

  function expandCluster(cluster: ZoomCluster, targetFrame: MapFrame) {
    const positions = cluster.pins.map(pin => pin.position);
    const minZoom = camera.zoom + 1;
    moveCamera(
      fitCamera([cluster.position, ...positions], targetFrame, {
        minZoom,
        maxZoom: Math.max(minZoom, MAX_EXPANSION_ZOOM),
      }),
    );
  }

  const refitIfNeeded = useEffectEvent(() => {
    const lastFit = lastFitRef.current;
    const haveFiltersChanged = filters !== lastFiltersRef.current;
    lastFiltersRef.current = filters;
    const bounds = calculateBounds(camera, frame);
    const isPinInView = pins.some(pin => isInBounds(pin.position, bounds));

    const hasCenterMoved =
      lastFit.center.kind !== center.kind ||
      calculateDistanceKm(lastFit.center, center) > REFIT_DISTANCE_KM;
    const needsPinsInView =
      !lastFit.hasPins || (haveFiltersChanged && !isPinInView);
    if (hasCenterMoved || (pins.length > 0 && needsPinsInView)) {
      fitResults();
    }
  });
  useEffect(() => refitIfNeeded(), [center, pins, filters]);

  return {
    mapRef,
    initialCamera,
    camera,
    onViewportChange: setCamera,
    moveCamera,
    fitResults,
    expandCluster,
  };
}
