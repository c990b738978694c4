import { getItem } from '@/core/collections';
import { type Instant, SECOND_MS } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { getEarliestDeparture } from './fix-filter';
import {
  findPlatformMeters,
  findStopIndex,
  getRideRoute,
  PLATFORM_RADIUS_METERS,
  type RideRoute,
} from './ride-route';
import { DWELL_SECONDS } from './run-times';
import { listRideDelays } from './travel-progress';
import {
  getAlertIndex,
  getObservedInstant,
  getStopInstant,
  type SessionRide,
  type TrackedPosition,
  type TravelSession,
  type WaitingPhase,
} from './travel-session';

/** A braking train covers the station radius in about this time. */
const APPROACH_MS = 30 * SECOND_MS;
/** Fixes can be 30 s apart. The fallback must not fire while the next one is still expected. */
const NEXT_FIX_TIMEOUT_MS = 35 * SECOND_MS;
/** Lets the first fix arrive when a trip starts after the timetable's alert time. */
const FIRST_FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns the time from `meters`, in motion, until the train stops at `targetIndex`. */
function getTravelMs(route: RideRoute, meters: number, targetIndex: number): number {
  const stopIndex = findStopIndex(route, meters);
  if (stopIndex >= targetIndex) return 0;
  const startMeters = getItem(route.stopMeters, stopIndex);
  const endMeters = getItem(route.stopMeters, stopIndex + 1);
  const remainingFraction = (endMeters - meters) / (endMeters - startMeters);
  const seconds = route.runSeconds
    .slice(stopIndex + 1, targetIndex)
    .reduce(
      (total, runSeconds) => total + DWELL_SECONDS + runSeconds,
      remainingFraction * getItem(route.runSeconds, stopIndex),
    );
  return seconds * SECOND_MS;
}

function estimateFromPosition(
  route: RideRoute,
  position: TrackedPosition,
  alertIndex: number,
): Instant {
  const platformMeters = findPlatformMeters(route, position.meters);
  // A tap, or a fix at the platform's far end, can come at the very end of the dwell time.
  const isDwelling =
    platformMeters !== undefined &&
    position.source === 'fix' &&
    position.meters - platformMeters < PLATFORM_RADIUS_METERS / 2;
  const dwellEnd = position.reached.at + (isDwelling ? DWELL_SECONDS * SECOND_MS : 0);
  const departAt = Math.max(getEarliestDeparture(position), dwellEnd);
  const startMeters = isDwelling ? platformMeters : position.meters;
  return departAt + getTravelMs(route, startMeters, alertIndex) - APPROACH_MS;
}

function estimateFromTimetable(ride: SessionRide, delayMs: number): Instant {
  const alertIndex = getAlertIndex(ride);
  return getStopInstant(ride, alertIndex) + delayMs - (alertIndex === 0 ? 0 : APPROACH_MS);
}

/** Assumes that the train leaves on time, or at once if that time has passed. */
function estimateBeforeBoarding(route: RideRoute, ride: SessionRide, phase: WaitingPhase): Instant {
  const alertIndex = getAlertIndex(ride);
  if (phase.lastSeenAt === undefined || alertIndex === 0) return estimateFromTimetable(ride, 0);
  const onTimeArrival = getStopInstant(ride, 0) + getTravelMs(route, 0, alertIndex);
  const earliestArrival =
    phase.lastSeenAt + getTravelMs(route, phase.position?.meters ?? 0, alertIndex);
  return Math.max(onTimeArrival, earliestArrival) - APPROACH_MS;
}

function estimateApproach(data: TransitData, session: TravelSession, rideIndex: number): Instant {
  const ride = getItem(session.rides, rideIndex);
  if (rideIndex > session.rideIndex) {
    return estimateFromTimetable(ride, getItem(listRideDelays(data, session), rideIndex));
  }
  const route = getRideRoute(data, ride);
  return session.phase.status === 'riding'
    ? estimateFromPosition(route, session.phase.position, getAlertIndex(ride))
    : estimateBeforeBoarding(route, ride, session.phase);
}

/** Returns when the alert of the ride at `rideIndex` is due if no other fix arrives. */
export function estimateAlertInstant(
  data: TransitData,
  session: TravelSession,
  rideIndex: number,
): Instant {
  return Math.max(
    estimateApproach(data, session, rideIndex),
    (getObservedInstant(session) ?? -Infinity) + NEXT_FIX_TIMEOUT_MS,
    session.startedAt + FIRST_FIX_TIMEOUT_MS,
  );
}
