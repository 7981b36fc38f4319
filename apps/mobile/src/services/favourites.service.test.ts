import { ApiRefusal } from '../../test/api/ApiRefusal';
import { FAULTS, inMemoryApi } from '../../test/api/inMemoryApi';
import {
  createDeviceInGraz,
  restartDevice,
  type Device,
} from '../../test/createDevice';
import { createSignedInDevice, signIn } from '../../test/signIn';

const getDeviceIds = ({ services }: Device) =>
  services.favourites.store.getState().truckIds;
const getAccountIds = (email = 'eater@example.com') => [
  ...inMemoryApi.accounts.getOrCreateAccount(email).favouriteIds,
];
const syncFavourites = ({ services }: Device) =>
  services.favourites.syncFavourites();
const listToggleRequests = () =>
  inMemoryApi.requests
    .filter(({ url }) => url.startsWith('/favourites/'))
    .map(({ method, url }) => `${method} ${url}`);

async function toggleFavourites(device: Device, truckIds: string[]) {
  truckIds.forEach(device.services.favourites.toggleFavourite);
  await syncFavourites(device);
}

async function toggleWhileOffline(device: Device, truckIds: string[]) {
  inMemoryApi.fault = 'unreachable';
  await toggleFavourites(device, truckIds);
  inMemoryApi.fault = null;
  inMemoryApi.requests = [];
}

describe('favourites without an account', () => {
  it('survive a restart', async () => {
    const device = createDeviceInGraz();

    await toggleFavourites(device, ['a', 'b', 'a']);

    expect(getDeviceIds(restartDevice(device))).toEqual(['b']);
  });

  it('merge with those of the account at sign-in', async () => {
    const device = createDeviceInGraz();
    await toggleFavourites(device, ['local']);

    (await signIn(device)).favouriteIds.add('remote');
    await syncFavourites(device);

    expect(getAccountIds()).toEqual(['remote', 'local']);
    expect(getDeviceIds(device)).toEqual(['remote', 'local']);
  });
});

describe('favourites queue', () => {
  it('replays the last toggle per truck, in order, after a restart', async () => {
    const device = await createSignedInDevice();
    await toggleWhileOffline(device, ['a', 'b', 'c', 'a']);

    await syncFavourites(restartDevice(device));

    expect(listToggleRequests()).toEqual([
      'put /favourites/b',
      'put /favourites/c',
      'delete /favourites/a',
    ]);
  });

  it('survives clearing the cache', async () => {
    const device = await createSignedInDevice();
    await toggleWhileOffline(device, ['a']);

    device.services.cache.clearCache();
    await syncFavourites(restartDevice(device));

    expect(getAccountIds()).toEqual(['a']);
  });

  it.each(FAULTS)(
    'keeps the toggles and the session during %s',
    async fault => {
      const device = await createSignedInDevice();
      inMemoryApi.fault = fault;

      await toggleFavourites(device, ['a', 'b']);

      expect(getDeviceIds(device)).toEqual(['a', 'b']);
      expect(device.services.favourites.countUnsentToggles()).toBe(2);
    },
  );

  it.each(FAULTS)('delivers the toggles after %s', async fault => {
    const device = await createSignedInDevice();
    inMemoryApi.fault = fault;
    await toggleFavourites(device, ['a', 'b']);
    inMemoryApi.fault = null;

    await syncFavourites(device);

    expect(getAccountIds()).toEqual(['a', 'b']);
    expect(getDeviceIds(device)).toEqual(['a', 'b']);
  });

  it('drops the toggle of a truck that is gone', async () => {
    const device = await createSignedInDevice();
    inMemoryApi.on('put', '/favourites/{truck_id}', () => {
      throw new ApiRefusal(404, { code: 'truck_gone' });
    });

    await toggleFavourites(device, ['a']);

    expect(getDeviceIds(device)).toEqual([]);
  });

  it.each([
    [429, 'throttled'],
    [404, 'not_found'],
  ])('keeps a toggle that is refused with %i %s', async (status, code) => {
    const device = await createSignedInDevice();
    inMemoryApi.on('put', '/favourites/{truck_id}', () => {
      throw new ApiRefusal(status, { code });
    });

    await toggleFavourites(device, ['a']);

    expect(device.services.favourites.countUnsentToggles()).toBe(1);
  });

  it('sends a toggle made while the previous one was in flight', async () => {
    const device = await createSignedInDevice();
    inMemoryApi.on('put', '/favourites/{truck_id}', () =>
      device.services.favourites.toggleFavourite('a'),
    );

    await toggleFavourites(device, ['a']);

    expect(listToggleRequests()).toEqual([
      'put /favourites/a',
      'delete /favourites/a',
    ]);
  });

  it('keeps a toggle made while the list was loading', async () => {
    const device = await createSignedInDevice();
    inMemoryApi.on('get', '/favourites', () => {
      inMemoryApi.fault = 'unreachable';
      device.services.favourites.toggleFavourite('a');
      return { results: [], nextCursor: null };
    });

    await syncFavourites(device);

    expect(getDeviceIds(device)).toEqual(['a']);
  });

  it('loads every page of the list', async () => {
    const device = await createSignedInDevice();
    inMemoryApi.on('get', '/favourites', ({ query }) => ({
      results: [{ truckId: query?.cursor ?? 'first', createdAt: '' }],
      nextCursor: query?.cursor ? null : 'second',
    }));

    await syncFavourites(device);

    expect(getDeviceIds(device)).toEqual(['first', 'second']);
  });
});

