import { MutationCache, QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '../constants/time.constants';
import { createFormatter } from '../domain/formatter';
import { createI18n } from '../i18n';
import type { Dependencies } from '../types/dependencies.types';
import { createApiClient } from './api/client';
import { createCacheService } from './cache.service';
import { createClockService } from './clock.service';
import { createConnectivityService } from './connectivity.service';
import { createFavouritesService } from './favourites.service';
import { createFiltersService } from './filters.service';
import { createLocationService } from './location.service';
import { createSettingsService } from './settings.service';
import { createSyncService, SYNC_QUERY_KEY } from './sync.service';

const QUERY_STALE_TIME_MS = 15 * SECOND_MS;

/** Builds the object graph and loads stored state. Nothing runs until `startServices`. */
export function createServices(dependencies: Dependencies) {
  const { apiBaseUrl, cacheStorage, deviceStorage, locale } = dependencies;
  const languageTags = locale.getLanguageTags();
  const i18n = createI18n(languageTags);
  const formatter = createFormatter(i18n, languageTags);

  const apiOptions = { baseUrl: apiBaseUrl, language: i18n.language };
  /** Sends no token. */
  const publicApi = createApiClient(apiOptions);
  const api = createApiClient(apiOptions);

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
  const favourites = createFavouritesService(deviceStorage);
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
    cache,
    clock,
    connectivity,
    favourites,
    filters,
    location,
    settings,
    sync,
    refreshData,
  };
}

export type Services = ReturnType<typeof createServices>;
