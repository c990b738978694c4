import type { Devices } from '@/core/devices/devices';
import { tryAsync } from '@/core/errors/app-error';

import { type BaseServices, createBaseServices } from './base-services';
import type { FeatureModule } from './feature-module';
import { createBikesModule } from './modules/bikes-module';
import { createCommutesModule } from './modules/commutes-module';
import { createRemindersModule } from './modules/reminders-module';
import { createSearchModule } from './modules/search-module';
import { createSettingsModule } from './modules/settings-module';
import { createTravelModule } from './modules/travel-module';

export interface Services extends BaseServices {
  readonly commutes: ReturnType<typeof createCommutesModule>;
  readonly reminders: ReturnType<typeof createRemindersModule>;
  readonly travel: ReturnType<typeof createTravelModule>;
  readonly modules: readonly FeatureModule[];
  /** Catches up with the time, the permissions and the published files, on launch and resume. */
  readonly synchronize: () => Promise<void>;
}

/**
 * Builds the app's dependency graph and defines its background tasks. An entry point calls it at
 * module scope, because the system runs those tasks without mounting a component.
 */
export function createServices(devices: Devices): Services {
  let hydration: Promise<void> | undefined;
  const base = createBaseServices(devices, () => (hydration ??= hydrate()));

  const commutes = createCommutesModule(base);
  const reminders = createRemindersModule(base, commutes);
  const travel = createTravelModule(base);
  const featureModules = [
    createSearchModule(base),
    createBikesModule(base),
    commutes,
    reminders,
    travel,
  ];
  const modules: readonly FeatureModule[] = [
    ...featureModules,
    createSettingsModule(base, { modules: featureModules, hydrate }),
  ];

  async function hydrate(): Promise<void> {
    const { showError } = base.noticeStore.getState();
    await Promise.all([
      base.profileStore.getState().hydrate().orTee(showError),
      base.transitDataStore.getState().hydrate(),
    ]);
    await devices.notifications.configureChannels(base.getLanguage());
    await base.permissionStore.getState().reload();
    // An exception in one module would otherwise hold the splash screen on every launch.
    await Promise.all(
      modules.map((module) =>
        tryAsync(async () => module.hydrate?.(), 'storageReadFailed').orTee(showError),
      ),
    );
  }

  async function synchronize(): Promise<void> {
    await base.waitForHydration();
    await base.permissionStore.getState().reload();
    await Promise.all([
      ...modules.map((module) => module.synchronize?.()),
      base.transitDataStore.getState().refresh({ isManual: false }),
    ]);
  }

  return { ...base, commutes, reminders, travel, modules, synchronize };
}
