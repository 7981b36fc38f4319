import type { ComponentType } from 'react';

import type { DateTimePickerProps } from './dateTimePicker.types';
import type {
  Clipboard,
  CrashReporter,
  Dialogs,
  ImagePicker,
  KeyValueStorage,
  Locale,
  LocationProvider,
  NativeTheme,
  NetworkStatus,
  Passkeys,
  ShareSheet,
  TokenStorage,
  UrlOpener,
} from './device.types';
import type { MapViewProps } from './map.types';
import type { BackgroundRefresh, Notifications } from './notifications.types';

/** Everything that the entry point supplies to the app. */
export interface Dependencies {
  apiBaseUrl: string;
  /** Selects the URL scheme of the map app that Navigate opens. */
  mapAppPlatform: 'ios' | 'android';
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Data that exists only on this device: settings, favourites and their queue. */
  deviceStorage: KeyValueStorage;
  /** Server data that can be fetched again. */
  cacheStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  location: LocationProvider;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  backgroundRefresh: BackgroundRefresh;
  imagePicker: ImagePicker;
  passkeys: Passkeys;
  clipboard: Clipboard;
  urlOpener: UrlOpener;
  shareSheet: ShareSheet;
  dialogs: Dialogs;
  locale: Locale;
  nativeTheme: NativeTheme;
  crashReporter: CrashReporter;
}
