import Geolocation from '@react-native-community/geolocation';

import { createPositionReader } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const GPS_POSITION = { lat: 47.07, lng: 15.44 };
const NETWORK_POSITION = { lat: 47.1, lng: 15.4 };

function mockPositions({ gps, network }) {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, { enableHighAccuracy }) => {
      const position = enableHighAccuracy ? gps : network;
      return position
        ? onSuccess({
            coords: { latitude: position.lat, longitude: position.lng },
          })
        : onError({ code: 3, message: 'Location request timed out' });
    },
  );
}

test('never prompts and never runs in the background', () => {
  createPositionReader();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test('prefers the network position', async () => {
  mockPositions({ gps: GPS_POSITION, network: NETWORK_POSITION });

  expect(await createPositionReader().getPosition()).toEqual(NETWORK_POSITION);
});

test('falls back to GPS without coverage', async () => {
  mockPositions({ gps: GPS_POSITION, network: null });

  expect(await createPositionReader().getPosition()).toEqual(GPS_POSITION);
});

test('prefers GPS for a precise position', async () => {
  mockPositions({ gps: GPS_POSITION, network: NETWORK_POSITION });

  const position = await createPositionReader().getPosition({
    isPrecise: true,
  });

  expect(position).toEqual(GPS_POSITION);
});

test('falls back to the network for a precise position indoors', async () => {
  mockPositions({ gps: null, network: NETWORK_POSITION });

  const position = await createPositionReader().getPosition({
    isPrecise: true,
  });

  expect(position).toEqual(NETWORK_POSITION);
});

test('resolves with null when both sources time out after 10 s', async () => {
  mockPositions({ gps: null, network: null });

  const position = await createPositionReader().getPosition();

  expect(Geolocation.getCurrentPosition.mock.lastCall[2].timeout).toBe(10_000);
  expect(position).toBeNull();
});
