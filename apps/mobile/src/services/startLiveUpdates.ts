import type { Schemas } from '../types/api.types';
import type { Unsubscribe } from '../types/device.types';
import { ignoreApiError } from './api/errors';
import { openReconnectingSocket } from './api/reconnectingSocket';
import { combineSubscriptions } from './combineSubscriptions';
import type { Services } from './createServices';
import { serialiseRuns } from './serialiseRuns';

/** OpenAPI does not describe sockets. */
type LiveMessage =
  | { type: 'subscribed' | 'areaChanged' }
  | { type: 'alert'; alert: Schemas['Alert'] };

/** Follows the cached area and receives pushes over one socket. */
export function startLiveUpdates(
  services: Services,
  apiBaseUrl: string,
): Unsubscribe {
  const { alerts, api, cache, connectivity, session, settings, sync } =
    services;
  let registeredAccountId: string | null = null;
  let sentSubscription: string | null = null;

  const socket = openReconnectingSocket(
    `${apiBaseUrl.replace(/^http/, 'ws')}/live`,
    { onOpen: renewSubscription, onMessage: handleMessage },
  );

  function handleMessage(text: string): void {
    const message: LiveMessage = JSON.parse(text);
    switch (message.type) {
      case 'subscribed':
        // Covers changes made between the last sync and the subscription.
        return void sync.requestSync();
      case 'areaChanged':
        return void services.refreshData();
      case 'alert':
        return void alerts.presentPush(message.alert);
    }
  }

  function updateSubscription(): void {
    const area = cache.store.getState().snapshot?.area;
    const { account, pushToken } = session.store.getState();
    const subscription = JSON.stringify({
      ...area,
      pushToken: account ? pushToken : null,
    });
    if (area && subscription !== sentSubscription) {
      sentSubscription = subscription;
      socket.send(subscription);
    }
  }

  function renewSubscription(): void {
    sentSubscription = null;
    updateSubscription();
  }

  const registerPushToken = serialiseRuns(async () => {
    const { account, pushToken } = session.store.getState();
    const accountId = account?.id ?? null;
    if (accountId === null) {
      registeredAccountId = null;
    } else if (
      accountId !== registeredAccountId &&
      settings.store.getState().alertsOn
    ) {
      await api.post('/push-tokens', { body: { token: pushToken } });
      registeredAccountId = accountId;
      renewSubscription();
    }
  });

  function handleStateChange(): void {
    updateSubscription();
    void registerPushToken().catch(ignoreApiError);
  }

  return combineSubscriptions([
    cache.store.subscribe(handleStateChange),
    session.store.subscribe(handleStateChange),
    settings.store.subscribe(handleStateChange),
    connectivity.subscribeToReconnect(socket.reconnect),
    socket.close,
  ]);
}
