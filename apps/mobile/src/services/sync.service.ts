import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';

import { SECOND_MS } from '../constants/time.constants';
import { EMPTY_RECORDS, mergeSyncResponse } from '../domain/mergeRecords';
import { selectSyncArea } from '../domain/syncArea';
import { toLocalDate } from '../domain/time';
import type { Locale, Unsubscribe } from '../types/device.types';
import type { Circle } from '../types/geo.types';
import type { ApiClient } from './api/client';
import { hasStatus, ignoreApiError } from './api/errors';
import type { CacheService } from './cache.service';
import type { ClockService } from './clock.service';
import { combineSubscriptions } from './combineSubscriptions';
import { isOffline, type ConnectivityService } from './connectivity.service';
import type { FiltersService } from './filters.service';
import type { LocationService } from './location.service';
import { createDayQuery } from './scheduleQueries';
import { serialiseRuns } from './serialiseRuns';
import type { SettingsService } from './settings.service';

/** Keeps the data current without the socket, which is optional. */
const POLL_INTERVAL_MS = 120 * SECOND_MS;
const UNREACHABLE_POLL_INTERVAL_MS = 10 * SECOND_MS;

export const SYNC_QUERY_KEY = 'sync';

interface SyncCollaborators {
  publicApi: ApiClient;
  queryClient: QueryClient;
  locale: Locale;
  cache: CacheService;
  clock: ClockService;
  connectivity: ConnectivityService;
  filters: FiltersService;
  location: LocationService;
  settings: SettingsService;
}

export function createSyncService({
  publicApi,
  queryClient,
  locale,
  cache,
  clock,
  connectivity,
  filters,
  location,
  settings,
}: SyncCollaborators) {
  /** The area that covers the current search; null before onboarding. */
  function getRequiredArea(): Circle | null {
    const { searchLocation } = location.store.getState();
    const radiusKm =
      filters.store.getState().radiusKm ?? settings.store.getState().radiusKm;
    return (
      searchLocation &&
      selectSyncArea(
        { ...searchLocation, radiusKm },
        cache.store.getState().snapshot?.area,
      )
    );
  }

  async function fetchChanges(area: Circle, since: string | undefined) {
    try {
      return await publicApi.get('/sync', { query: { ...area, since } });
    } catch (error) {
      const isCursorRefused = since !== undefined && hasStatus(error, 400);
      if (!isCursorRefused) {
        throw error;
      }
      return publicApi.get('/sync', { query: area });
    }
  }

  async function syncArea(area: Circle): Promise<void> {
    const { snapshot } = cache.store.getState();
    const base = snapshot?.area === area ? snapshot : null;
    if (!base) {
      // Today's pins arrive first; on a slow link the snapshot would take their bandwidth.
      const today = toLocalDate(Date.now(), locale.getTimezone());
      await queryClient.fetchQuery(createDayQuery(publicApi, area, today));
    }
    const response = await fetchChanges(area, base?.cursor);
    const nowMs = Date.now();
    const records = mergeSyncResponse(
      base?.records ?? EMPTY_RECORDS,
      response,
      nowMs,
    );
    clock.updateClock();
    cache.store.setState({
      snapshot: { area, cursor: response.cursor, lastSyncAtMs: nowMs, records },
    });
  }

  const syncQuery = queryOptions({
    queryKey: [SYNC_QUERY_KEY],
    staleTime: 0,
    queryFn: async () => {
      const area = getRequiredArea();
      if (area) {
        await syncArea(area);
      }
      return area;
    },
  });

  /** The one sync routine. An API failure does not reject; it shows as the offline state. */
  const requestSync = serialiseRuns(async () => {
    try {
      await queryClient.fetchQuery(syncQuery);
      connectivity.store.setState({ isApiReachable: true });
    } catch (error) {
      ignoreApiError(error);
      connectivity.store.setState({ isApiReachable: false });
    }
  });

  /** Syncs now, then whenever the area changes, the network returns or the poll interval passes. */
  function startSyncing(): Unsubscribe {
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let requestedArea = getRequiredArea();

    function schedulePoll(): void {
      clearTimeout(pollTimer);
      pollTimer = setTimeout(
        () => void requestSync(),
        isOffline(connectivity.store.getState())
          ? UNREACHABLE_POLL_INTERVAL_MS
          : POLL_INTERVAL_MS,
      );
    }

    function syncIfAreaChanged(): void {
      const area = getRequiredArea();
      if (!isEqual(area, requestedArea)) {
        requestedArea = area;
        void requestSync();
      }
    }

    void requestSync();
    return combineSubscriptions([
      location.store.subscribe(syncIfAreaChanged),
      settings.store.subscribe(syncIfAreaChanged),
      filters.store.subscribe(syncIfAreaChanged),
      // Each finished sync writes to this store.
      connectivity.store.subscribe((state, previousState) => {
        schedulePoll();
        if (state.isConnected && !previousState.isConnected) {
          void requestSync();
        }
      }),
      () => clearTimeout(pollTimer),
    ]);
  }

  return { syncQuery, requestSync, startSyncing };
}
