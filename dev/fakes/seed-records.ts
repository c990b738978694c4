import type { KeyValueStore } from '@/core/devices/storage';
import { createStoredValue } from '@/core/storage/stored-value';
import { z } from '@/core/validation/zod';

/** Stores each value of `records` under its key, in the app's versioned envelope. */
export async function seedRecords(
  keyValues: KeyValueStore,
  records: Readonly<Record<string, unknown>>,
): Promise<void> {
  for (const [key, value] of Object.entries(records)) {
    const result = await createStoredValue(keyValues, key, z.unknown()).update(() => value);
    if (result.isErr()) throw new Error(`Cannot seed key "${key}": ${result.error.detail}`);
  }
}
