import { createStore } from 'zustand/vanilla';

export interface ConnectivityState {
  /** As the operating system reports it. */
  isConnected: boolean;
  /** Whether the latest sync succeeded; a connected network does not mean that the API answers. */
  isApiReachable: boolean;
}

export function isOffline(state: ConnectivityState): boolean {
  return !state.isConnected || !state.isApiReachable;
}

export function createConnectivityService() {
  const store = createStore<ConnectivityState>(() => ({
    isConnected: true,
    isApiReachable: true,
  }));

  /** Calls `listener` on each change from offline to online. */
  function subscribeToReconnect(listener: () => void) {
    return store.subscribe((state, previousState) => {
      if (isOffline(previousState) && !isOffline(state)) {
        listener();
      }
    });
  }

  return { store, subscribeToReconnect };
}

export type ConnectivityService = ReturnType<typeof createConnectivityService>;