describe('favourites on two devices', () => {
  it('are not restored by a device that missed a removal', async () => {
    const phone = await createSignedInDevice();
    const tablet = await createSignedInDevice();
    await toggleFavourites(phone, ['a']);
    await syncFavourites(tablet);
    await toggleWhileOffline(tablet, ['b']);
    await toggleFavourites(phone, ['a']);

    await syncFavourites(restartDevice(tablet));

    expect(getAccountIds()).toEqual(['b']);
  });

  it('lose a truck that the other device removed', async () => {
    const phone = await createSignedInDevice();
    const tablet = await createSignedInDevice();
    await toggleFavourites(phone, ['a']);
    await syncFavourites(tablet);
    await toggleFavourites(phone, ['a']);

    await syncFavourites(tablet);

    expect(getDeviceIds(tablet)).toEqual([]);
  });
});

describe('favourites after a session has ended', () => {
  it.each(['signedOut', 'accountDeleted'] as const)(
    'leave no trace on the device after %s',
    async reason => {
      const device = await createSignedInDevice();
      await toggleWhileOffline(device, ['a']);

      await device.services.session.endSession(reason);

      expect(device.services.favourites.store.getState()).toEqual(
        createDeviceInGraz().services.favourites.store.getState(),
      );
    },
  );

  it('wait for the same account after a forced sign-out', async () => {
    const device = await createSignedInDevice();
    await toggleWhileOffline(device, ['a']);
    await device.services.session.endSession('expired');
    const restartedDevice = restartDevice(device);

    await signIn(restartedDevice);
    await syncFavourites(restartedDevice);

    expect(getAccountIds()).toEqual(['a']);
  });

  it('never replay into another account', async () => {
    const device = await createSignedInDevice();
    await toggleWhileOffline(device, ['a']);
    await device.services.session.endSession('expired');

    await signIn(device, { email: 'other@example.com' });
    await syncFavourites(device);

    expect(getAccountIds('other@example.com')).toEqual([]);
  });

  it('stop replaying when the account changes during a request', async () => {
    const device = await createSignedInDevice();
    inMemoryApi.on('put', '/favourites/{truck_id}', async () => {
      await device.services.session.endSession('expired');
      await signIn(device, { email: 'other@example.com' });
    });

    await toggleFavourites(device, ['a', 'b']);

    expect(listToggleRequests()).toEqual(['put /favourites/a']);
  });
});
