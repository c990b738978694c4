import type { ComponentType } from 'react';

import type { ProvideDependency } from '@/core/dependency-context';

/** How a feature's stores and tasks take part in the app's life cycle. No method rejects. */
export interface FeatureModule {
  readonly providers: readonly ProvideDependency[];
  /** Replaces the module's state with what is stored. Runs after the base stores have loaded. */
  readonly hydrate?: () => Promise<void>;
  /** Runs on launch and on each resume, after the permissions have been read again. */
  readonly synchronize?: () => Promise<void>;
  /** Stops whatever could write or notify. Runs before the rider's data is erased. */
  readonly prepareErase?: () => Promise<void>;
  /** Rendered above the routes, inside the navigator. */
  readonly Overlay?: ComponentType;
}
