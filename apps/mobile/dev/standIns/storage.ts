import type {
  KeyValueStorage,
  TokenStorage,
} from '../../src/types/device.types';

const TOKENS_KEY = 'tokens';

export function createKeyValueStorage(namespace: string): KeyValueStorage {
  const qualifyKey = (key: string) => `${namespace}:${key}`;
  return {
    getString: key => localStorage.getItem(qualifyKey(key)) ?? undefined,
    setString: (key, value) => localStorage.setItem(qualifyKey(key), value),
    remove: key => localStorage.removeItem(qualifyKey(key)),
  };
}

export const tokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  save: async tokens =>
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};
