import type { Static } from '@sinclair/typebox';
import { xor } from 'es-toolkit/array';

import { Type, Value } from '../domain/typebox';
import type { KeyValueStorage } from '../types/device.types';
import { createPersistedStore } from './persistedStore';

const favouritesSchema = Type.Object({ truckIds: Type.Array(Type.String()) });

export function createFavouritesService(deviceStorage: KeyValueStorage) {
  const store = createPersistedStore<Static<typeof favouritesSchema>>({
    storage: deviceStorage,
    key: 'favourites',
    formatVersion: 1,
    initialState: { truckIds: [] },
    isValid: stored => Value.Check(favouritesSchema, stored),
  });

  function toggleFavourite(truckId: string): void {
    store.setState(({ truckIds }) => ({ truckIds: xor(truckIds, [truckId]) }));
  }

  return { store, toggleFavourite };
}

export type FavouritesService = ReturnType<typeof createFavouritesService>;
