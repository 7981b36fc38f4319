import Geolocation from '@react-native-community/geolocation';

import { SECOND_MS } from '../constants/time.constants';
import type { LocationProvider } from '../types/device.types';

const POSITION_OPTIONS = {
  // The library's default is 10 minutes.
  timeout: 10 * SECOND_MS,
  maximumAge: 30 * SECOND_MS,
  // On Android, high accuracy means GPS only, which fails indoors and with approximate permission.
  enableHighAccuracy: false,
};

export function createPositionReader(): Pick<LocationProvider, 'getPosition'> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    getPosition: () =>
      new Promise(resolve => {
        Geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ lat: coords.latitude, lng: coords.longitude }),
          () => resolve(null),
          POSITION_OPTIONS,
        );
      }),
  };
}
