import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

export const createSettingsModule: (
  base: BaseServices,
  /** Every other module, and the function that loads all stores again. */
  app: { readonly modules: readonly FeatureModule[]; readonly hydrate: () => Promise<void> },
) => FeatureModule = () => ({ providers: [] });
