import { createRecentDestinationStore } from '@/features/search/presentation/stores/recent-destination-store';
import { bindRecentDestinationStore } from '@/features/search/presentation/use-recent-destinations';

import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

export function createSearchModule({ devices }: BaseServices): FeatureModule {
  const store = createRecentDestinationStore(devices.keyValues);
  return {
    providers: [bindRecentDestinationStore(store)],
    async hydrate() {
      // An unreadable history is not worth an error at launch; the next search starts a new one.
      await store.getState().hydrate();
    },
  };
}
