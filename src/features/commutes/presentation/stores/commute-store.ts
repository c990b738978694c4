import { createDependencyContext } from '@/core/dependency-context';
import type { KeyValueStore } from '@/core/devices/storage';
import { createRecordListStore, type RecordListStore } from '@/core/storage/record-list-store';
import { commuteSchema } from '@/features/commutes/data/commute-schema';
import type { Commute } from '@/features/commutes/domain/commute';

export type CommuteStore = RecordListStore<Commute>;

export function createCommuteStore(keyValues: KeyValueStore): CommuteStore {
  return createRecordListStore(keyValues, 'commute', commuteSchema);
}

export const { bindValue: bindCommuteStore, useValue: useCommuteStore } =
  createDependencyContext<CommuteStore>('CommuteStore');
