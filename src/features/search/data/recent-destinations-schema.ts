import { z } from '@/core/validation/zod';

import type { DestinationRef } from '../domain/destination';

export const RECENT_DESTINATIONS_KEY = 'recent-destinations';

export const recentDestinationsSchema: z.ZodMiniType<readonly DestinationRef[]> = z.array(
  z.object({ type: z.enum(['station', 'place']), id: z.string() }),
);
