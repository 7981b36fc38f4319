import { ApiRefusal } from '../../test/api/ApiRefusal';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import {
  createDeviceInGraz,
  publishTruck,
  restartDevice,
  type Device,
} from '../../test/createDevice';
import { createSyncResponse, GRAZ, VIENNA } from '../../test/factories';

const getSnapshot = ({ services }: Device) =>
  services.cache.store.getState().snapshot;
const getLastSyncQuery = () =>
  inMemoryApi.listRequests('get', '/sync').at(-1)?.query;

async function createSyncedDevice(): Promise<Device> {
  publishTruck();
  const device = createDeviceInGraz();
  await device.services.sync.requestSync();
  return device;
}

describe('sync', () => {
  it('sends only the rounded position', async () => {
    await createSyncedDevice();

    expect(getLastSyncQuery()).toEqual({ lat: 47.1, lng: 15.4, radiusKm: 20 });
  });

  it("fetches today's appearances before an area's first snapshot", async () => {
    await createSyncedDevice();

    expect(inMemoryApi.requests.map(request => request.url)).toEqual([
      '/appearances',
      '/sync',
    ]);
  });

  it('has the records after a restart without a request', async () => {
    const device = await createSyncedDevice();

    expect(getSnapshot(restartDevice(device))?.records).toEqual(
      inMemoryApi.records,
    );
  });

  it('continues from the stored cursor after a restart', async () => {
    const device = await createSyncedDevice();

    await restartDevice(device).services.sync.requestSync();

    expect(getLastSyncQuery()?.since).toBe(getSnapshot(device)?.cursor);
  });

  it('fetches a snapshot when the cursor is refused', async () => {
    const device = await createSyncedDevice();
    inMemoryApi.on('get', '/sync', ({ query }) => {
      if (query.since) {
        throw new ApiRefusal(400);
      }
      return createSyncResponse({ cursor: 'fresh' });
    });

    await device.services.sync.requestSync();

    expect(getSnapshot(device)?.cursor).toBe('fresh');
  });

  describe.each([
    'timeout',
    'serverError',
    'captivePortal',
    'droppedReply',
  ] as const)('with the fault %s', fault => {
    it('keeps the cached data', async () => {
      const device = await createSyncedDevice();
      const snapshot = getSnapshot(device);
      inMemoryApi.fault = fault;

      await device.services.sync.requestSync();

      expect(getSnapshot(device)).toBe(snapshot);
    });

    it('reports the API as unreachable', async () => {
      const { services } = await createSyncedDevice();
      inMemoryApi.fault = fault;

      await services.sync.requestSync();

      expect(services.connectivity.store.getState().isApiReachable).toBe(false);
    });
  });

  it('keeps the old area until the new one is stored', async () => {
    const device = await createSyncedDevice();
    inMemoryApi.fault = 'unreachable';

    device.services.location.selectOtherTown(VIENNA);
    await device.services.sync.requestSync();

    expect(getSnapshot(device)?.area.lat).toBe(47.1);
  });

  it('syncs a new area by itself', async () => {
    const device = await createSyncedDevice();
    const stopSyncing = device.services.sync.startSyncing();

    device.services.location.selectOtherTown(VIENNA);
    await jest.advanceTimersByTimeAsync(100);
    stopSyncing();

    expect(getSnapshot(device)?.area.lat).toBe(48.2);
  });

  it('keeps the identity of the records after an empty delta', async () => {
    const device = await createSyncedDevice();
    const records = getSnapshot(device)?.records;
    inMemoryApi.on('get', '/sync', () =>
      createSyncResponse({ isFullSnapshot: false }),
    );

    await device.services.sync.requestSync();

    expect(getSnapshot(device)?.records).toBe(records);
  });

  it('recovers by itself when the API answers again', async () => {
    const { services } = await createSyncedDevice();
    inMemoryApi.fault = 'unreachable';
    const stopSyncing = services.sync.startSyncing();
    await jest.advanceTimersByTimeAsync(2_000);

    inMemoryApi.fault = null;
    await jest.advanceTimersByTimeAsync(10_000);
    stopSyncing();

    expect(services.connectivity.store.getState().isApiReachable).toBe(true);
  });

  describe.each([
    ['truncated', (text: string) => text.slice(0, -20)],
    ['missing a field', (text: string) => text.replace('"menu"', '"other"')],
    [
      'of another format version',
      (text: string) => text.replace('"version":1', '"version":0'),
    ],
  ])('with a cache that is %s', (_description, corrupt) => {
    async function restartWithCorruptCache(): Promise<Device> {
      const device = await createSyncedDevice();
      device.services.favourites.toggleFavourite('truck');
      const { cacheStorage } = device.dependencies;
      cacheStorage.setString('area', corrupt(cacheStorage.getString('area')!));
      return restartDevice(device);
    }

    it('fetches a snapshot', async () => {
      const device = await restartWithCorruptCache();

      await device.services.sync.requestSync();

      expect(getLastSyncQuery()?.since).toBeUndefined();
    });

    it('keeps favourites and settings', async () => {
      const { services } = await restartWithCorruptCache();

      expect(services.favourites.store.getState().truckIds).toEqual(['truck']);
      expect(services.settings.store.getState().homeTown).toEqual(GRAZ);
    });
  });
});
