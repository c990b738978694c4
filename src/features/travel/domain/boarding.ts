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
  getAlertIndex,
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

function isBeyond(position: RoutePosition, meters: number): boolean {
  return position.meters - ACCURACY_FACTOR * position.accuracy > meters;
}

/**
 * For a rider who was presumably on the platform and is now down the line, returns whether a
 * scheduled train could have taken them there. Returns undefined for any other rider.
 */
function checkTimetable(
  data: TransitData,
  ride: SessionRide,
  phase: WaitingPhase,
  position: RoutePosition,
): boolean | undefined {
  if (!isBeyond(position, PLATFORM_RADIUS_METERS + STATION_RADIUS_METERS)) return undefined;
  const route = getRideRoute(data, ride);
  if (phase.wasOnPlatform === true) {
    return isUsualDelay(measureDelay(route, matchTrip(data, route, ride, position), position));
  }
  if (phase.lastSeenAt === undefined && position.at > getStopInstant(ride, 0)) {
    return isUsualDelay(measureDelay(route, ride, position));
  }
  return undefined;
}

/** A short ride can be over in a minute, so its alert cannot wait for the speed to be measured. */
function isShortRideDeparting(
  ride: SessionRide,
  phase: WaitingPhase,
  position: RoutePosition,
): boolean {
  return (
    getAlertIndex(ride) === 0 &&
    phase.wasOnPlatform === true &&
    position.at >= getStopInstant(ride, 0) &&
    position.meters - position.accuracy > PLATFORM_RADIUS_METERS
  );
}

function selectReference({ reference }: WaitingPhase, position: RoutePosition): RoutePosition {
  const isCurrent = reference !== undefined && position.at - reference.at < MOVEMENT_WINDOW_MS;
  return isCurrent ? reference : position;
}

function recordPosition(
  route: RideRoute,
  phase: WaitingPhase,
  position: RoutePosition,
): WaitingPhase {
  return {
    ...phase,
    lastSeenAt: position.at,
    position: trackPosition(route, position, phase.position),
    reference: selectReference(phase, position),
    wasOnPlatform:
      phase.wasOnPlatform === true || Math.abs(position.meters) <= PLATFORM_RADIUS_METERS,
  };
}

/** A network fix that no scheduled train explains is believed only once it moves on like a train. */
function applyUnexplainedFix(phase: WaitingPhase, position: RoutePosition): BoardingResult {
  const reference =
    phase.reference && !isAtBoardingStation(phase.reference) ? phase.reference : undefined;
  if (detectMovement(reference, position) === 1) return { status: 'boarded' };
  return {
    status: 'waiting',
    phase: { ...phase, reference: selectReference({ ...phase, reference }, position) },
  };
}

/** Decides whether a rider who was waiting for `ride` is on the train at `position`. */
export function detectBoarding(
  data: TransitData,
  ride: SessionRide,
  phase: WaitingPhase,
  position: RoutePosition,
): BoardingResult {
  const route = getRideRoute(data, ride);
  const previous = phase.position;
  if (previous !== undefined && !isReachable(route, previous, position)) {
    return isSatelliteFix(position) && !isSatelliteFix(previous)
      ? {
          status: 'waiting',
          phase: { ...recordPosition(route, phase, position), reference: position },
        }
      : { status: 'ignored' };
  }

  const isScheduled = checkTimetable(data, ride, phase, position);
  if (isScheduled === false && !isSatelliteFix(position)) {
    return applyUnexplainedFix(phase, position);
  }
  const direction = detectMovement(phase.reference, position) || detectMovement(previous, position);
  const isMovingAway = direction === 1 && position.meters > PLATFORM_RADIUS_METERS;
  if (isMovingAway || isScheduled === true || isShortRideDeparting(ride, phase, position)) {
    return { status: 'boarded' };
  }
  const isOppositeDirection =
    phase.isOppositeDirection === true ||
    (direction === -1 && position.meters < -STATION_RADIUS_METERS);
  return {
    status: 'waiting',
    phase: { ...recordPosition(route, phase, position), isOppositeDirection },
  };
}
