import { createBikeCountStore } from '@/features/bikes/presentation/bike-count-store';
import { bindBikeCountStore } from '@/features/bikes/presentation/use-available-bikes';

import type { BaseServices } from '../base-services';
import type { FeatureModule } from '../feature-module';

export function createBikesModule({ devices }: BaseServices): FeatureModule {
  return { providers: [bindBikeCountStore(createBikeCountStore(devices.bikeFeed))] };
}
