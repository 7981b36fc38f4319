import { memoize } from 'es-toolkit/function';
import Supercluster from 'supercluster';

import type { Bounds, Coordinates } from '../types/geo.types';
import { listDistinctTrucks } from './listings';
import { TILE_SIZE_POINTS } from './mapCamera';
import type { Pin } from './pins';

const CLUSTER_RADIUS_POINTS = 46;
/** Pins are wider than they are high. Compressing longitudes widens the area that merges. */
const LONGITUDE_SCALE = 0.6;
/** From zoom 19 on, two pins 30 m apart no longer overlap. */
const MAX_CLUSTER_ZOOM = 18;
const ZOOM_STEP = 0.25;

export interface ZoomCluster {
  kind: 'cluster';
  id: string;
  position: Coordinates;
  truckCount: number;
  /** A zoom level at which the cluster has split. */
  expansionZoom: number;
}

export type MapItem = Pin | ZoomCluster;

export interface PinIndex {
  listItems(bounds: Bounds, zoom: number): MapItem[];
}

/** Returns the items at any whole zoom level plus `zoomFraction`. */
function createFractionIndex(
  pins: readonly Pin[],
  zoomFraction: number,
): PinIndex {
  const index = new Supercluster<{ pin: Pin }, object>({
    extent: TILE_SIZE_POINTS * 2 ** zoomFraction,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: {
        type: 'Point',
        coordinates: [pin.position.lng * LONGITUDE_SCALE, pin.position.lat],
      },
    })),
  );

  function buildCluster(
    clusterId: number,
    [scaledLng = 0, lat = 0]: number[],
  ): ZoomCluster {
    const clusteredPins = index
      .getLeaves(clusterId, Infinity)
      .map(leaf => leaf.properties.pin);
    return {
      kind: 'cluster',
      id: `cluster-${clusterId}`,
      position: { lat, lng: scaledLng / LONGITUDE_SCALE },
      truckCount: listDistinctTrucks(clusteredPins.flatMap(pin => pin.listings))
        .length,
      // The middle of a step, so that rounding in the map view cannot land in the step below.
      expansionZoom:
        index.getClusterExpansionZoom(clusterId) + zoomFraction + ZOOM_STEP / 2,
    };
  }

  return {
    listItems: ({ west, south, east, north }, zoom) =>
      index
        .getClusters(
          [west * LONGITUDE_SCALE, south, east * LONGITUDE_SCALE, north],
          zoom,
        )
        .map(({ properties, geometry }) =>
          'pin' in properties
            ? properties.pin
            : buildCluster(properties.cluster_id, geometry.coordinates),
        ),
  };
}

/**
 * Indexes `pins` so that those that would overlap on screen merge. Supercluster knows only whole
 * zoom levels, and at 14.9 would merge pins twice as far apart as needed, so each step of the
 * fraction gets its own index on first use.
 */
export function createPinIndex(pins: readonly Pin[]): PinIndex {
  const getFractionIndex = memoize((zoomFraction: number) =>
    createFractionIndex(pins, zoomFraction),
  );

  return {
    listItems: (bounds, zoom) =>
      getFractionIndex(
        Math.floor((zoom % 1) / ZOOM_STEP) * ZOOM_STEP,
      ).listItems(bounds, zoom),
  };
}
