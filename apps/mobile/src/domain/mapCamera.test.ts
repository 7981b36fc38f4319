import { GRAZ, offsetFromGraz } from '../../test/factories';
import {
  calculateBounds,
  centerCamera,
  fitCamera,
  isInBounds,
} from './mapCamera';

const FRAME = { width: 390, height: 844, topInset: 150, bottomInset: 450 };

describe('centerCamera', () => {
  it('puts the position in the middle of the uncovered area', () => {
    const { north, south } = calculateBounds(
      centerCamera(GRAZ, 16, FRAME),
      FRAME,
    );

    expect((north + south) / 2).toBeCloseTo(GRAZ.lat, 6);
  });

  it('moves the centre south when the sheet covers more than the controls', () => {
    expect(centerCamera(GRAZ, 16, FRAME).center.lat).toBeLessThan(GRAZ.lat);
  });
});

describe('fitCamera', () => {
  it.each([
    ['north', offsetFromGraz(3000)],
    ['west', offsetFromGraz(0, -3000)],
    ['south-east', offsetFromGraz(-40_000, 20_000)],
  ])(
    'keeps a position to the %s clear of the insets',
    (_direction, position) => {
      const bounds = calculateBounds(fitCamera([GRAZ, position], FRAME), FRAME);

      expect([isInBounds(GRAZ, bounds), isInBounds(position, bounds)]).toEqual([
        true,
        true,
      ]);
    },
  );

  it('stops at street level for identical positions', () => {
    expect(fitCamera([GRAZ, GRAZ], FRAME).zoom).toBe(17);
  });

  it('shows a town centre for a single position', () => {
    expect(fitCamera([GRAZ], FRAME).zoom).toBe(13);
  });

  it('returns a finite zoom when the insets cover the view', () => {
    const coveredFrame = { ...FRAME, height: 500 };

    expect(fitCamera([GRAZ, offsetFromGraz(500)], coveredFrame).zoom).toBe(8);
  });
});
