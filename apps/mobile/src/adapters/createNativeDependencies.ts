import { Platform } from 'react-native';

import type { Dependencies } from '../types/dependencies.types';
import { backgroundRefresh } from './backgroundRefresh';
import { readBuildConfig } from './buildConfig';
import { clipboard } from './clipboard';
import { startCrashReporter } from './crashReporter';
import { DateTimePicker } from './dateTimePicker/DateTimePicker';
import { dialogs } from './dialogs';
import { createPositionReader } from './geolocation';
import { imagePicker } from './imagePicker';
import { createKeyValueStorage } from './keyValueStorage';
import { locale } from './locale';
import { MapView } from './map/MapView';
import { nativeTheme } from './nativeTheme';
import { createNetworkStatus } from './networkStatus';
import { createNotificationPresenter } from './notifications';
import { passkeys } from './passkeys';
import { locationPermission, notificationPermission } from './permissions';
import { shareSheet } from './shareSheet';
import { createTokenStorage } from './tokenStorage';
import { urlOpener } from './urlOpener';

export function createNativeDependencies(): Dependencies {
  const { apiUrl, sentryDsn } = readBuildConfig();
  // First, so that a failure of any other adapter is reported.
  const crashReporter = startCrashReporter(sentryDsn);
  const deviceStorage = createKeyValueStorage('device');

  return {
    apiBaseUrl: apiUrl,
    mapAppPlatform: Platform.OS === 'ios' ? 'ios' : 'android',
    MapView,
    DateTimePicker,
    deviceStorage,
    cacheStorage: createKeyValueStorage('cache'),
    tokenStorage: createTokenStorage(deviceStorage),
    location: { ...locationPermission, ...createPositionReader() },
    networkStatus: createNetworkStatus(),
    notifications: {
      ...notificationPermission,
      ...createNotificationPresenter(),
    },
    backgroundRefresh,
    imagePicker,
    passkeys,
    clipboard,
    urlOpener,
    shareSheet,
    dialogs,
    locale,
    nativeTheme,
    crashReporter,
  };
}
