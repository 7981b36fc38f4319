import { debounce } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';

import { ACCOUNT_QUERY_KEY } from '../constants/query.constants';
import type { Unsubscribe } from '../types/device.types';
import { isOffline } from './connectivity.service';
import type { Services } from './createServices';

/** Combines quick changes, such as steps of the radius, into one upload. */
const PROFILE_SYNC_DELAY_MS = 500;

function watchDeviceProfile({
  location,
  profileSync,
  settings,
}: Services): Unsubscribe[] {
  const scheduleSync = debounce(
    () => void profileSync.syncProfile(),
    PROFILE_SYNC_DELAY_MS,
  );
  let previousProfile = profileSync.getDeviceProfile();

  function syncIfChanged(): void {
    const profile = profileSync.getDeviceProfile();
    if (!isEqual(profile, previousProfile)) {
      previousProfile = profile;
      scheduleSync();
    }
  }

  return [
    settings.store.subscribe(syncIfChanged),
    location.positionStore.subscribe(syncIfChanged),
    () => scheduleSync.cancel(),
  ];
}

/** Syncs favourites and settings on each local change, on sign-in and after each area sync. */
export function startAccountSync(services: Services): Unsubscribe[] {
  const { configuration, connectivity, favourites, followedTrucks } = services;
  const { profileSync, queryClient, session } = services;

  function syncAccount(): void {
    void favourites.syncFavourites();
    void profileSync.syncProfile();
  }

  return [
    ...watchDeviceProfile(services),
    // Each finished area sync writes to this store: at start, on reconnect, on refresh and by timer.
    connectivity.store.subscribe(state => {
      if (!isOffline(state)) {
        syncAccount();
        void session.revokeEndedSession();
        void followedTrucks.syncSchedules();
        void configuration.syncConfiguration();
      }
    }),
    favourites.store.subscribe((state, previousState) => {
      if (state.truckIds !== previousState.truckIds) {
        void followedTrucks.syncSchedules();
      }
    }),
    session.subscribeToAccountChange(({ account }) => {
      // Also on a sign-in: a write of the previous account may have finished after its sign-out.
      queryClient.removeQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
      if (account) {
        syncAccount();
      }
    }),
  ];
}
