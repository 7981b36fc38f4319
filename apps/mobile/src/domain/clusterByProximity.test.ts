import { offsetFromGraz } from '../../test/factories';
import type { Coordinates } from '../types/geo.types';
import { clusterByProximity } from './clusterByProximity';

const listClusterSizes = (positions: Coordinates[]) =>
  clusterByProximity(positions, position => position).map(
    cluster => cluster.length,
  );

describe('clusterByProximity', () => {
  it.each([
    [0, 0, [2]],
    [29, 0, [2]],
    [31, 0, [1, 1]],
    [0, 29, [2]],
    [0, 31, [1, 1]],
    [22, 22, [1, 1]],
  ])(
    'gives points %d m north and %d m east apart the sizes %j',
    (north, east, expectedSizes) => {
      expect(
        listClusterSizes([offsetFromGraz(0), offsetFromGraz(north, east)]),
      ).toEqual(expectedSizes);
    },
  );

  it.each([
    [0, 19, 43],
    [0, 43, 19],
    [43, 0, 19],
    [19, 43, 0],
  ])('merges a chain given in the order %d, %d, %d m', (...offsets) => {
    expect(
      listClusterSizes(offsets.map(east => offsetFromGraz(0, east))),
    ).toEqual([3]);
  });

  it('merges two clusters that a point north of both connects', () => {
    expect(
      listClusterSizes([
        offsetFromGraz(0, -20),
        offsetFromGraz(0, 20),
        offsetFromGraz(10),
      ]),
    ).toEqual([3]);
  });
});
