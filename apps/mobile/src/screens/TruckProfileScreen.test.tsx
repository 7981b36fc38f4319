import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import {
  createDeviceInGraz,
  publishTruck,
  restartDevice,
  setOffline,
} from '../../test/createDevice';
import { createMenuItem, createSyncResponse } from '../../test/factories';
import { openScreen, renderApp } from '../../test/renderApp';

async function renderProfile(truckId, device?) {
  const renderedDevice = await renderApp(device);
  await openScreen('TruckProfile', { truckId });
  return renderedDevice;
}

async function selectMenuAction(name) {
  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('TruckProfileScreen', () => {
  it('shows the categories, price level and payment note', async () => {
    const { truck } = publishTruck({
      categories: ['burger', 'regional'],
      priceLevel: 2,
      paymentNote: 'Card and cash',
    });

    await renderProfile(truck.id);

    expect(
      screen.getByText('Burger · Regional · €€ · Card and cash'),
    ).toBeOnTheScreen();
  });

  it('collapses a short description of many lines', async () => {
    const { truck } = publishTruck({
      description: 'Beef\nBuns\nFries\nSlaw\nBeer',
    });

    await renderProfile(truck.id);

    expect(screen.getByRole('button', { name: 'Read more' })).toBeOnTheScreen();
  });

  it('shows the cached menu while the server has not answered', async () => {
    const { truck } = publishTruck({
      menu: [createMenuItem({ allergens: ['milk', 'gluten'] })],
    });
    inMemoryApi.on('get', '/trucks/{truck_id}', () => new Promise(() => {}));

    await renderProfile(truck.id);

    expect(screen.getByText('Contains: Gluten, Milk')).toBeOnTheScreen();
  });

  it('shows a followed truck from outside the area after an offline restart', async () => {
    const { truck } = publishTruck({}, { placeLabel: 'Karlsplatz' });
    inMemoryApi.on('get', '/sync', () => createSyncResponse());
    const device = createDeviceInGraz();
    device.services.favourites.toggleFavourite(truck.id);
    await device.services.followedTrucks.syncSchedules();
    setOffline(device, true);

    await renderProfile(truck.id, restartDevice(device));

    expect(
      screen.getByRole('button', { name: 'Navigate to Karlsplatz' }),
    ).toBeOnTheScreen();
  });

  it('hands an appearance to the map app', async () => {
    const { truck } = publishTruck();
    const { dependencies } = await renderProfile(truck.id);

    await act(async () =>
      fireEvent.press(
        screen.getByRole('button', { name: 'Navigate to Hauptplatz' }),
      ),
    );

    expect(dependencies.urlOpener.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('47.0707'),
    );
  });

  it('offers no navigation to a cancelled appearance', async () => {
    const { truck } = publishTruck(
      {},
      { status: 'cancelled', cancelledAt: '2027-01-12T09:00:00Z' },
    );

    await renderProfile(truck.id);

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Navigate to Hauptplatz' }),
    ).toBeNull();
  });

  it('reports a cached truck that the server no longer has', async () => {
    const { truck } = publishTruck();
    await renderApp();
    inMemoryApi.records.trucks = [];

    await openScreen('TruckProfile', { truckId: truck.id });

    expect(
      await screen.findByText('This truck is no longer listed'),
    ).toBeOnTheScreen();
  });

  it('shares a link to the truck', async () => {
    const { truck } = publishTruck({ name: 'Truly Food & More' });
    const { dependencies } = await renderProfile(truck.id);

    await selectMenuAction('Share');

    await waitFor(() =>
      expect(dependencies.shareSheet.shareText).toHaveBeenCalledWith({
        title: 'Truly Food & More',
        message: `Truly Food & More on Foodtruck Finder: foodtruckfinder://trucks/${truck.id}`,
      }),
    );
  });

  it('hides the truck on this device', async () => {
    const { truck } = publishTruck();
    const { services } = await renderProfile(truck.id);

    await selectMenuAction('Hide on this device');

    await screen.findByRole('button', { name: 'Show again' });
    expect(services.settings.store.getState().hiddenTrucks).toEqual([
      { id: truck.id, name: 'Murburger' },
    ]);
  });
});
