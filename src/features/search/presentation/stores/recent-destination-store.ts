import type { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/core/devices/storage';
import type { AppError } from '@/core/errors/app-error';
import { createStoredValue } from '@/core/storage/stored-value';

import {
  RECENT_DESTINATIONS_KEY,
  recentDestinationsSchema,
} from '../../data/recent-destinations-schema';
import type { DestinationRef } from '../../domain/destination';

export interface RecentDestinationState {
  /** The most recent first. */
  readonly refs: readonly DestinationRef[];
  readonly hydrate: () => ResultAsync<void, AppError>;
  readonly add: (ref: DestinationRef) => ResultAsync<void, AppError>;
  readonly clear: () => ResultAsync<void, AppError>;
}

export type RecentDestinationStore = StoreApi<RecentDestinationState>;

export const MAX_RECENT_COUNT = 6;

export function createRecentDestinationStore(keyValues: KeyValueStore): RecentDestinationStore {
  const storedRefs = createStoredValue(
    keyValues,
    RECENT_DESTINATIONS_KEY,
    recentDestinationsSchema,
  );

  return createStore<RecentDestinationState>((set) => ({
    refs: [],
    hydrate: () => storedRefs.read().map((refs = []) => set({ refs })),
    add: (ref) =>
      storedRefs
        .update((refs = []) => {
          const otherRefs = refs.filter(({ type, id }) => type !== ref.type || id !== ref.id);
          return [ref, ...otherRefs].slice(0, MAX_RECENT_COUNT);
        })
        .map((refs) => set({ refs })),
    clear: () => storedRefs.remove().map(() => set({ refs: [] })),
  }));
}
