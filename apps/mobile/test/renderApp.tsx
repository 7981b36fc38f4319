import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createDeviceInGraz, type Device } from './createDevice';
import { runUntilSettled } from './runUntilSettled';

/** Launches the whole app and waits for its first sync to succeed or fail. */
export async function renderApp(
  device: Device = createDeviceInGraz(),
): Promise<Device> {
  render(<App dependencies={device.dependencies} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await runUntilSettled(() => device.services.sync.requestSync());
  return device;
}

export async function openScreen(
  ...route: Parameters<typeof navigationRef.navigate>
): Promise<void> {
  await act(async () => navigationRef.navigate(...route));
}
