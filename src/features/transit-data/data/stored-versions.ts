import type { KeyValueStore } from '@/core/devices/storage';
import { createStoredValue, type StoredValue } from '@/core/storage/stored-value';
import { z } from '@/core/validation/zod';

import type { DataVersions } from '../domain/freshness';

export const DATA_VERSIONS_KEY = 'data-versions';

const dataVersionSchema = z.object({
  kind: z.enum(['timetable', 'rules']),
  version: z.string(),
  fetchedAt: z.optional(z.number()),
  status: z.enum(['fresh', 'stale', 'failed']),
});

export function createStoredVersions(keyValues: KeyValueStore): StoredValue<DataVersions> {
  return createStoredValue<DataVersions>(
    keyValues,
    DATA_VERSIONS_KEY,
    z.object({ timetable: dataVersionSchema, rules: dataVersionSchema }),
  );
}
