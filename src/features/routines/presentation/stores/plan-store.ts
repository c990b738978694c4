import type { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/core/devices/storage';
import type { AppError } from '@/core/errors/app-error';
import { createStoredValue } from '@/core/storage/stored-value';
import { z } from '@/core/validation/zod';

import type { PlannedNotification } from '../../domain/planned-notification';

export interface PlanState {
  /** The plan of the last synchronization. */
  readonly plan: readonly PlannedNotification[];
  /** The due notifications that the rider has closed in the app. They expire soon, so it is not stored. */
  readonly dismissedIds: readonly string[];
  readonly isSundayNoticeEnabled: boolean;
  readonly hydrate: () => Promise<void>;
  readonly setPlan: (plan: readonly PlannedNotification[]) => void;
  readonly dismissNotification: (id: string) => void;
  readonly setSundayNoticeEnabled: (isEnabled: boolean) => ResultAsync<void, AppError>;
}

export type PlanStore = StoreApi<PlanState>;

export function createPlanStore(keyValues: KeyValueStore): PlanStore {
  const storedSundayNotice = createStoredValue(keyValues, 'sunday-notice', z.boolean());

  return createStore<PlanState>()((set, get) => ({
    plan: [],
    dismissedIds: [],
    isSundayNoticeEnabled: true,
    async hydrate() {
      const isEnabled = await storedSundayNotice.read().unwrapOr(undefined);
      set({ plan: [], dismissedIds: [], isSundayNoticeEnabled: isEnabled ?? true });
    },
    setPlan: (plan) => set({ plan }),
    dismissNotification: (id) => set({ dismissedIds: [...get().dismissedIds, id] }),
    setSundayNoticeEnabled: (isEnabled) =>
      storedSundayNotice
        .update(() => isEnabled)
        .map(() => set({ isSundayNoticeEnabled: isEnabled })),
  }));
}
