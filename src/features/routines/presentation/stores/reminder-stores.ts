import { createDependencyContext } from '@/core/dependency-context';
import type { KeyValueStore } from '@/core/devices/storage';
import { createRecordListStore, type RecordListStore } from '@/core/storage/record-list-store';

import { departureReminderSchema, routineSchema } from '../../data/routine-schemas';
import type { DepartureReminder } from '../../domain/departure-reminder';
import type { Routine } from '../../domain/routine';

export interface ReminderStores {
  readonly routineStore: RecordListStore<Routine>;
  readonly departureReminderStore: RecordListStore<DepartureReminder>;
}

export function createReminderStores(keyValues: KeyValueStore): ReminderStores {
  return {
    routineStore: createRecordListStore(keyValues, 'routine', routineSchema),
    departureReminderStore: createRecordListStore(keyValues, 'reminder', departureReminderSchema),
  };
}

export const { bindValue: bindReminderStores, useValue: useReminderStores } =
  createDependencyContext<ReminderStores>('ReminderStores');
