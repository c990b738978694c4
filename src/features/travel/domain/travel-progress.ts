import { getItem } from '@/core/collections';
import { type Instant, SECOND_MS } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { getRideRoute, STATION_RADIUS_METERS } from './ride-route';
import {
  getAlertIndex,
  getCurrentRide,
  getExitInstant,
  getObservedInstant,
  getStopInstant,
  hasNoTrainLeft,
  type TravelSession,
} from './travel-session';
import { measureDelay } from './trip-matching';

/** Where the rider is on the current ride, as the screens show it. */
export interface TravelProgress {
  readonly source: 'gps' | 'estimate';
  readonly isAboard: boolean;
  /** The last stop reached. */
  readonly stopIndex: number;
  /** False between stations, and whenever the position is an estimate. */
  readonly isAtStation: boolean;
}

/** Fixes can be 30 s apart. After this long without one, the signal is lost. */
const SIGNAL_TIMEOUT_MS = 45 * SECOND_MS;

export function hasSignal(session: TravelSession, now: Instant): boolean {
  return session.lastFixAt !== undefined && now - session.lastFixAt <= SIGNAL_TIMEOUT_MS;
}

/** Returns the delay last measured on the current ride, in milliseconds. */
export function getCurrentDelay(data: TransitData, session: TravelSession): number {
  const ride = getCurrentRide(session);
  const { phase } = session;
  if (phase.status === 'riding')
    return measureDelay(getRideRoute(data, ride), ride, phase.position);
  return Math.max(0, (phase.lastSeenAt ?? 0) - getStopInstant(ride, 0));
}

/** Returns each ride's expected delay. A connection cannot leave before the rider arrives. */
export function listRideDelays(data: TransitData, session: TravelSession): number[] {
  let arrivalAt = -Infinity;
  return session.rides.map((ride, rideIndex) => {
    if (rideIndex < session.rideIndex) return 0;
    const delayMs =
      rideIndex === session.rideIndex
        ? getCurrentDelay(data, session)
        : Math.max(0, arrivalAt - getStopInstant(ride, 0));
    arrivalAt = getExitInstant(ride) + delayMs;
    return delayMs;
  });
}

/** Returns when the current ride is expected at its exit. */
export function estimateExitInstant(data: TransitData, session: TravelSession): Instant {
  return getExitInstant(getCurrentRide(session)) + getCurrentDelay(data, session);
}

function estimateProgress(data: TransitData, session: TravelSession, now: Instant): TravelProgress {
  const ride = getCurrentRide(session);
  const { phase } = session;
  if (hasNoTrainLeft(session)) {
    return { source: 'estimate', isAboard: false, stopIndex: 0, isAtStation: false };
  }
  const scheduleTime = now - getCurrentDelay(data, session);
  const passedCount = ride.stops.filter(
    (_, stopIndex) => getStopInstant(ride, stopIndex) < scheduleTime,
  ).length;
  const isAlerted = ride.alert.status === 'delivered';
  const stopIndex = Math.max(
    passedCount - 1,
    phase.status === 'riding' ? phase.stopIndex : 0,
    isAlerted ? getAlertIndex(ride) : 0,
  );
  const isAboard = phase.status === 'riding' || passedCount > 0 || isAlerted;
  return { source: 'estimate', isAboard, stopIndex, isAtStation: false };
}

/** While fixes arrive only they advance the trip; without them the shifted timetable does. */
export function getProgress(
  data: TransitData,
  session: TravelSession,
  now: Instant,
): TravelProgress {
  const { phase } = session;
  const source = hasSignal(session, now) ? 'gps' : 'estimate';
  const observedAt = getObservedInstant(session);
  if (observedAt === undefined || now - observedAt > SIGNAL_TIMEOUT_MS) {
    return estimateProgress(data, session, now);
  }
  const stopIndex = phase.status === 'riding' ? phase.stopIndex : 0;
  const stopMeters = getItem(getRideRoute(data, getCurrentRide(session)).stopMeters, stopIndex);
  const isAtStation =
    phase.position !== undefined &&
    Math.abs(phase.position.meters - stopMeters) <= STATION_RADIUS_METERS;
  return { source, isAboard: phase.status === 'riding', stopIndex, isAtStation };
}
