import { range } from 'es-toolkit';

import {
  createEvent,
  createListing,
  offsetFromGraz,
} from '../../test/factories';
import { calculateDistanceKm } from './distance';
import { buildPins } from './pins';
import { createPinIndex } from './zoomClusters';

const STYRIA = { north: 48, south: 46, east: 16, west: 14 };

function listItems(positions, zoom, events = []) {
  const listings = positions.map(position => createListing(position));
  return createPinIndex(buildPins(listings, events)).listItems(STYRIA, zoom);
}

function listKinds(...parameters) {
  return listItems(...parameters).map(item => item.kind);
}

describe('createPinIndex', () => {
  it('merges overlapping pins and counts their trucks', () => {
    const positions = [
      offsetFromGraz(0),
      offsetFromGraz(10),
      offsetFromGraz(200),
    ];

    expect(listItems(positions, 12)).toMatchObject([
      { kind: 'cluster', truckCount: 3 },
    ]);
  });

  it.each([
    [14, ['cluster']],
    [14.75, ['spot', 'spot']],
  ])('shows pins 250 m apart at zoom %d as %j', (zoom, expected) => {
    expect(listKinds([offsetFromGraz(0), offsetFromGraz(250)], zoom)).toEqual(
      expected,
    );
  });

  it('merges pins side by side at a distance that separates them vertically', () => {
    expect(
      listKinds([offsetFromGraz(0), offsetFromGraz(0, 250)], 14.75),
    ).toEqual(['cluster']);
  });

  it('separates the closest possible pins at street level', () => {
    expect(listKinds([offsetFromGraz(0), offsetFromGraz(0, 31)], 19)).toEqual([
      'spot',
      'spot',
    ]);
  });

  it('keeps the pin of an event beside a truck', () => {
    expect(listKinds([offsetFromGraz(10)], 10, [createEvent()])).toEqual([
      'spot',
      'event',
    ]);
  });

  it('leaves the height of a pin between the clusters of a dense street', () => {
    const pinHeightKm = 0.273; // 42 points at zoom 14 in Graz.
    const items = listItems(
      range(50).map(index => offsetFromGraz(index * 40)),
      14,
    ).sort((left, right) => left.position.lat - right.position.lat);

    const gapsKm = items
      .slice(1)
      .map((item, index) =>
        calculateDistanceKm(item.position, items[index].position),
      );

    expect(Math.min(...gapsKm)).toBeGreaterThan(pinHeightKm);
  });

  it('leaves out pins beyond the bounds', () => {
    expect(listKinds([offsetFromGraz(200_000)], 14)).toEqual([]);
  });

  it('returns no items without pins', () => {
    expect(listKinds([], 14)).toEqual([]);
  });
});
