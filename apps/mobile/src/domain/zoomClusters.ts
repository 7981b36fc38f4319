import Supercluster from 'supercluster';

import type { Bounds, Coordinates } from '../types/geo.types';
import { listDistinctTrucks } from './listings';
import type { Pin } from './pins';

const TILE_SIZE_POINTS = 256;
const CLUSTER_RADIUS_POINTS = 56;
/** From zoom 18 on, two pins 30 m apart no longer overlap. */
const MAX_CLUSTER_ZOOM = 17;

export interface ZoomCluster {
  kind: 'cluster';
  id: string;
  position: Coordinates;
  truckCount: number;
  /** The zoom level at which the cluster splits. */
  expansionZoom: number;
}

export type MapItem = Pin | ZoomCluster;

export interface PinIndex {
  listItems(bounds: Bounds, zoom: number): MapItem[];
}

/** Indexes `pins` so that those that would overlap on screen merge. */
export function createPinIndex(pins: readonly Pin[]): PinIndex {
  const index = new Supercluster<{ pin: Pin }, object>({
    extent: TILE_SIZE_POINTS,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: {
        type: 'Point',
        coordinates: [pin.position.lng, pin.position.lat],
      },
    })),
  );

  function buildCluster(
    clusterId: number,
    [lng = 0, lat = 0]: number[],
  ): ZoomCluster {
    const listings = index
      .getLeaves(clusterId, Infinity)
      .flatMap(leaf => leaf.properties.pin.listings);
    return {
      kind: 'cluster',
      id: `cluster-${clusterId}`,
      position: { lat, lng },
      truckCount: listDistinctTrucks(listings).length,
      expansionZoom: index.getClusterExpansionZoom(clusterId),
    };
  }

  return {
    listItems: ({ west, south, east, north }, zoom) =>
      index
        .getClusters([west, south, east, north], zoom)
        .map(({ properties, geometry }) =>
          'pin' in properties
            ? properties.pin
            : buildCluster(properties.cluster_id, geometry.coordinates),
        ),
  };
}
