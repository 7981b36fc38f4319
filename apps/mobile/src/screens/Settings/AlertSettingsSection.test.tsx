import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeviceInGraz } from '../../../test/createDevice';
import { openScreen, renderApp } from '../../../test/renderApp';

async function switchOnAlerts(device = createDeviceInGraz()) {
  await renderApp(device);
  await openScreen('Settings');
  fireEvent.press(screen.getByRole('switch', { name: 'Nearby alerts' }));
  await screen.findByRole('switch', { name: 'Quiet hours' });
  return device;
}

describe('alert settings', () => {
  it('does not ask for the notification permission by itself', async () => {
    const { dependencies } = await renderApp();

    await openScreen('Settings');

    expect(dependencies.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('asks for the permission when alerts are switched on', async () => {
    const { dependencies } = await switchOnAlerts();

    expect(dependencies.notifications.requestPermission).toHaveBeenCalledTimes(
      1,
    );
  });

  it('links to the system settings when the permission is refused', async () => {
    const device = createDeviceInGraz();
    device.dependencies.notifications.checkPermission.mockResolvedValue(
      'blocked',
    );
    await switchOnAlerts(device);

    fireEvent.press(
      await screen.findByRole('button', { name: 'Open settings' }),
    );

    expect(device.dependencies.urlOpener.openSystemSettings).toHaveBeenCalled();
  });

  it('starts quiet hours at 21:00-07:00', async () => {
    const { services } = await switchOnAlerts();

    fireEvent.press(screen.getByRole('switch', { name: 'Quiet hours' }));

    await waitFor(() =>
      expect(services.settings.store.getState()).toMatchObject({
        quietFrom: '21:00',
        quietTo: '07:00',
      }),
    );
  });
});
