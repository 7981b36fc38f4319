import type { Coordinates } from '../types/geo.types';
import {
  calculateDistanceKm,
  KM_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from './distance';

const MERGE_DISTANCE_KM = 0.03;
const MERGE_DISTANCE_DEGREES = MERGE_DISTANCE_KM / KM_PER_LATITUDE_DEGREE;

/** A node of a union-find forest. */
interface Node extends Coordinates {
  parent: Node | null;
}

function findRoot(node: Node): Node {
  if (node.parent === null) {
    return node;
  }
  node.parent = findRoot(node.parent);
  return node.parent;
}

function mergeSets(left: Node, right: Node): void {
  const leftRoot = findRoot(left);
  const rightRoot = findRoot(right);
  if (leftRoot !== rightRoot) {
    leftRoot.parent = rightRoot;
  }
}

/** Sweeps northwards, comparing each node only with those in the 30 m band south of it. */
function mergeNeighbours(nodes: readonly Node[]): void {
  const sortedNodes = [...nodes].sort(
    (left, right) => left.lat - right.lat || left.lng - right.lng,
  );
  const band: Node[] = [];
  for (const node of sortedNodes) {
    const previous = band[band.length - 1];
    if (previous?.lat === node.lat && previous.lng === node.lng) {
      mergeSets(node, previous);
      continue;
    }
    while (band[0] && node.lat - band[0].lat > MERGE_DISTANCE_DEGREES) {
      band.shift();
    }
    // A loose bound that avoids most haversine calls.
    const maxLngDifference =
      (2 * MERGE_DISTANCE_DEGREES) / Math.cos(node.lat * RADIANS_PER_DEGREE);
    for (const other of band) {
      if (
        Math.abs(node.lng - other.lng) <= maxLngDifference &&
        calculateDistanceKm(node, other) <= MERGE_DISTANCE_KM
      ) {
        mergeSets(node, other);
      }
    }
    band.push(node);
  }
}

/** Groups items that a chain of steps of at most 30 m connects. Keeps the order of `items`. */
export function clusterByProximity<Item>(
  items: readonly Item[],
  getPosition: (item: Item) => Coordinates,
): [Item, ...Item[]][] {
  const nodes = items.map((item): Node & { item: Item } => {
    const { lat, lng } = getPosition(item);
    return { item, lat, lng, parent: null };
  });
  mergeNeighbours(nodes);

  const clustersByRoot = new Map<Node, [Item, ...Item[]]>();
  for (const node of nodes) {
    const root = findRoot(node);
    const cluster = clustersByRoot.get(root);
    if (cluster) {
      cluster.push(node.item);
    } else {
      clustersByRoot.set(root, [node.item]);
    }
  }
  return [...clustersByRoot.values()];
}
