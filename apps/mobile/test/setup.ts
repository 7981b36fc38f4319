import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { setUpTests } from 'react-native-reanimated';

import { inMemoryApi } from './api/inMemoryApi';
import { NOW_MS } from './factories';
import { FakeWebSocket } from './FakeWebSocket';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
axios.defaults.adapter = inMemoryApi.handleRequest;
Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(() => {
  // Fake timers that also follow real time: the date is fixed, and `findBy…` skips retry delays.
  jest.useFakeTimers({
    now: NOW_MS,
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  inMemoryApi.reset();
  FakeWebSocket.instances = [];
});

afterEach(() => {
  jest.clearAllTimers();
});
