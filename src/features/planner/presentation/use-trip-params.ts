import { useLocalSearchParams } from 'expo-router';

import type { Instant } from '@/core/time/time';
import { z } from '@/core/validation/zod';
import type { Place } from '@/features/transit-data/domain/timetable';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

export interface TripParams {
  readonly fromId?: string;
  readonly toId?: string;
  readonly place?: Place;
  readonly departAt?: Instant;
}

const paramsSchema = z.object({
  fromId: z.optional(z.string()),
  toId: z.optional(z.string()),
  placeId: z.optional(z.string()),
  // Thirteen digits span the years 2001 to 2286.
  departAt: z.optional(
    z.pipe(z.string().check(z.regex(/^[1-9]\d{12}(\.\d+)?$/)), z.transform(Number)),
  ),
});

/** Returns undefined when a route parameter is malformed or names nothing in the data. */
export function useTripParams(): TripParams | undefined {
  const data = useTransitData();
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  if (params === undefined) return undefined;

  const { fromId, toId, placeId, departAt } = params;
  const place = data.timetable.places.find(({ id }) => id === placeId);
  const areIdsKnown =
    [fromId, toId].every((id) => id === undefined || data.stationsById.has(id)) &&
    place?.id === placeId;
  return areIdsKnown ? { fromId, toId, place, departAt } : undefined;
}
