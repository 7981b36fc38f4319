import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

import type { LocationProvider, PermissionStatus } from '../types/device.types';

type PermissionMethods = Pick<
  LocationProvider,
  'checkPermission' | 'requestPermission'
>;

function listLocationPermissions(): Permission[] {
  // Android lets the user grant only the coarse one, which is enough.
  return Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

/** `unavailable` (Location Services off) counts as blocked: only the system settings change it. */
function selectBestStatus(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

/** On Android, only a request can report `blocked`; a check reports `denied`. */
export const locationPermission: PermissionMethods = {
  async checkPermission() {
    const statuses = await checkMultiple(listLocationPermissions());
    return selectBestStatus(Object.values(statuses));
  },
  async requestPermission() {
    const statuses = await requestMultiple(listLocationPermissions());
    return selectBestStatus(Object.values(statuses));
  },
};

export const notificationPermission: PermissionMethods = {
  async checkPermission() {
    const { status } = await checkNotifications();
    return selectBestStatus([status]);
  },
  async requestPermission() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return selectBestStatus([status]);
  },
};
