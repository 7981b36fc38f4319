import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import {
  createDeviceInGraz,
  publishTruck,
  restartDevice,
  setOffline,
  type Device,
} from '../../test/createDevice';
import { VIENNA } from '../../test/factories';
import { pressControl } from '../../test/press';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice } from '../../test/signIn';

async function renderFavourites(device?: Device) {
  await renderApp(device);
  await openScreen('Tabs', { screen: 'Favourites' });
}

function createFollowingDevice(truckId: string): Device {
  const device = createDeviceInGraz();
  device.services.favourites.toggleFavourite(truckId);
  return device;
}

describe('FavouritesScreen', () => {
  it('explains how to follow a truck', async () => {
    await renderFavourites();

    expect(
      await screen.findByText('Tap the heart on a truck to follow it'),
    ).toBeVisible();
  });

  it('shows the next appearance in another town while offline', async () => {
    const { truck } = publishTruck(
      {},
      {
        lat: VIENNA.lat,
        lng: VIENNA.lng,
        address: 'Karlsplatz 1, Wien',
        start: '2027-01-13T11:00:00+01:00',
        end: '2027-01-13T14:00:00+01:00',
      },
    );
    const device = createFollowingDevice(truck.id);
    await device.services.followedTrucks.syncSchedules();
    setOffline(device, true);

    await renderFavourites(restartDevice(device));

    expect(
      await screen.findByRole('button', {
        name: /^Murburger, Karlsplatz 1, Wien.*145 km.*Tomorrow · 11:00–14:00$/,
      }),
    ).toBeVisible();
  });

  it('shows a cached truck that is followed while offline', async () => {
    const { truck } = publishTruck();
    const device = createDeviceInGraz();
    await renderFavourites(device);

    await act(async () => {
      setOffline(device, true);
      device.services.favourites.toggleFavourite(truck.id);
    });

    expect(
      await screen.findByRole('button', { name: 'Unfollow Murburger' }),
    ).toBeVisible();
  });

  it('restores an unfollowed truck with Undo', async () => {
    const { truck } = publishTruck();
    await renderFavourites(createFollowingDevice(truck.id));

    fireEvent.press(
      await screen.findByRole('button', { name: 'Unfollow Murburger' }),
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(
      await screen.findByRole('button', { name: 'Unfollow Murburger' }),
    ).toBeVisible();
  });

  it('keeps a truck that was followed again before Undo', async () => {
    const { truck } = publishTruck();
    const device = createFollowingDevice(truck.id);
    const { favourites } = device.services;
    await renderFavourites(device);
    await pressControl('Unfollow Murburger');
    await act(async () => favourites.toggleFavourite(truck.id));

    await pressControl('Undo');

    expect(favourites.store.getState().truckIds).toEqual([truck.id]);
  });

  it("offers Retry when the account's favourites fail to load", async () => {
    inMemoryApi.on('get', '/favourites', () => {
      throw new ApiRefusal(500, { code: 'server_error' });
    });

    await renderFavourites(await createSignedInDevice());

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('says offline that the favourites are not saved yet', async () => {
    const device = await createSignedInDevice();
    setOffline(device, true);

    await renderFavourites(device);

    expect(
      await screen.findByText(
        'Your favourites aren’t saved on this device yet',
      ),
    ).toBeVisible();
  });

  it('offers a retry while offline with nothing saved', async () => {
    const device = await createSignedInDevice();
    setOffline(device, true);

    await renderFavourites(device);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });
});
