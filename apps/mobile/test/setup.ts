import { notifyManager } from '@tanstack/react-query';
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
// The default, a zero timeout, would deliver a query's result after the `act` that caused it.
notifyManager.setScheduler(queueMicrotask);
axios.defaults.adapter = inMemoryApi.handleRequest;
Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(() => {
  // A service test awaits the API client's retry delays. In a component test time passes only
  // inside `act` and `findBy…`, so no timer fires between two steps, however slow the machine is.
  const isComponentTest = expect.getState().testPath?.endsWith('.tsx');
  jest.useFakeTimers({
    now: NOW_MS,
    advanceTimers: !isComponentTest,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  inMemoryApi.reset();
  FakeWebSocket.instances = [];
});

afterEach(() => {
  jest.clearAllTimers();
});
