import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { App } from '../../App';
import { createDeviceInGraz } from '../../test/createDevice';
import { AppNavigation } from '../navigation/AppNavigation';

jest.mock('../navigation/AppNavigation', () => ({ AppNavigation: jest.fn() }));

const RENDER_ERROR = new Error('truck is undefined');

async function renderCrashedApp() {
  const device = createDeviceInGraz();
  await device.services.sync.requestSync();
  // React logs the errors that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  AppNavigation.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  render(<App dependencies={device.dependencies} />);
  await screen.findByText('Something went wrong');
  AppNavigation.mockImplementation(() => <Text>Map</Text>);
  return device;
}

test('reports a rendering error', async () => {
  const { dependencies } = await renderCrashedApp();

  expect(dependencies.crashReporter.reportError).toHaveBeenCalledWith(
    RENDER_ERROR,
  );
});

test('returns to the app', async () => {
  await renderCrashedApp();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Map')).toBeOnTheScreen();
});

test('discards the cache, which may hold the cause', async () => {
  const { services } = await renderCrashedApp();
  expect(services.cache.store.getState().snapshot).not.toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Reload saved trucks' }));

  expect(services.cache.store.getState().snapshot).toBeNull();
});
