import Geolocation from '@react-native-community/geolocation';

import { createPositionReader } from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

test('never prompts and never runs in the background', () => {
  createPositionReader();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test('resolves with the coordinates', async () => {
  const position = createPositionReader().getPosition();
  const [onSuccess] = Geolocation.getCurrentPosition.mock.lastCall;

  onSuccess({ coords: { latitude: 47.07, longitude: 15.44, accuracy: 20 } });

  expect(await position).toEqual({ lat: 47.07, lng: 15.44 });
});

test('resolves with null after the timeout of 10 s', async () => {
  const position = createPositionReader().getPosition();
  const [, onError, options] = Geolocation.getCurrentPosition.mock.lastCall;

  onError({ code: 3, message: 'Location request timed out' });

  expect(options.timeout).toBe(10_000);
  expect(await position).toBeNull();
});
