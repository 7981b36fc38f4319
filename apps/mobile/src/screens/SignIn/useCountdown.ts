import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '../../constants/time.constants';

/** Returns the whole seconds left until `deadlineMs`. It reads the clock, so it survives the background. */
export function useCountdown(deadlineMs: number): number {
  const getRemainingSeconds = () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / SECOND_MS));

  return useSyncExternalStore(subscribeToSeconds, getRemainingSeconds);
}

function subscribeToSeconds(listener: () => void) {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}
