import { Linking } from 'react-native';

import { linking } from './linking';

const TRUCK_URL = 'foodtruckfinder://trucks/1';
const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
});

test('returns the launch URL however long it takes to arrive', async () => {
  Linking.getInitialURL.mockReturnValue(
    new Promise(resolve => setTimeout(resolve, 2000, TRUCK_URL)),
  );

  const initialUrl = linking.getInitialURL();
  await jest.advanceTimersByTimeAsync(2000);

  expect(await initialUrl).toBe(TRUCK_URL);
});

test('returns a URL that arrived as an event before the navigator mounted', async () => {
  emitUrlEvent({ url: TRUCK_URL });

  expect(await linking.getInitialURL()).toBe(TRUCK_URL);
});

test('does not return that URL to a remounted navigator', async () => {
  emitUrlEvent({ url: TRUCK_URL });
  await linking.getInitialURL();

  expect(await linking.getInitialURL()).toBeNull();
});
