import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../types/device.types';

export function createNetworkStatus(): NetworkStatus {
  // The default polls a Google URL on iOS. The app's own requests show whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
