import { clockTimeSchema, weeklyTripShape } from '@/core/validation/weekly-trip';
import { z } from '@/core/validation/zod';
import type { Commute } from '@/features/commutes/domain/commute';

export const commuteSchema: z.ZodMiniType<Commute> = z.object({
  id: z.string(),
  ...weeklyTripShape,
  windowStart: clockTimeSchema,
  windowEnd: clockTimeSchema,
});
