import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { DeviceStorageKey } from '../constants/storage.constants';
import type { KeyValueStorage, TokenStorage } from '../types/device.types';

const KEYCHAIN_ENTRY = { service: 'com.foodtruckfinder.app.session' };
const USERNAME = 'session';
const HAS_TOKENS_KEY: DeviceStorageKey = 'hasKeychainTokens';

export function createTokenStorage(
  deviceStorage: KeyValueStorage,
): TokenStorage {
  async function clear(): Promise<void> {
    deviceStorage.remove(HAS_TOKENS_KEY);
    await resetGenericPassword(KEYCHAIN_ENTRY);
  }

  return {
    clear,
    async load() {
      // The iOS keychain outlives an uninstall and `deviceStorage` does not, which exposes stale tokens.
      if (!deviceStorage.getString(HAS_TOKENS_KEY)) {
        await clear();
        return null;
      }
      const credentials = await getGenericPassword(KEYCHAIN_ENTRY);
      return credentials ? JSON.parse(credentials.password) : null;
    },
    async save(tokens) {
      await setGenericPassword(USERNAME, JSON.stringify(tokens), {
        ...KEYCHAIN_ENTRY,
        // Background refresh runs while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      deviceStorage.setString(HAS_TOKENS_KEY, 'true');
    },
  };
}
