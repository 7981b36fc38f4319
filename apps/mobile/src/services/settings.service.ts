import type { Static } from '@sinclair/typebox';

import {
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
} from '../constants/search.constants';
import { Type, Value } from '../domain/typebox';
import type { KeyValueStorage } from '../types/device.types';
import { createPersistedStore } from './persistedStore';

const townSchema = Type.Object({
  name: Type.String(),
  lat: Type.Number(),
  lng: Type.Number(),
  countryCode: Type.String(),
  placeId: Type.String(),
});

export const settingsSchema = Type.Object({
  homeTown: Type.Union([townSchema, Type.Null()]),
  locationMode: Type.Union([
    Type.Literal('position'),
    Type.Literal('homeTown'),
  ]),
  radiusKm: Type.Integer({ minimum: MIN_RADIUS_KM, maximum: MAX_RADIUS_KM }),
  themePreference: Type.Union([
    Type.Literal('system'),
    Type.Literal('light'),
    Type.Literal('dark'),
  ]),
  alertsOn: Type.Boolean(),
  alertsFavouritesOnly: Type.Boolean(),
  /** `HH:mm`; both are null without quiet hours. */
  quietFrom: Type.Union([Type.String(), Type.Null()]),
  quietTo: Type.Union([Type.String(), Type.Null()]),
  hiddenTrucks: Type.Array(
    Type.Object({ id: Type.String(), name: Type.String() }),
  ),
});

export type Town = Static<typeof townSchema>;
export type Settings = Static<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  homeTown: null,
  locationMode: 'homeTown',
  radiusKm: DEFAULT_RADIUS_KM,
  themePreference: 'system',
  alertsOn: false,
  alertsFavouritesOnly: false,
  quietFrom: null,
  quietTo: null,
  hiddenTrucks: [],
};

export function createSettingsService(deviceStorage: KeyValueStorage) {
  const store = createPersistedStore({
    storage: deviceStorage,
    key: 'settings',
    formatVersion: 1,
    initialState: DEFAULT_SETTINGS,
    isValid: stored => Value.Check(settingsSchema, stored),
  });

  function updateSettings(changes: Partial<Settings>): void {
    store.setState(changes);
  }

  function listOtherHiddenTrucks(truckId: string) {
    return store.getState().hiddenTrucks.filter(({ id }) => id !== truckId);
  }

  function hideTruck({ id, name }: { id: string; name: string }): void {
    updateSettings({
      hiddenTrucks: [...listOtherHiddenTrucks(id), { id, name }],
    });
  }

  function unhideTruck(truckId: string): void {
    updateSettings({ hiddenTrucks: listOtherHiddenTrucks(truckId) });
  }

  return { store, updateSettings, hideTruck, unhideTruck };
}

export type SettingsService = ReturnType<typeof createSettingsService>;
