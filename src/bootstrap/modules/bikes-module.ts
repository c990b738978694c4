import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

export const createBikesModule: (base: BaseServices) => FeatureModule = () => ({ providers: [] });
