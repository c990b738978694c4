import { getItem } from '@/core/collections';
import { type Instant, MINUTE_MS } from '@/core/time/time';
import { findTripItineraries } from '@/features/routing/domain/find-trip-itineraries';
import { listRides } from '@/features/routing/domain/itinerary';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { listRideDelays } from './travel-progress';
import {
  countAvailableRides,
  createSessionRide,
  getBoardingStationId,
  getCurrentRide,
  getExitStationId,
  getLastRide,
  getStopInstant,
  type TravelSession,
} from './travel-session';
import { MAX_LATENESS_MS } from './trip-matching';

const CONNECTION_TIMEOUT_MS = 3 * MINUTE_MS;

/**
 * Returns when the train of the ride at `rideIndex` counts as missed. A rider who starts a trip
 * came for that train, so while they stay on the platform it is more likely late than gone.
 */
export function getMissedInstant(session: TravelSession, rideIndex: number): Instant {
  const timeoutMs = rideIndex === 0 ? MAX_LATENESS_MS : CONNECTION_TIMEOUT_MS;
  return getStopInstant(getItem(session.rides, rideIndex), 0) + timeoutMs;
}

/**
 * Returns the number of rides before the first connection that will have left. Connections are
 * planned again only after boarding, so a waiting rider can be too late for one that has a successor.
 */
export function countReachableRides(data: TransitData, session: TravelSession): number {
  const availableCount = countAvailableRides(session);
  const missedIndex = listRideDelays(data, session).findIndex(
    (delayMs, rideIndex) => rideIndex > session.rideIndex && delayMs > CONNECTION_TIMEOUT_MS,
  );
  return missedIndex === -1 ? availableCount : Math.min(missedIndex, availableCount);
}

/** Replaces the rides from `rideIndex` on. Returns undefined when no train is left that day. */
export function replanRides(
  data: TransitData,
  session: TravelSession,
  rideIndex: number,
  departAt: Instant,
): TravelSession | undefined {
  const [itinerary] = findTripItineraries(data, {
    fromId: getBoardingStationId(getItem(session.rides, rideIndex)),
    toId: getExitStationId(getLastRide(session)),
    departAt,
    count: 1,
  });
  // After midnight the router also offers the morning's first train, which nobody waits for.
  if (itinerary?.serviceDate !== getCurrentRide(session).serviceDate) return undefined;
  const rides = listRides(itinerary).map((leg) => createSessionRide(leg, itinerary.serviceDate));
  if (rides.length === 0) return undefined;
  return {
    ...session,
    rides: [...session.rides.slice(0, rideIndex), ...rides],
    unreachableRideIndex: undefined,
  };
}

/** Plans the rides after the current one, which reaches its exit at `arrivalAt`. */
export function replanConnections(
  data: TransitData,
  session: TravelSession,
  arrivalAt: Instant,
): TravelSession | undefined {
  const ride = getCurrentRide(session);
  const nextRide = session.rides[session.rideIndex + 1];
  if (nextRide === undefined) return undefined;
  const integration = data.timetable.integrations.find(
    ({ fromLine, toLine, stationId }) =>
      fromLine === ride.lineId &&
      toLine === nextRide.lineId &&
      stationId === getExitStationId(ride),
  );
  const transferMs = (integration?.minTransferMin ?? 0) * MINUTE_MS;
  return replanRides(data, session, session.rideIndex + 1, arrivalAt + transferMs);
}
