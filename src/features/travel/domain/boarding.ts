import { SECOND_MS } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { isReachable, isSatelliteFix, trackPosition } from './fix-filter';
import {
  getRideRoute,
  PLATFORM_RADIUS_METERS,
  type RideRoute,
  STATION_RADIUS_METERS,
} from './ride-route';
import {
  getStopInstant,
  type RoutePosition,
  type SessionRide,
  type WaitingPhase,
} from './travel-session';
import { isUsualDelay, matchTrip, measureDelay } from './trip-matching';

export type BoardingResult =
  | { readonly status: 'ignored' }
  | { readonly status: 'boarded' }
  | { readonly status: 'waiting'; readonly phase: WaitingPhase };

/** Twice the walking speed, and below the slowest scheduled run of a light rail line. */
const MIN_TRAIN_METERS_PER_SECOND = 2.8;
/** More than a rider runs along a platform to reach a door. */
const MIN_MOVEMENT_METERS = 75;
/** `accuracy` is a 68% radius, so twice that bounds the error of about 95% of fixes. */
const ACCURACY_FACTOR = 2;
/** Long enough for a departing train to cover `MIN_MOVEMENT_METERS` plus the error of the fixes. */
const MOVEMENT_WINDOW_MS = 45 * SECOND_MS;

export function isAtBoardingStation(position: RoutePosition): boolean {
  return Math.abs(position.meters) <= STATION_RADIUS_METERS;
}

/** Returns 1 for movement at train speed along the route, -1 against it, and 0 otherwise. */
function detectMovement(from: RoutePosition | undefined, to: RoutePosition): number {
  if (from === undefined) return 0;
  const meters =
    Math.abs(to.meters - from.meters) - ACCURACY_FACTOR * (from.accuracy + to.accuracy);
  const trainMeters = ((to.at - from.at) / SECOND_MS) * MIN_TRAIN_METERS_PER_SECOND;
  const isMoving = meters >= Math.max(MIN_MOVEMENT_METERS, trainMeters);
  return isMoving ? Math.sign(to.meters - from.meters) : 0;
}

/**
 * For a rider who was presumably at the boarding station and appears down the line after a gap,
 * returns whether a scheduled train could have taken them there. Returns undefined otherwise.
 */
function checkUnobservedDeparture(
  data: TransitData,
  ride: SessionRide,
  phase: WaitingPhase,
  position: RoutePosition,
): boolean | undefined {
  if (position.meters - ACCURACY_FACTOR * position.accuracy <= STATION_RADIUS_METERS) {
    return undefined;
  }
  const route = getRideRoute(data, ride);
  if (phase.position !== undefined && isAtBoardingStation(phase.position)) {
    return isUsualDelay(measureDelay(route, matchTrip(data, route, ride, position), position));
  }
  if (phase.lastSeenAt === undefined && position.at > getStopInstant(ride, 0)) {
    return isUsualDelay(measureDelay(route, ride, position));
  }
  return undefined;
}

function isJump(route: RideRoute, phase: WaitingPhase, position: RoutePosition): boolean {
  return phase.position !== undefined && !isReachable(route, phase.position, position);
}

/** Decides whether a rider who was waiting for `ride` is on the train at `position`. */
export function detectBoarding(
  data: TransitData,
  ride: SessionRide,
  phase: WaitingPhase,
  position: RoutePosition,
): BoardingResult {
  const waitingPhase = {
    ...phase,
    lastSeenAt: position.at,
    position: trackPosition(position, phase.position),
  };
  if (isJump(getRideRoute(data, ride), phase, position)) {
    const isCorrection = isSatelliteFix(position) && !isSatelliteFix(phase.position ?? position);
    return isCorrection
      ? { status: 'waiting', phase: { ...waitingPhase, reference: position } }
      : { status: 'ignored' };
  }

  const isScheduled = checkUnobservedDeparture(data, ride, phase, position);
  if (isScheduled === true) return { status: 'boarded' };
  const direction =
    detectMovement(phase.reference, position) || detectMovement(phase.position, position);
  if (isScheduled === false && !isSatelliteFix(position)) return { status: 'ignored' };
  if (direction === 1 && position.meters > PLATFORM_RADIUS_METERS) return { status: 'boarded' };

  const isReferenceCurrent =
    phase.reference !== undefined && position.at - phase.reference.at < MOVEMENT_WINDOW_MS;
  return {
    status: 'waiting',
    phase: {
      ...waitingPhase,
      reference: isReferenceCurrent ? phase.reference : position,
      isOppositeDirection:
        phase.isOppositeDirection === true ||
        (direction === -1 && position.meters < -STATION_RADIUS_METERS),
    },
  };
}
