import { err, ok, Result, ResultAsync } from 'neverthrow';

import { createTaskQueue } from '@/core/async/task-queue';
import type { KeyValueStore } from '@/core/devices/storage';
import { type AppError, createError } from '@/core/errors/app-error';
import { z } from '@/core/validation/zod';

/** Changing a stored shape requires a new version and a tested migration in `decodeRecord`. */
const STORED_FORMAT_VERSION = 1;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

const envelopeSchema = z.object({
  formatVersion: z.literal(STORED_FORMAT_VERSION),
  value: z.unknown(),
});
const parseJson = Result.fromThrowable((text: string): unknown => JSON.parse(text));

/** One versioned, validated record. Operations on one instance run in call order. */
export interface StoredValue<Value> {
  /** Resolves to undefined when nothing is stored, and fails when the record is unreadable. */
  readonly read: () => ResultAsync<Value | undefined, AppError>;
  /** Stores what `change` returns. An unreadable record is first copied to a backup key. */
  readonly update: (change: (current: Value | undefined) => Value) => ResultAsync<Value, AppError>;
  readonly remove: () => ResultAsync<void, AppError>;
}

export function createStoredValue<Value>(
  keyValues: KeyValueStore,
  key: string,
  schema: z.ZodMiniType<Value>,
): StoredValue<Value> {
  const queue = createTaskQueue();

  function enqueue<Output>(
    task: () => ResultAsync<Output, AppError>,
  ): ResultAsync<Output, AppError> {
    return new ResultAsync(queue(task));
  }

  function decodeRecord(text: string | null): Result<Value | undefined, AppError> {
    if (text === null) return ok(undefined);
    const envelope = envelopeSchema.safeParse(parseJson(text).unwrapOr(undefined));
    const record = envelope.success ? schema.safeParse(envelope.data.value) : envelope;
    return record.success
      ? ok(record.data)
      : err(createError('storageReadFailed', `key "${key}": ${record.error.message}`));
  }

  function backUpRecord(text: string): ResultAsync<undefined, AppError> {
    const backupPrefix = `${UNREADABLE_KEY_PREFIX}${key}/`;
    return keyValues
      .listKeys()
      .map((keys) => keys.filter((other) => other.startsWith(backupPrefix)).length)
      .andThen((backupCount) => keyValues.setItem(`${backupPrefix}${backupCount}`, text))
      .map(() => undefined);
  }

  return {
    read: () => enqueue(() => keyValues.getItem(key).andThen(decodeRecord)),
    update: (change) =>
      enqueue(() =>
        keyValues
          .getItem(key)
          .andThen((text) => {
            const current = decodeRecord(text);
            return current.isErr() && text !== null ? backUpRecord(text) : current;
          })
          .map(change)
          .andThrough((value) =>
            keyValues.setItem(key, JSON.stringify({ formatVersion: STORED_FORMAT_VERSION, value })),
          ),
      ),
    remove: () => enqueue(() => keyValues.removeItem(key)),
  };
}
