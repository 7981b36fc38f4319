import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';

import { MapView } from './MapView';
import { toRegion } from './regions';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const CAMERA = { center: { lat: 47.07, lng: 15.44 }, zoom: 14 };
const OTHER_CAMERA = { center: { lat: 48.2, lng: 16.37 }, zoom: 12 };
const FRAME = { width: 390, height: 844, bottomPadding: 0 };
const COORDINATE = { latitude: 47.1, longitude: 15.5 };
const MARKER = {
  id: 'pin',
  contentKey: 'open',
  content: <Text>2</Text>,
  position: CAMERA.center,
  width: 40,
  height: 60,
  accessibilityLabel: '2 trucks',
};

const animateToRegion = jest
  .spyOn(NativeMap.prototype, 'animateToRegion')
  .mockImplementation();

const getNativeMap = () => screen.UNSAFE_getByType(NativeMap);
const getNativeMarker = () => screen.UNSAFE_getByType(Marker);
const reportMapReady = () => act(() => getNativeMap().instance._onMapReady());

function renderMap(props = {}) {
  const ref = createRef();
  const createMap = changes => (
    <MapView
      ref={ref}
      initialCamera={CAMERA}
      markers={[]}
      colorScheme="light"
      accessibilityLabel="Map"
      {...props}
      {...changes}
    />
  );
  render(createMap({}));
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: FRAME },
  });
  return { ref, updateProps: changes => screen.rerender(createMap(changes)) };
}

beforeEach(() => animateToRegion.mockClear());

test('reports the viewport once the map is ready', () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  reportMapReady();

  expect(onViewportChange.mock.lastCall[0].zoom).toBeCloseTo(14);
});

test('animates to a camera', () => {
  const { ref } = renderMap();
  reportMapReady();

  ref.current.moveCamera(OTHER_CAMERA, { isAnimated: true });

  expect(animateToRegion).toHaveBeenLastCalledWith(
    toRegion(OTHER_CAMERA, FRAME),
    300,
  );
});

test('defers a camera until the map is ready', () => {
  const { ref } = renderMap();
  ref.current.moveCamera(OTHER_CAMERA, { isAnimated: true });

  reportMapReady();

  expect(animateToRegion.mock.calls).toEqual([
    [toRegion(OTHER_CAMERA, FRAME), 0],
  ]);
});

test('keeps the camera when the theme changes', () => {
  const { ref, updateProps } = renderMap();
  reportMapReady();
  ref.current.moveCamera(OTHER_CAMERA, { isAnimated: true });

  updateProps({ colorScheme: 'dark' });
  fireEvent(getNativeMap(), 'regionChangeComplete', toRegion(CAMERA, FRAME));
  reportMapReady();

  expect(animateToRegion).toHaveBeenLastCalledWith(
    toRegion(OTHER_CAMERA, FRAME),
    0,
  );
});

test('removes a map that is covered before it is ready', () => {
  const { updateProps } = renderMap();

  updateProps({ isVisible: false });

  expect(screen.UNSAFE_queryByType(NativeMap)).toBeNull();
});

test('keeps a map that is covered after it is ready', () => {
  const { updateProps } = renderMap();
  reportMapReady();

  updateProps({ isVisible: false });

  expect(screen.UNSAFE_queryByType(NativeMap)).not.toBeNull();
});

describe('when the bottom inset changes on Android', () => {
  const PADDED_FRAME = { ...FRAME, bottomPadding: 200 };
  let replacedPlatform;

  function renderMapAndChangeInset() {
    const { ref, updateProps } = renderMap();
    reportMapReady();
    updateProps({ bottomInset: PADDED_FRAME.bottomPadding });
    return ref;
  }

  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedPlatform.restore());

  test('keeps the camera', () => {
    renderMapAndChangeInset();

    expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(
      toRegion(CAMERA, PADDED_FRAME).latitude,
      6,
    );
  });

  test('moves the camera without an animation', () => {
    const ref = renderMapAndChangeInset();

    ref.current.moveCamera(OTHER_CAMERA, { isAnimated: true });

    expect(animateToRegion).toHaveBeenLastCalledWith(
      toRegion(OTHER_CAMERA, PADDED_FRAME),
      0,
    );
  });

  test('animates again once the map has reported its region', () => {
    const ref = renderMapAndChangeInset();
    fireEvent(
      getNativeMap(),
      'regionChangeComplete',
      toRegion(CAMERA, PADDED_FRAME),
    );

    ref.current.moveCamera(OTHER_CAMERA, { isAnimated: true });

    expect(animateToRegion).toHaveBeenLastCalledWith(
      toRegion(OTHER_CAMERA, PADDED_FRAME),
      300,
    );
  });
});

test('reports a press on the map', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  getNativeMap().props.onPress({ nativeEvent: { coordinate: COORDINATE } });

  expect(onPress).toHaveBeenCalledWith({ lat: 47.1, lng: 15.5 });
});

test("does not report a marker's press as a press on the map", () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  getNativeMap().props.onPress({
    nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('anchors a marker for both map providers', () => {
  renderMap({ markers: [{ ...MARKER, anchorY: 1 }] });

  reportMapReady();

  expect(getNativeMarker().props).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -30 },
  });
});

test('reports a press on a marker', () => {
  const onPress = jest.fn();
  renderMap({ markers: [{ ...MARKER, onPress }] });
  reportMapReady();

  getNativeMarker().props.onPress();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('reports where a marker was dragged', () => {
  const onDragEnd = jest.fn();
  renderMap({ markers: [{ ...MARKER, onDragEnd }] });
  reportMapReady();

  fireEvent(getNativeMarker(), 'dragEnd', {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 47.1, lng: 15.5 });
});

test('stops tracking a marker once it is drawn', () => {
  renderMap({ markers: [MARKER] });
  reportMapReady();

  act(() => jest.runOnlyPendingTimers());

  expect(getNativeMarker().props.tracksViewChanges).toBe(false);
});

test('draws a marker again when its content changes', () => {
  const { updateProps } = renderMap({ markers: [MARKER] });
  reportMapReady();
  act(() => jest.runOnlyPendingTimers());

  updateProps({ markers: [{ ...MARKER, contentKey: 'soldOut' }] });

  expect(getNativeMarker().props.tracksViewChanges).toBe(true);
});
