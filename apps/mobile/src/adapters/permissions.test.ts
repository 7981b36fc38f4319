import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { locationPermission, notificationPermission } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

test.each([
  ['ios', [LOCATION_WHEN_IN_USE]],
  ['android', [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
])('requests only foreground location on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await locationPermission.requestPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith(expected);
});

test('accepts approximate location on Android', async () => {
  requestMultiple.mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await locationPermission.requestPermission()).toBe('granted');
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the location status %s as %s', async (status, expected) => {
  checkMultiple.mockResolvedValueOnce({ [LOCATION_WHEN_IN_USE]: status });

  expect(await locationPermission.checkPermission()).toBe(expected);
});

test('reports the notification status', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await notificationPermission.checkPermission()).toBe('blocked');
});

test('requests alerts with sound', async () => {
  await notificationPermission.requestPermission();

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});
