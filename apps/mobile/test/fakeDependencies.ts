import type { Dependencies } from '../src/types/dependencies.types';
import type {
  PermissionStatus,
  SessionTokens,
} from '../src/types/device.types';
import type { ScheduledNotification } from '../src/types/notifications.types';
import { offsetFromGraz } from './factories';
import { FakeDateTimePicker, FakeMapView } from './fakeComponents';

export function createFakeStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getString: (key: string) => values.get(key),
    setString: (key: string, value: string) => void values.set(key, value),
    remove: (key: string) => void values.delete(key),
  };
}

function createFakeTokenStorage() {
  let storedTokens: SessionTokens | null = null;
  return {
    load: async () => storedTokens,
    save: async (tokens: SessionTokens) => void (storedTokens = tokens),
    clear: async () => void (storedTokens = null),
  };
}

function createFakeNetworkStatus() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

function createFakePermission() {
  return {
    checkPermission: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
    requestPermission: jest.fn(
      async (): Promise<PermissionStatus> => 'granted',
    ),
  };
}

function createFakeNotifications() {
  const listeners = new Set<(truckId: string) => void>();
  const notifications = {
    ...createFakePermission(),
    scheduled: [] as readonly ScheduledNotification[],
    display: jest.fn(async () => {}),
    async replaceScheduled(scheduled: readonly ScheduledNotification[]) {
      notifications.scheduled = scheduled;
    },
    subscribeToPresses(listener: (truckId: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    press: (truckId: string) =>
      listeners.forEach(listener => listener(truckId)),
  };
  return notifications;
}

/** A dialog resolves with its first action unless a test overrides `showDialog`. */
export function createFakeDependencies() {
  return {
    apiBaseUrl: 'http://api.test',
    mapAppPlatform: 'ios',
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    deviceStorage: createFakeStorage(),
    cacheStorage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    location: {
      ...createFakePermission(),
      getPosition: jest.fn().mockResolvedValue(offsetFromGraz(200)),
    },
    networkStatus: createFakeNetworkStatus(),
    notifications: createFakeNotifications(),
    backgroundRefresh: {
      enable: jest.fn(async () => {}),
      disable: jest.fn(async () => {}),
    },
    imagePicker: { pickImage: jest.fn().mockResolvedValue(null) },
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn(),
      getCredential: jest.fn(),
    },
    clipboard: { setText: jest.fn() },
    urlOpener: {
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    shareSheet: { shareText: jest.fn(async () => {}) },
    dialogs: {
      showDialog: jest
        .fn()
        .mockImplementation(async ({ actions }) => actions[0].value),
    },
    locale: {
      getLanguageTags: () => ['en-GB'],
      getTimezone: () => 'Europe/Vienna',
    },
    nativeTheme: { setPreference: jest.fn() },
    crashReporter: { reportError: jest.fn() },
  } satisfies Dependencies;
}

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;
