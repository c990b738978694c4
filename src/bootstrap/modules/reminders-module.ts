import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';
import type { createCommutesModule } from './commutes-module';

export const createRemindersModule: (
  base: BaseServices,
  commutes: ReturnType<typeof createCommutesModule>,
) => FeatureModule = () => ({ providers: [] });
