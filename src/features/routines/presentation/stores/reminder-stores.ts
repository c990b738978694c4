import { createDependencyContext } from '@/core/dependency-context';
import type { KeyValueStore } from '@/core/devices/storage';
import { createRecordListStore, type RecordListStore } from '@/core/storage/record-list-store';

import {
  departureReminderSchema,
  refreshAlertSchema,
  routineSchema,
} from '../../data/routine-schemas';
import type { DepartureReminder } from '../../domain/departure-reminder';
import type { RefreshAlert } from '../../domain/planned-notification';
import type { Routine } from '../../domain/routine';
import { createPlanStore, type PlanStore } from './plan-store';

export interface ReminderStores {
  readonly routineStore: RecordListStore<Routine>;
  readonly departureReminderStore: RecordListStore<DepartureReminder>;
  /** The alerts that could not be notified, until the rider dismisses them or they expire. */
  readonly alertStore: RecordListStore<RefreshAlert>;
  readonly planStore: PlanStore;
}

export function createReminderStores(keyValues: KeyValueStore): ReminderStores {
  return {
    routineStore: createRecordListStore(keyValues, 'routine', routineSchema),
    departureReminderStore: createRecordListStore(keyValues, 'reminder', departureReminderSchema),
    alertStore: createRecordListStore(keyValues, 'alert', refreshAlertSchema),
    planStore: createPlanStore(keyValues),
  };
}

export const { bindValue: bindReminderStores, useValue: useReminderStores } =
  createDependencyContext<ReminderStores>('ReminderStores');
