import { sortBy } from 'es-toolkit/array';

import type { OwnedTruck, Truck } from '../../src/types/api.types';
import { createMenuItem, createTruck } from '../factories';
import { inMemoryApi } from './inMemoryApi';

export function createOwnedTruck(
  overrides: Partial<OwnedTruck> = {},
): OwnedTruck {
  return {
    ...createTruck(),
    followerCount: 0,
    upcomingAppearanceCount: 0,
    isRemovedByStaff: false,
    ...overrides,
  };
}

/** Serves `initialTrucks` as the signed-in user's trucks, and stores writes to them unchecked. */
export function serveOwnedTrucks(...initialTrucks: OwnedTruck[]): void {
  const truckById = new Map(initialTrucks.map(truck => [truck.id, truck]));

  function storeTruck(id: string, changes: Partial<Truck>): OwnedTruck {
    const truck = createOwnedTruck({ ...truckById.get(id), ...changes, id });
    truckById.set(id, truck);
    return truck;
  }

  const getMenu = (truckId: string) => truckById.get(truckId)?.menu ?? [];

  inMemoryApi.on('get', '/account/trucks', () => ({
    results: [...truckById.values()],
    nextCursor: null,
  }));
  inMemoryApi.on('post', '/trucks', ({ body }) => storeTruck(body.id, body));
  inMemoryApi.on('put', '/trucks/{truck_id}', ({ path, body }) =>
    storeTruck(path.truck_id, body),
  );
  inMemoryApi.on('delete', '/trucks/{truck_id}', ({ path }) => {
    truckById.delete(path.truck_id);
  });
  inMemoryApi.on('put', '/trucks/{truck_id}/menu/{item_id}', ({ path, body }) =>
    storeTruck(path.truck_id, {
      menu: [
        ...getMenu(path.truck_id).filter(({ id }) => id !== path.item_id),
        createMenuItem({ ...body, id: path.item_id }),
      ],
    }),
  );
  inMemoryApi.on('delete', '/trucks/{truck_id}/menu/{item_id}', ({ path }) =>
    storeTruck(path.truck_id, {
      menu: getMenu(path.truck_id).filter(({ id }) => id !== path.item_id),
    }),
  );
  inMemoryApi.on('put', '/trucks/{truck_id}/menu-order', ({ path, body }) =>
    storeTruck(path.truck_id, {
      menu: sortBy(getMenu(path.truck_id), [
        ({ id }) => body.itemIds.indexOf(id),
      ]),
    }),
  );
}
