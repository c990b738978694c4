import { errAsync, okAsync } from 'neverthrow';

import type { BikeCount, BikeFeed } from '@/core/devices/bike-feed';
import { createError } from '@/core/errors/app-error';

export interface FakeBikeFeed extends BikeFeed {
  readonly setCounts: (counts: readonly BikeCount[]) => void;
  readonly setFailing: (isFailing: boolean) => void;
  readonly getFetchCount: () => number;
}

export function createFakeBikeFeed(initialCounts: readonly BikeCount[] = []): FakeBikeFeed {
  let counts = initialCounts;
  let isFailing = false;
  let fetchCount = 0;
  return {
    fetchCounts: () => {
      fetchCount += 1;
      return isFailing ? errAsync(createError('networkUnavailable', 'offline')) : okAsync(counts);
    },
    setCounts: (nextCounts) => {
      counts = nextCounts;
    },
    setFailing: (nextIsFailing) => {
      isFailing = nextIsFailing;
    },
    getFetchCount: () => fetchCount,
  };
}
