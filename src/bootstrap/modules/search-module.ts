import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

export const createSearchModule: (base: BaseServices) => FeatureModule = () => ({ providers: [] });
