import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../constants/time.constants';
import type { Dependencies } from '../types/dependencies.types';
import type { Unsubscribe } from '../types/device.types';
import { combineSubscriptions } from './combineSubscriptions';
import { isOffline } from './connectivity.service';
import type { Services } from './createServices';
import { startAccountSync } from './startAccountSync';
import { startLiveUpdates } from './startLiveUpdates';

function startPositionUpdates({ location }: Services): Unsubscribe {
  void location.refreshPosition();
  const timer = setInterval(() => void location.refreshPosition(), MINUTE_MS);
  return () => clearInterval(timer);
}

/** Work that must stop in the background. */
function startForegroundWork(
  services: Services,
  apiBaseUrl: string,
): Unsubscribe {
  return combineSubscriptions([
    services.clock.startClock(),
    startPositionUpdates(services),
    services.sync.startSyncing(),
    startLiveUpdates(services, apiBaseUrl),
  ]);
}

function runWhileInForeground(startWork: () => Unsubscribe): Unsubscribe {
  let stopWork: Unsubscribe | null = null;

  function handleAppStateChange(): void {
    // iOS reports `inactive` while a system dialog covers the app, which still counts as open.
    const isInForeground = AppState.currentState !== 'background';
    focusManager.setFocused(isInForeground);
    if (isInForeground) {
      stopWork ??= startWork();
    } else {
      stopWork?.();
      stopWork = null;
    }
  }

  handleAppStateChange();
  const subscription = AppState.addEventListener(
    'change',
    handleAppStateChange,
  );
  return () => {
    subscription.remove();
    stopWork?.();
  };
}

export function startServices(
  services: Services,
  { apiBaseUrl, networkStatus }: Dependencies,
): Unsubscribe {
  const { connectivity } = services;
  return combineSubscriptions([
    connectivity.store.subscribe(state =>
      onlineManager.setOnline(!isOffline(state)),
    ),
    networkStatus.subscribe(isConnected =>
      connectivity.store.setState({ isConnected }),
    ),
    ...startAccountSync(services),
    services.alerts.startAlerts(),
    runWhileInForeground(() => startForegroundWork(services, apiBaseUrl)),
  ]);
}
