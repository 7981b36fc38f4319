import type { Static } from '@sinclair/typebox';
import { without } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import {
  applyToggles,
  enqueueToggles,
  type FavouriteToggle,
} from '../domain/favouritesQueue';
import { Type, Value } from '../domain/typebox';
import type { KeyValueStorage } from '../types/device.types';
import type { ApiClient } from './api/client';
import { hasStatus } from './api/errors';
import { fetchAllPages } from './api/pagedQuery';
import { createBackgroundSync } from './backgroundSync';
import { createPersistedStore } from './persistedStore';
import type { SessionService, SessionState } from './session.service';

const favouritesSchema = Type.Object({
  truckIds: Type.Array(Type.String()),
  /** The owner of `truckIds`; null when they exist on this device only. */
  accountId: Type.Union([Type.String(), Type.Null()]),
  /** True from a sign-in until the account's favourites have loaded. */
  isAwaitingAccountList: Type.Boolean(),
  /** Unsent toggles by account id, oldest first. A queue outlives a forced sign-out. */
  queues: Type.Record(
    Type.String(),
    Type.Array(
      Type.Object({ truckId: Type.String(), isFavourite: Type.Boolean() }),
    ),
  ),
});

/** Only toggles are uploaded, never the whole list, so a device cannot undo another's removal. */
export function createFavouritesService(
  deviceStorage: KeyValueStorage,
  { api, session }: { api: ApiClient; session: SessionService },
) {
  const store = createPersistedStore<Static<typeof favouritesSchema>>({
    storage: deviceStorage,
    key: 'favourites',
    formatVersion: 1,
    initialState: {
      truckIds: [],
      accountId: null,
      isAwaitingAccountList: false,
      queues: {},
    },
    isValid: stored => Value.Check(favouritesSchema, stored),
  });

  function getQueue(accountId: string): FavouriteToggle[] {
    return store.getState().queues[accountId] ?? [];
  }

  function replaceQueue(accountId: string, queue: FavouriteToggle[]) {
    const { [accountId]: _replaced, ...otherQueues } = store.getState().queues;
    return queue.length > 0
      ? { ...otherQueues, [accountId]: queue }
      : otherQueues;
  }

  function releaseFromAccount(accountId: string, shouldKeepQueue: boolean) {
    const queue = shouldKeepQueue ? getQueue(accountId) : [];
    store.setState({
      truckIds: [],
      accountId: null,
      isAwaitingAccountList: false,
      queues: replaceQueue(accountId, queue),
    });
  }

  function mergeIntoAccount(accountId: string): void {
    const queue = enqueueToggles(
      getQueue(accountId),
      store
        .getState()
        .truckIds.map(truckId => ({ truckId, isFavourite: true })),
    );
    store.setState({
      truckIds: applyToggles([], queue),
      accountId,
      isAwaitingAccountList: true,
      queues: replaceQueue(accountId, queue),
    });
  }

  function followSession({ account, endReason }: SessionState): void {
    const { accountId } = store.getState();
    if (accountId !== null && accountId !== account?.id) {
      releaseFromAccount(accountId, endReason === 'expired');
    }
    if (account && account.id !== accountId) {
      mergeIntoAccount(account.id);
    }
  }

  async function sendToggle({ truckId, isFavourite }: FavouriteToggle) {
    const sendRequest = isFavourite ? api.put : api.delete;
    try {
      await sendRequest('/favourites/{truck_id}', {
        path: { truck_id: truckId },
      });
    } catch (error) {
      if (!hasStatus(error, 404) || error.body.code !== 'truck_gone') {
        throw error;
      }
    }
  }

  async function flushQueue(accountId: string): Promise<void> {
    let [toggle] = getQueue(accountId);
    while (toggle && session.isSignedInAs(accountId)) {
      await sendToggle(toggle);
      // Removed by identity: a toggle of the same truck made meanwhile stays queued.
      const queue = without(getQueue(accountId), toggle);
      store.setState({ queues: replaceQueue(accountId, queue) });
      [toggle] = queue;
    }
  }

  async function fetchTruckIds(): Promise<string[]> {
    const favourites = await fetchAllPages(cursor =>
      api.get('/favourites', { query: { cursor } }),
    );
    return favourites.map(({ truckId }) => truckId);
  }

  /** Sends the queue, then loads the account's list. */
  async function syncWithAccount(): Promise<void> {
    const { accountId } = store.getState();
    if (accountId === null) {
      return;
    }
    await flushQueue(accountId);
    const truckIds = applyToggles(await fetchTruckIds(), getQueue(accountId));
    const state = store.getState();
    const hasChanged =
      state.isAwaitingAccountList || !isEqual(truckIds, state.truckIds);
    if (hasChanged && session.isSignedInAs(accountId)) {
      store.setState({ truckIds, isAwaitingAccountList: false });
    }
  }

  const { failureStore, runSync: syncFavourites } =
    createBackgroundSync(syncWithAccount);

  function setFavourite(truckId: string, isFavourite: boolean): void {
    const { truckIds, accountId, queues } = store.getState();
    const toggles = [{ truckId, isFavourite }];
    store.setState({
      truckIds: applyToggles(truckIds, toggles),
      queues:
        accountId === null
          ? queues
          : replaceQueue(
              accountId,
              enqueueToggles(getQueue(accountId), toggles),
            ),
    });
    void syncFavourites();
  }

  function toggleFavourite(truckId: string): void {
    setFavourite(truckId, !store.getState().truckIds.includes(truckId));
  }

  function countUnsentToggles(): number {
    const { accountId } = store.getState();
    return accountId === null ? 0 : getQueue(accountId).length;
  }

  // The app may have been killed between writing the session and writing the favourites.
  followSession(session.store.getState());
  session.subscribeToAccountChange(followSession);

  return {
    store,
    failureStore,
    countUnsentToggles,
    setFavourite,
    syncFavourites,
    toggleFavourite,
  };
}

export type FavouritesService = ReturnType<typeof createFavouritesService>;
