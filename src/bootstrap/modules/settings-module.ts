import { Result, ResultAsync } from 'neverthrow';

import type { KeyValueStore } from '@/core/devices/storage';
import type { AppError } from '@/core/errors/app-error';
import { bindEraseData, type EraseData } from '@/features/settings/presentation/use-erase-data';
import { DATA_VERSIONS_KEY } from '@/features/transit-data/data/stored-versions';

import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

/** Every other key counts as personal, so that a new store is erased by default. */
function isPersonalKey(key: string): boolean {
  return !key.startsWith('system/') && key !== DATA_VERSIONS_KEY;
}

function removePersonalKeys(keyValues: KeyValueStore): ResultAsync<unknown, AppError> {
  return keyValues
    .listKeys()
    .andThen((keys) =>
      ResultAsync.combine(keys.filter(isPersonalKey).map((key) => keyValues.removeItem(key))),
    );
}

export function createSettingsModule(
  { devices }: BaseServices,
  /** Every other module, and the function that loads all stores again. */
  app: { readonly modules: readonly FeatureModule[]; readonly hydrate: () => Promise<void> },
): FeatureModule {
  const eraseData: EraseData = async () => {
    await Promise.all(app.modules.map((module) => module.prepareErase?.()));
    const cancellation = await devices.notifications.cancelAll();
    const removal = await removePersonalKeys(devices.keyValues);
    // After a failure too: the stores must show what is really left.
    await app.hydrate();
    return Result.combine([cancellation, removal]).map(() => undefined);
  };
  return { providers: [bindEraseData(eraseData)] };
}
