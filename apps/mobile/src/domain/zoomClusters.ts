import { minBy, partition } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import Supercluster from 'supercluster';

import type { Bounds, Coordinates } from '../types/geo.types';
import { listDistinctTrucks } from './listings';
import { isInBounds, TILE_SIZE_POINTS } from './mapCamera';
import type { Pin } from './pins';

const CLUSTER_RADIUS_POINTS = 48;
/** Pins are wider than they are high. Compressing longitudes widens the area that merges. */
const LONGITUDE_SCALE = 0.6;
/** Here two pins 30 m apart no longer overlap. */
const UNCLUSTERED_ZOOM = 19;
/** Clusters are recalculated only when the zoom level crosses a multiple of this. */
const ZOOM_STEP = 0.25;

export interface ZoomCluster {
  kind: 'cluster';
  id: string;
  position: Coordinates;
  truckCount: number;
  pins: Pin[];
}

export type MapItem = Pin | ZoomCluster;

export interface PinIndex {
  listItems(bounds: Bounds, zoom: number): MapItem[];
}

/**
 * Builds one supercluster level for exactly `zoom`. Its usual hierarchy has only whole levels,
 * and moves each cluster to its centroid, where it can cover its neighbour.
 */
function clusterPins(pins: readonly Pin[], zoom: number): MapItem[] {
  const index = new Supercluster<{ pin: Pin; pinIndex: number }, object>({
    extent: TILE_SIZE_POINTS * 2 ** zoom,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: 0,
  }).load(
    pins.map((pin, pinIndex) => ({
      type: 'Feature',
      properties: { pin, pinIndex },
      geometry: {
        type: 'Point',
        coordinates: [pin.position.lng * LONGITUDE_SCALE, pin.position.lat],
      },
    })),
  );

  return index
    .getClusters([-180, -90, 180, 90], 0)
    .flatMap(({ properties }): MapItem[] => {
      if ('pin' in properties) {
        return [properties.pin];
      }
      const members = index
        .getLeaves(properties.cluster_id, Infinity)
        .map(leaf => leaf.properties);
      // The earliest pin absorbed the others, so it is a full radius away from every other item.
      const seed = minBy(members, member => member.pinIndex);
      return seed
        ? [
            buildCluster(
              seed.pin,
              members.map(member => member.pin),
            ),
          ]
        : [];
    });
}

function buildCluster(seed: Pin, pins: Pin[]): ZoomCluster {
  return {
    kind: 'cluster',
    id: `cluster-${seed.id}`,
    position: seed.position,
    truckCount: listDistinctTrucks(pins.flatMap(pin => pin.listings)).length,
    pins,
  };
}

/** Indexes `pins` so that those that would overlap on screen merge. An event keeps its own pin. */
export function createPinIndex(pins: readonly Pin[]): PinIndex {
  const [eventPins, spotPins] = partition(pins, pin => pin.kind === 'event');
  const getItems = memoize((zoom: number): MapItem[] => [
    ...(zoom < UNCLUSTERED_ZOOM ? clusterPins(spotPins, zoom) : spotPins),
    ...eventPins,
  ]);

  return {
    listItems: (bounds, zoom) =>
      getItems(Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP).filter(item =>
        isInBounds(item.position, bounds),
      ),
  };
}
