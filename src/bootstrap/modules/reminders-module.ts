import {
  bindReminderStores,
  createReminderStores,
} from '@/features/routines/presentation/stores/reminder-stores';

import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';
import type { createCommutesModule } from './commutes-module';

export function createRemindersModule(
  base: BaseServices,
  _commutes: ReturnType<typeof createCommutesModule>,
): FeatureModule {
  const stores = createReminderStores(base.devices.keyValues);
  return {
    providers: [bindReminderStores(stores)],
    async hydrate() {
      await stores.routineStore.getState().hydrate();
      await stores.departureReminderStore.getState().hydrate();
    },
  };
}
