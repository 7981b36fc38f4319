import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { CrashReporter } from '../types/device.types';
import type { BackgroundRefresh } from '../types/notifications.types';

const TASK_NAME = 'background-refresh';
/** A lower bound: the system decides when the task runs. */
const MINIMUM_INTERVAL_MINUTES = 60;

/** Call at module scope of the entry point: a background launch mounts no component. */
export function defineBackgroundRefreshTask(
  runRefresh: () => Promise<void>,
  crashReporter: CrashReporter,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runRefresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundRefresh: BackgroundRefresh = {
  enable: () =>
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  disable: () => unregisterTaskAsync(TASK_NAME),
};
