import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../types/device.types';

/** Each `id` has its own file, so a corrupt cache cannot take the settings with it. */
export function createKeyValueStorage(id: string): KeyValueStorage {
  const storage = createMMKV({ id });
  return {
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    remove: key => void storage.remove(key),
  };
}
