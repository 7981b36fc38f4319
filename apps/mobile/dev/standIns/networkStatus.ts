import type { NetworkStatus } from '../../src/types/device.types';

export const networkStatus: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
