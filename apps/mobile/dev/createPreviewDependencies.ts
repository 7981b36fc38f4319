import type { Dependencies } from '../src/types/dependencies.types';
import { showBanner } from './standIns/banner';
import { DateTimePicker } from './standIns/DateTimePicker';
import { dialogs } from './standIns/dialogs';
import { imagePicker } from './standIns/imagePicker';
import { locationProvider } from './standIns/location';
import { MapView } from './standIns/map/MapView';
import { networkStatus } from './standIns/networkStatus';
import { createNotifications } from './standIns/notifications';
import { passkeys } from './standIns/passkeys';
import { createKeyValueStorage, tokenStorage } from './standIns/storage';
import { urlOpener } from './standIns/urlOpener';

export function createPreviewDependencies(apiBaseUrl: string): Dependencies {
  return {
    apiBaseUrl,
    mapAppPlatform: 'android',
    MapView,
    DateTimePicker,
    deviceStorage: createKeyValueStorage('device'),
    cacheStorage: createKeyValueStorage('cache'),
    tokenStorage,
    location: locationProvider,
    networkStatus,
    notifications: createNotifications(),
    // A closed browser tab runs no tasks.
    backgroundRefresh: { enable: async () => {}, disable: async () => {} },
    imagePicker,
    passkeys,
    clipboard: { setText: text => void navigator.clipboard.writeText(text) },
    urlOpener,
    shareSheet: {
      shareText: async ({ title, message }) =>
        showBanner({ id: 'share', title: `Share: ${title}`, body: message }),
    },
    dialogs,
    locale: {
      getLanguageTags: () => [...navigator.languages],
      getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    nativeTheme: {
      setPreference(preference) {
        document.documentElement.style.colorScheme =
          preference === 'system' ? '' : preference;
      },
    },
    crashReporter: { reportError: error => console.error(error) },
  };
}
