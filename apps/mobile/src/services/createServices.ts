import { MutationCache, QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '../constants/time.constants';
import { createFormatter } from '../domain/formatter';
import { createI18n, selectLanguage } from '../i18n';
import type { Dependencies } from '../types/dependencies.types';
import { createAccountService } from './account.service';
import { createAlertsService } from './alerts.service';
import { createApiClient } from './api/client';
import { createCacheService } from './cache.service';
import { createClockService } from './clock.service';
import { createConfigurationService } from './configuration.service';
import { createConnectivityService } from './connectivity.service';
import { createFavouritesService } from './favourites.service';
import { createFiltersService } from './filters.service';
import { createFollowedTrucksService } from './followedTrucks.service';
import { createLocationService } from './location.service';
import { createProfileSyncService } from './profileSync.service';
import { createSessionService } from './session.service';
import { createSettingsService } from './settings.service';
import { createSyncService, SYNC_QUERY_KEY } from './sync.service';

const QUERY_STALE_TIME_MS = 15 * SECOND_MS;

/** Builds the object graph and loads stored state. Nothing runs until `startServices`. */
export function createServices(dependencies: Dependencies) {
  const { apiBaseUrl, cacheStorage, deviceStorage, locale, passkeys } =
    dependencies;
  const languageTags = locale.getLanguageTags();
  const i18n = createI18n(languageTags);
  const formatter = createFormatter(i18n, languageTags);

  const apiOptions = { baseUrl: apiBaseUrl, language: i18n.language };
  /** Sends no token. */
  const publicApi = createApiClient(apiOptions);
  const session = createSessionService(dependencies, { apiOptions, publicApi });
  const api = createApiClient({
    ...apiOptions,
    authenticator: session.authenticator,
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      // The API client retries. `always` makes an offline request fail instead of waiting.
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: QUERY_STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess: () => void refreshData(),
    }),
  });

  const clock = createClockService();
  const connectivity = createConnectivityService();
  const settings = createSettingsService(deviceStorage);
  const location = createLocationService(dependencies, settings);
  const filters = createFiltersService();
  const cache = createCacheService(cacheStorage);
  const account = createAccountService({ api, publicApi, passkeys, session });
  const configuration = createConfigurationService(deviceStorage, publicApi);
  const favourites = createFavouritesService(deviceStorage, { api, session });
  const followedTrucks = createFollowedTrucksService(cacheStorage, {
    publicApi,
    cache,
    favourites,
  });
  const profileSync = createProfileSyncService(dependencies, {
    api,
    language: selectLanguage(languageTags),
    location,
    session,
    settings,
  });
  const alerts = createAlertsService(dependencies, {
    publicApi,
    i18n,
    formatter,
    cache,
    favourites,
    location,
    settings,
  });
  const sync = createSyncService({
    publicApi,
    queryClient,
    locale,
    cache,
    clock,
    connectivity,
    filters,
    location,
    settings,
  });

  /** Syncs and refetches every mounted query: after a write, a live update or a pull to refresh. */
  async function refreshData(): Promise<void> {
    await Promise.all([
      sync.requestSync(),
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== SYNC_QUERY_KEY,
      }),
    ]);
  }

  return {
    i18n,
    formatter,
    api,
    publicApi,
    queryClient,
    account,
    alerts,
    cache,
    clock,
    configuration,
    connectivity,
    favourites,
    filters,
    followedTrucks,
    location,
    profileSync,
    session,
    settings,
    sync,
    refreshData,
  };
}

export type Services = ReturnType<typeof createServices>;
