import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import {
  backgroundRefresh,
  defineBackgroundRefreshTask,
} from './backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineRefreshTask(runRefresh = async () => {}) {
  const reportError = jest.fn();
  defineBackgroundRefreshTask(runRefresh, { reportError });
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { taskName, runTask, reportError };
}

test('registers the task that was defined', async () => {
  const { taskName } = defineRefreshTask();

  await backgroundRefresh.enable();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 60,
  });
});

test('unregisters the task that was defined', async () => {
  const { taskName } = defineRefreshTask();

  await backgroundRefresh.disable();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('returns success after the refresh', async () => {
  const { runTask } = defineRefreshTask();

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});

test('reports a failed refresh to the system and the crash reporter', async () => {
  const error = new Error('Storage is full');
  const { runTask, reportError } = defineRefreshTask(() =>
    Promise.reject(error),
  );

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(reportError).toHaveBeenCalledWith(error);
});
