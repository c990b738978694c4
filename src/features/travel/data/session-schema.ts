import { z } from '@/core/validation/zod';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { TravelSession } from '../domain/travel-session';

export const SESSION_KEY = 'travel-session';

const indexSchema = z.int().check(z.minimum(0));

const routePositionSchema = z.object({
  meters: z.number(),
  accuracy: z.number(),
  at: z.number(),
  source: z.enum(['fix', 'rider']),
});

const trackedPositionSchema = z.extend(routePositionSchema, {
  reached: z.object({ meters: z.number(), at: z.number() }),
});

const phaseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('waiting'),
    lastSeenAt: z.optional(z.number()),
    position: z.optional(trackedPositionSchema),
    reference: z.optional(routePositionSchema),
    wasOnPlatform: z.optional(z.boolean()),
    missedTrain: z.optional(z.enum(['replanned', 'no_alternative'])),
    isOppositeDirection: z.optional(z.boolean()),
  }),
  z.object({
    status: z.literal('riding'),
    position: trackedPositionSchema,
    stopIndex: indexSchema,
  }),
]);

const rideSchema = z.object({
  type: z.literal('ride'),
  lineId: z.string(),
  directionId: z.literal([0, 1]),
  tripId: z.string(),
  terminusId: z.string(),
  serviceDate: z.iso.date(),
  stops: z
    .array(z.object({ stationId: z.string(), arrival: z.number(), departure: z.number() }))
    .check(z.minLength(2)),
  alert: z.discriminatedUnion('status', [
    z.object({ status: z.literal('pending'), at: z.optional(z.number()) }),
    z.object({ status: z.literal('delivered'), isDismissed: z.boolean() }),
  ]),
});

function hasValidIndexes({ rides, rideIndex, phase }: TravelSession): boolean {
  const stopIndex = phase.status === 'riding' ? phase.stopIndex : 0;
  return rides[rideIndex]?.stops[stopIndex] !== undefined;
}

export const sessionSchema: z.ZodMiniType<TravelSession> = z
  .object({
    startedAt: z.number(),
    destinationId: z.string(),
    rides: z.array(rideSchema),
    rideIndex: indexSchema,
    phase: phaseSchema,
    unreachableRideIndex: z.optional(indexSchema),
    lastFixAt: z.optional(z.number()),
  })
  .check(z.refine(hasValidIndexes, 'rideIndex or stopIndex is out of range'));

/** A refresh between two processes can remove a line or a station of the stored session. */
export function isSessionInData(session: TravelSession, data: TransitData): boolean {
  const stationIds = session.rides.flatMap(({ terminusId, stops }) => [
    terminusId,
    ...stops.map((stop) => stop.stationId),
  ]);
  return (
    session.rides.every((ride) => data.linesById.has(ride.lineId)) &&
    [session.destinationId, ...stationIds].every((stationId) => data.stationsById.has(stationId))
  );
}
