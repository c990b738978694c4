import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BikeCount, BikeFeed } from '@/core/devices/bike-feed';

export interface BikeCountState {
  /** By bike-share station id. Held in memory only, since counts are hidden after 30 minutes. */
  readonly counts: ReadonlyMap<string, BikeCount>;
  /** A failure keeps the previous counts. Overlapping calls share one request. */
  readonly refresh: () => Promise<void>;
}

export type BikeCountStore = StoreApi<BikeCountState>;

export function createBikeCountStore(bikeFeed: BikeFeed | undefined): BikeCountStore {
  let activeRefresh: Promise<void> | undefined;

  return createStore<BikeCountState>()((set) => {
    async function fetchCounts(): Promise<void> {
      await bikeFeed
        ?.fetchCounts()
        .map((counts) =>
          set({ counts: new Map(counts.map((count) => [count.bikeStationId, count])) }),
        );
    }

    return {
      counts: new Map(),
      refresh: () =>
        (activeRefresh ??= fetchCounts().finally(() => {
          activeRefresh = undefined;
        })),
    };
  });
}
