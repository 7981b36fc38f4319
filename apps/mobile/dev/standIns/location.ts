import type {
  LocationProvider,
  PermissionStatus,
} from '../../src/types/device.types';
import type { Coordinates } from '../../src/types/geo.types';

const POSITION_TIMEOUT_MS = 10_000;

const PERMISSION_STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

async function checkPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_STATUSES[state];
}

function getPosition(): Promise<Coordinates | null> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

export const locationProvider: LocationProvider = {
  checkPermission,
  getPosition,
  async requestPermission() {
    // A browser prompts only when a position is requested.
    await getPosition();
    return checkPermission();
  },
};
