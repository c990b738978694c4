import { errAsync, okAsync } from 'neverthrow';

import type { BikeCount, BikeFeed } from '@/core/devices/bike-feed';
import { createError } from '@/core/errors/app-error';

export interface FakeBikeFeed extends BikeFeed {
  readonly setFailing: (isFailing: boolean) => void;
}

export function createFakeBikeFeed(counts: readonly BikeCount[] = []): FakeBikeFeed {
  let isFailing = false;
  return {
    fetchCounts: () =>
      isFailing ? errAsync(createError('networkUnavailable', 'offline')) : okAsync(counts),
    setFailing: (nextIsFailing) => {
      isFailing = nextIsFailing;
    },
  };
}
