import { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/core/async/task-queue';
import type { KeyValueStore } from '@/core/devices/storage';
import type { AppError } from '@/core/errors/app-error';
import type { Instant } from '@/core/time/time';
import type { z } from '@/core/validation/zod';

import { createStoredValue, type StoredValue } from './stored-value';

export interface StoredRecord {
  readonly id: string;
}

/** Operations run in call order, and `records` changes only after its write has succeeded. */
export interface RecordListState<Item extends StoredRecord> {
  /** Sorted by id, which is the order of creation for ids from `createRecordId`. */
  readonly records: readonly Item[];
  /** Set when the last `hydrate` skipped a record. The record stays in storage. */
  readonly readError?: AppError;
  readonly hydrate: () => Promise<void>;
  /** Inserts or replaces by id. Saving a removed record undoes its removal, position included. */
  readonly save: (record: Item) => ResultAsync<void, AppError>;
  readonly remove: (id: string) => ResultAsync<void, AppError>;
}

export type RecordListStore<Item extends StoredRecord> = StoreApi<RecordListState<Item>>;

const ID_RADIX = 36;

/** Returns a unique id that sorts by `now`. */
export function createRecordId(now: Instant): string {
  return `${Math.floor(now).toString(ID_RADIX)}-${Math.random().toString(ID_RADIX).slice(2)}`;
}

function sortById<Item extends StoredRecord>(records: readonly Item[]): Item[] {
  return [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Stores each record under `<recordType>/<id>`, so an unreadable one affects no other. */
export function createRecordListStore<Item extends StoredRecord>(
  keyValues: KeyValueStore,
  recordType: string,
  schema: z.ZodMiniType<Item>,
): RecordListStore<Item> {
  const keyPrefix = `${recordType}/`;
  const queue = createTaskQueue();

  function openRecord(key: string): StoredValue<Item> {
    return createStoredValue(keyValues, key, schema);
  }

  async function readRecords(): Promise<Pick<RecordListState<Item>, 'records' | 'readError'>> {
    const keys = await keyValues.listKeys();
    if (keys.isErr()) return { records: [], readError: keys.error };
    const results = await Promise.all(
      keys.value.filter((key) => key.startsWith(keyPrefix)).map((key) => openRecord(key).read()),
    );
    return {
      records: sortById(results.flatMap((result) => result.unwrapOr(undefined) ?? [])),
      readError: results.find((result) => result.isErr())?.error,
    };
  }

  return createStore<RecordListState<Item>>((set, get) => {
    const listOtherRecords = (id: string): Item[] => get().records.filter((item) => item.id !== id);

    return {
      records: [],
      hydrate: () => queue(async () => set(await readRecords())),
      save: (record) =>
        new ResultAsync(
          queue(() =>
            openRecord(keyPrefix + record.id)
              .update(() => record)
              .map(() => set({ records: sortById([...listOtherRecords(record.id), record]) })),
          ),
        ),
      remove: (id) =>
        new ResultAsync(
          queue(() =>
            openRecord(keyPrefix + id)
              .remove()
              .map(() => set({ records: listOtherRecords(id) })),
          ),
        ),
    };
  });
}
