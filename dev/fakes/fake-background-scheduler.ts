import type { BackgroundScheduler } from '@/core/devices/background-scheduler';

export interface FakeBackgroundScheduler extends BackgroundScheduler {
  readonly isRegistered: () => boolean;
  /** Runs the refresh task and resolves to whether it succeeded. Throws when none is defined. */
  readonly runRefreshTask: () => Promise<boolean>;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  let runTask: (() => Promise<boolean>) | undefined;
  let isRegistered = false;
  return {
    defineRefreshTask: (handler) => {
      runTask = handler;
    },
    registerRefreshTask: async () => {
      isRegistered = true;
    },
    isRegistered: () => isRegistered,
    runRefreshTask: () => {
      if (runTask === undefined) throw new Error('defineRefreshTask has not been called');
      return runTask();
    },
  };
}
