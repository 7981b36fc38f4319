import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '../constants/time.constants';
import type { Unsubscribe } from '../types/device.types';

/** One current time for all screens, so that badges and lists change together. */
export function createClockService() {
  const store = createStore(() => ({ nowMs: Date.now() }));

  function updateClock(): void {
    store.setState({ nowMs: Date.now() });
  }

  /** Updates now and at each full minute. */
  function startClock(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout>;
    function handleTick(): void {
      updateClock();
      timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    handleTick();
    return () => clearTimeout(timer);
  }

  return { store, updateClock, startClock };
}

export type ClockService = ReturnType<typeof createClockService>;
