import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from '@/core/devices/background-scheduler';
import { MINUTE_MS } from '@/core/time/time';

import { callNativeBestEffort } from './native-call';

/** The system stores a task's options by name: rename the task when the interval changes. */
const REFRESH_TASK_NAME = 'refresh-data';
const REFRESH_INTERVAL_MINUTES = 60;
const REFRESH_TIMEOUT_MS = MINUTE_MS;

export const expoBackgroundScheduler: BackgroundScheduler = {
  defineRefreshTask: (handler) =>
    TaskManager.defineTask(REFRESH_TASK_NAME, async () =>
      (await callNativeBestEffort(handler, REFRESH_TIMEOUT_MS)) === true
        ? BackgroundTask.BackgroundTaskResult.Success
        : BackgroundTask.BackgroundTaskResult.Failed,
    ),
  registerRefreshTask: () =>
    callNativeBestEffort(() =>
      BackgroundTask.registerTaskAsync(REFRESH_TASK_NAME, {
        minimumInterval: REFRESH_INTERVAL_MINUTES,
      }),
    ),
};
