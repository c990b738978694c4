import { replayRide } from '@dev/ride-simulation/replay-ride';

import { z } from '@/core/validation/zod';
import { findBestItinerary } from '@/features/routing/domain/find-itineraries';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

const instantSchema = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((text) => Date.parse(text)),
);

const requestSchema = z.object({
  fromId: z.string(),
  toId: z.string(),
  departAt: instantSchema,
  fixes: z.array(
    z.object({
      at: instantSchema,
      lat: z.number(),
      lon: z.number(),
      accuracy: z._default(z.nullable(z.number()), null),
    }),
  ),
});

/** Lists the get-off alerts that a phone with the screen off delivers for the given fixes. */
export async function answerQuery(
  data: TransitData,
  request: unknown,
): Promise<{ alertTimes: string[]; alertTitles: string[] }> {
  const { fromId, toId, departAt, fixes } = requestSchema.parse(request);
  const itinerary = findBestItinerary(data, {
    fromId: getStation(data, fromId).id,
    toId: getStation(data, toId).id,
    departAt,
  });
  if (itinerary === undefined) {
    throw new Error(`No itinerary from "${fromId}" to "${toId}" leaves at or after departAt`);
  }
  const alerts = await replayRide(data, itinerary, fixes[0]?.at ?? departAt, fixes);
  return {
    // Not `Z`, which Python's `fromisoformat` rejects before version 3.11.
    alertTimes: alerts.map(({ at }) => new Date(at).toISOString().replace('Z', '+00:00')),
    alertTitles: alerts.map(({ title }) => title),
  };
}
