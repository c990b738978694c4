import {
  bindCommuteStore,
  type CommuteStore,
  createCommuteStore,
} from '@/features/commutes/presentation/stores/commute-store';

import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

export interface CommutesModule extends FeatureModule {
  readonly store: CommuteStore;
}

export function createCommutesModule({ devices }: BaseServices): CommutesModule {
  const store = createCommuteStore(devices.keyValues);
  return { store, providers: [bindCommuteStore(store)], hydrate: store.getState().hydrate };
}
