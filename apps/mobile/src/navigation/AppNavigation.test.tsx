import { act, screen } from '@testing-library/react-native';

import { createDeviceInGraz, publishTruck } from '../../test/createDevice';
import { openScreen, renderApp } from '../../test/renderApp';
import { navigationRef } from './navigationRef';

describe('alert taps', () => {
  it('opens the truck of a tapped alert', async () => {
    const { truck } = publishTruck();
    const { dependencies } = await renderApp();

    await act(async () => dependencies.notifications.press(truck.id));

    expect(
      await screen.findByRole('heading', { name: truck.name }),
    ).toBeOnTheScreen();
  });

  it('opens the truck once, above the tabs, when the tap launched the app', async () => {
    const { truck } = publishTruck();
    const device = createDeviceInGraz();
    device.dependencies.notifications.subscribeToPresses = listener => {
      listener(truck.id);
      return () => {};
    };

    await renderApp(device);

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'TruckProfile', params: { truckId: truck.id } },
    ]);
  });

  it('closes a modal before it opens the truck', async () => {
    const { truck } = publishTruck();
    const { dependencies } = await renderApp();
    await openScreen('Filters');

    await act(async () => dependencies.notifications.press(truck.id));

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'TruckProfile' },
    ]);
  });

  it('opens the map when launched from the icon', async () => {
    await renderApp();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Map');
  });
});
