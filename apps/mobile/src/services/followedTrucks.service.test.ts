import { range } from 'es-toolkit/math';

import { FAULTS, inMemoryApi } from '../../test/api/inMemoryApi';
import {
  createDeviceInGraz,
  publishTruck,
  restartDevice,
  type Device,
} from '../../test/createDevice';

const getTrucks = ({ services }: Device) =>
  services.followedTrucks.store.getState().trucks;

async function createFollowingDevice(truckIds: string[]): Promise<Device> {
  const device = createDeviceInGraz();
  truckIds.forEach(device.services.favourites.toggleFavourite);
  await device.services.followedTrucks.syncSchedules();
  return device;
}

describe('followed trucks', () => {
  it.each(FAULTS)('stay cached through a restart and %s', async fault => {
    const { truck } = publishTruck();
    const device = restartDevice(await createFollowingDevice([truck.id]));
    inMemoryApi.fault = fault;

    await device.services.followedTrucks.syncSchedules();

    expect(getTrucks(device)).toEqual([truck]);
  });

  it('are requested 100 at a time', async () => {
    await createFollowingDevice(range(101).map(String));

    expect(
      inMemoryApi
        .listRequests('get', '/truck-schedules')
        .map(({ query }) => query.ids),
    ).toEqual([range(100).join(','), '100']);
  });

  it('are removed with the cache', async () => {
    const device = await createFollowingDevice([publishTruck().truck.id]);

    device.services.cache.clearCache();

    expect(getTrucks(device)).toEqual([]);
  });
});
