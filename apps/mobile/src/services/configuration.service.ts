import type { Static } from '@sinclair/typebox';

import { Type, Value } from '../domain/typebox';
import type { KeyValueStorage } from '../types/device.types';
import type { ApiClient } from './api/client';
import { ignoreApiError } from './api/errors';
import { createPersistedStore } from './persistedStore';
import { serialiseRuns } from './serialiseRuns';

const addressSchema = Type.Union([Type.String(), Type.Null()]);

const configurationSchema = Type.Object({
  privacyPolicyUrl: addressSchema,
  termsUrl: addressSchema,
  imprintUrl: addressSchema,
  contactEmail: addressSchema,
  passkeysEnabled: Type.Boolean(),
});

export type Configuration = Static<typeof configurationSchema>;

/** Stored apart from the cache, so that the legal links survive "Clear cache" while offline. */
export function createConfigurationService(
  deviceStorage: KeyValueStorage,
  publicApi: ApiClient,
) {
  const store = createPersistedStore<Configuration>({
    storage: deviceStorage,
    key: 'configuration',
    formatVersion: 1,
    initialState: {
      privacyPolicyUrl: null,
      termsUrl: null,
      imprintUrl: null,
      contactEmail: null,
      passkeysEnabled: false,
    },
    isValid: stored => Value.Check(configurationSchema, stored),
  });
  let isCurrent = false;

  async function fetchConfiguration(): Promise<void> {
    store.setState(await publicApi.get('/configuration'));
    isCurrent = true;
  }

  /** Fetches once per launch. */
  const syncConfiguration = serialiseRuns(async () => {
    if (!isCurrent) {
      await fetchConfiguration().catch(ignoreApiError);
    }
  });

  return { store, syncConfiguration };
}
