import { toRegion, toViewport } from './regions';

const CAMERA = { center: { lat: 47.07, lng: 15.44 }, zoom: 14 };
const FRAME = { width: 512, height: 800, bottomPadding: 0 };

test('a view of two tiles spans two tiles of longitude', () => {
  expect(toRegion(CAMERA, FRAME).longitudeDelta).toBeCloseTo(
    (2 * 360) / 2 ** 14,
    8,
  );
});

test('bottom padding moves the region north by half its height', () => {
  const { bounds } = toViewport(toRegion(CAMERA, FRAME), {
    ...FRAME,
    height: 400,
  });

  const region = toRegion(CAMERA, { ...FRAME, bottomPadding: 400 });

  expect(region.latitude).toBeCloseTo(bounds.north, 8);
});

test('a region is flatter than the view', () => {
  const region = toRegion(CAMERA, FRAME);

  const { north, south } = toViewport(region, FRAME).bounds;

  expect(region.latitudeDelta / (north - south)).toBeCloseTo(0.5);
});

test.each([0, 300])(
  'a camera survives the round trip with padding %i',
  bottomPadding => {
    const frame = { ...FRAME, bottomPadding };

    expect(toViewport(toRegion(CAMERA, frame), frame)).toMatchObject({
      center: { lat: expect.closeTo(47.07, 8), lng: expect.closeTo(15.44, 8) },
      zoom: expect.closeTo(14, 8),
    });
  },
);

test('a region across the antimeridian has a finite zoom', () => {
  const region = {
    latitude: 0,
    longitude: 180,
    latitudeDelta: 10,
    longitudeDelta: -315,
  };

  expect(toViewport(region, FRAME).zoom).toBeCloseTo(4);
});
