import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

export const createCommutesModule: (base: BaseServices) => FeatureModule = () => ({
  providers: [],
});
