import { createStore } from 'zustand/vanilla';

import { ignoreApiError } from './api/errors';
import { serialiseRuns } from './serialiseRuns';

/** Wraps `task` so that runs never overlap, and an API error is stored instead of thrown. */
export function createBackgroundSync(task: () => Promise<void>) {
  const failureStore = createStore<{ error: unknown }>(() => ({ error: null }));

  const runSync = serialiseRuns(async () => {
    try {
      await task();
      failureStore.setState({ error: null });
    } catch (error) {
      ignoreApiError(error);
      failureStore.setState({ error });
    }
  });

  return { failureStore, runSync };
}
