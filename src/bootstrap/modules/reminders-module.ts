import type { StoreApi } from 'zustand/vanilla';

import { NotificationTapHandler } from '@/core/notifications/notification-tap-handler';
import {
  bindReminderStores,
  createReminderStores,
  type ReminderStores,
} from '@/features/routines/presentation/stores/reminder-stores';

import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';
import { createNotificationUpdater } from '../notifications/notification-updater';
import type { createCommutesModule } from './commutes-module';

export type RemindersModule = FeatureModule & ReminderStores;

/** Owns every notification but travel mode's, the taps on all of them, and the refresh task. */
export function createRemindersModule(
  base: BaseServices,
  commutes: ReturnType<typeof createCommutesModule>,
): RemindersModule {
  const { devices, permissionStore, transitDataStore } = base;
  const stores = createReminderStores(devices.keyValues);
  const updater = createNotificationUpdater(base, stores, commutes.store);

  function updateOnChange<State>(store: StoreApi<State>, ...keys: (keyof State)[]): void {
    store.subscribe((state, previous) => {
      if (keys.some((key) => state[key] !== previous[key])) void updater.update();
    });
  }

  updateOnChange(stores.routineStore, 'records');
  updateOnChange(stores.departureReminderStore, 'records');
  updateOnChange(stores.planStore, 'isSundayNoticeEnabled');
  updateOnChange(base.profileStore, 'profile');
  updateOnChange(permissionStore, 'notifications', 'canScheduleExactly');
  updateOnChange(transitDataStore, 'snapshot');

  devices.background.defineRefreshTask(async () => {
    await base.waitForHydration();
    await permissionStore.getState().reload();
    const result = await transitDataStore.getState().refresh({ isManual: false });
    // After a failed download too: the plan still has to be extended.
    await updater.update();
    return result.isOk();
  });

  return {
    ...stores,
    providers: [bindReminderStores(stores)],
    async hydrate() {
      const { routineStore, departureReminderStore, alertStore, planStore } = stores;
      const allStores = [routineStore, departureReminderStore, alertStore, planStore];
      await Promise.all(allStores.map((store) => store.getState().hydrate()));
      updater.start();
    },
    async synchronize() {
      await Promise.all([updater.update(), devices.background.registerRefreshTask()]);
    },
    prepareErase: updater.stop,
    Overlay: NotificationTapHandler,
  };
}
