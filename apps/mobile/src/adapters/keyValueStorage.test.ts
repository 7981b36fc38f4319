import { createKeyValueStorage } from './keyValueStorage';

// Under Jest, createMMKV returns the library's in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));

test('reads what was written', () => {
  const storage = createKeyValueStorage('device');

  storage.setString('settings', '{}');

  expect(storage.getString('settings')).toBe('{}');
});

test('reads undefined after a removal', () => {
  const storage = createKeyValueStorage('device');
  storage.setString('settings', '{}');

  storage.remove('settings');

  expect(storage.getString('settings')).toBeUndefined();
});
