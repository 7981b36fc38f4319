import Geolocation from '@react-native-community/geolocation';

import { SECOND_MS } from '../constants/time.constants';
import type { LocationProvider } from '../types/device.types';
import type { Coordinates } from '../types/geo.types';

const POSITION_OPTIONS = {
  // The library's default is 10 minutes.
  timeout: 10 * SECOND_MS,
  maximumAge: 30 * SECOND_MS,
};

function readPosition(
  enableHighAccuracy: boolean,
): Promise<Coordinates | null> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { ...POSITION_OPTIONS, enableHighAccuracy },
    );
  });
}

export function createPositionReader(): Pick<LocationProvider, 'getPosition'> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    // Android uses one source per request. GPS fails indoors and with approximate permission; the
    // network position fails without coverage.
    getPosition: async ({ isPrecise = false } = {}) =>
      (await readPosition(isPrecise)) ?? readPosition(!isPrecise),
  };
}
