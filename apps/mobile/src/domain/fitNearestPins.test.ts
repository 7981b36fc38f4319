import { createListing, GRAZ, offsetFromGraz } from '../../test/factories';
import { fitNearestPins } from './fitNearestPins';
import { calculateBounds } from './mapCamera';
import { buildPins } from './pins';
import { createPinIndex } from './zoomClusters';

const FRAME = { width: 390, height: 844, topInset: 150, bottomInset: 270 };

function listVisibleKinds(offsetsMetres) {
  const pins = buildPins(
    offsetsMetres.map(metres => createListing(offsetFromGraz(...metres))),
    [],
  );
  const camera = fitNearestPins(GRAZ, pins, FRAME);
  return createPinIndex(pins)
    .listItems(calculateBounds(camera, FRAME), camera.zoom)
    .map(item => item.kind);
}

describe('fitNearestPins', () => {
  it('shows the six nearest pins when they are far enough apart', () => {
    expect(
      listVisibleKinds([
        [500, 500],
        [500, -500],
        [0, 500],
        [0, -500],
        [-500, 500],
        [-500, -500],
        [9000],
      ]),
    ).toEqual(Array(6).fill('spot'));
  });

  it('leaves out a distant pin rather than clustering the nearest ones', () => {
    expect(listVisibleKinds([[100], [300], [500], [9000]])).toEqual([
      'spot',
      'spot',
      'spot',
    ]);
  });

  it('shows the neighbours of two nearest pins that always cluster', () => {
    expect(listVisibleKinds([[0], [0, 40], [600], [-600]]).sort()).toEqual([
      'cluster',
      'spot',
      'spot',
    ]);
  });

  it('centres on the search location without pins', () => {
    expect(fitNearestPins(GRAZ, [], FRAME).center.lng).toBeCloseTo(GRAZ.lng);
  });
});
