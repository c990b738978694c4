import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

export const createTravelModule: (base: BaseServices) => FeatureModule = () => ({ providers: [] });
