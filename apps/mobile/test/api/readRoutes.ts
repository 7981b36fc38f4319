import { createSyncResponse } from '../factories';
import { ApiRefusal } from './ApiRefusal';
import type { InMemoryApi } from './inMemoryApi';

/** The public routes, which serve `api.records` whatever the area or date. */
export function registerReadRoutes(api: InMemoryApi): void {
  api.on('get', '/sync', () => createSyncResponse(api.records));

  api.on('get', '/appearances', () => {
    const { trucks, appearances, events } = api.records;
    return { trucks, appearances, events };
  });

  api.on('get', '/trucks', () => ({
    results: api.records.trucks,
    nextCursor: null,
  }));

  api.on('get', '/trucks/{id}', ({ path }) => {
    const { trucks, appearances, news } = api.records;
    const truck = trucks.find(({ id }) => id === path.id);
    if (!truck) {
      throw new ApiRefusal(404, { code: 'not_found' });
    }
    return {
      truck,
      appearances: appearances.filter(({ truckId }) => truckId === truck.id),
      news: news.filter(({ truckId }) => truckId === truck.id),
    };
  });

  api.on('get', '/truck-schedules', () => {
    const { trucks, appearances } = api.records;
    return { trucks, appearances };
  });
}
