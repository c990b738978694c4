import { getItem } from '@/core/collections';
import type { Instant } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { deliverAlert } from './alert-steps';
import { isAtBoardingStation } from './boarding';
import { getMissedInstant, replanConnections, replanRides } from './connections';
import {
  findStopIndex,
  getRideRoute,
  PLATFORM_RADIUS_METERS,
  STATION_RADIUS_METERS,
} from './ride-route';
import { createTransition, runSteps, type Transition } from './transition';
import { estimateExitInstant } from './travel-progress';
import {
  getAlertIndex,
  getCurrentRide,
  getExitIndex,
  getStopInstant,
  hasNoConnectionLeft,
  replaceRide,
  type RoutePosition,
  type TrackedPosition,
  type TravelSession,
  type WaitingPhase,
} from './travel-session';
import { matchTrip, measureDelay } from './trip-matching';

/** Moves on to the next ride, or ends the session after the last one. */
export function finishRide(session: TravelSession, lastSeenAt?: Instant): Transition {
  if (session.rideIndex === session.rides.length - 1) {
    return createTransition(session, { type: 'end', reason: 'arrived' });
  }
  const rideIndex = session.rideIndex + 1;
  const missedTrain = rideIndex === session.unreachableRideIndex ? 'no_alternative' : undefined;
  return createTransition({
    ...session,
    rideIndex,
    phase: { status: 'waiting', lastSeenAt, missedTrain },
  });
}

/** Announces, once, that no train after the current ride reaches the destination. */
function recordNoConnection(session: TravelSession): Transition {
  const unreachableRideIndex = session.rideIndex + 1;
  const isLastRide = unreachableRideIndex === session.rides.length;
  return isLastRide || unreachableRideIndex === session.unreachableRideIndex
    ? createTransition(session)
    : createTransition({ ...session, unreachableRideIndex }, { type: 'last_connection_missed' });
}

/** Matches the current ride to the trip that is at `position`, and the connections to that trip. */
export function followTrip(
  data: TransitData,
  session: TravelSession,
  position: RoutePosition,
): Transition {
  const ride = getCurrentRide(session);
  const route = getRideRoute(data, ride);
  const matchedRide = matchTrip(data, route, ride, position);
  if (matchedRide === ride) return createTransition(session);
  const matched = replaceRide(session, session.rideIndex, matchedRide);
  // The scheduled arrival, not the delayed one: a connecting train can be late too.
  const earlinessMs = Math.min(0, measureDelay(route, matchedRide, position));
  const arrivalAt = getStopInstant(matchedRide, getExitIndex(matchedRide)) + earlinessMs;
  const replanned = replanConnections(data, matched, arrivalAt);
  return replanned === undefined ? recordNoConnection(matched) : createTransition(replanned);
}

/** Replaces the next train when the current one is too late for it, or in time again. */
function checkConnection(data: TransitData, session: TravelSession): Transition {
  const rideIndex = session.rideIndex + 1;
  if (rideIndex === session.rides.length) return createTransition(session);
  const arrivalAt = estimateExitInstant(data, session);
  const wasUnreachable = hasNoConnectionLeft(session);
  if (!wasUnreachable && arrivalAt <= getMissedInstant(session, rideIndex)) {
    return createTransition(session);
  }
  const replanned = replanConnections(data, session, arrivalAt);
  if (replanned === undefined) return recordNoConnection(session);
  const type = wasUnreachable ? 'connection_restored' : 'replanned';
  return createTransition(replanned, { type, rideIndex });
}

/** Ends a ride at its estimated time. Boarding may have gone unseen, and its connection unchecked. */
export function finishEstimatedRide(data: TransitData, session: TravelSession): Transition {
  return runSteps(session, [(current) => checkConnection(data, current), finishRide]);
}

/** Records that the rider is on the train at `position`. */
export function recordRiding(
  data: TransitData,
  session: TravelSession,
  position: TrackedPosition,
): Transition {
  const ride = getCurrentRide(session);
  const route = getRideRoute(data, ride);
  const { phase } = session;
  const stopIndex = Math.max(
    phase.status === 'riding' && phase.position.source === 'fix' ? phase.stopIndex : 0,
    findStopIndex(route, position.meters + STATION_RADIUS_METERS),
  );
  const exitMeters = getItem(route.stopMeters, getExitIndex(ride));
  const isAtExit = position.meters >= exitMeters - PLATFORM_RADIUS_METERS;
  return runSteps({ ...session, phase: { status: 'riding', position, stopIndex } }, [
    (current) => checkConnection(data, current),
    (current) =>
      stopIndex >= getAlertIndex(ride)
        ? deliverAlert(data, current, current.rideIndex, 'position')
        : createTransition(current),
    (current) => (isAtExit ? finishRide(current, position.at) : createTransition(current)),
  ]);
}

/** Records that the rider has not boarded, and plans again if their train has gone. */
export function recordWaiting(
  data: TransitData,
  session: TravelSession,
  phase: WaitingPhase,
): Transition {
  const { rideIndex } = session;
  const { position } = phase;
  const isMissed =
    position !== undefined &&
    isAtBoardingStation(position) &&
    position.at >= getMissedInstant(session, rideIndex) &&
    phase.missedTrain !== 'no_alternative';
  if (!isMissed) return createTransition({ ...session, phase });

  const replanned = replanRides(data, session, rideIndex, position.at);
  return replanned === undefined
    ? createTransition(
        { ...session, phase: { ...phase, missedTrain: 'no_alternative' } },
        { type: 'last_train_missed' },
      )
    : createTransition(
        { ...replanned, phase: { ...phase, missedTrain: 'replanned' } },
        { type: 'replanned', rideIndex },
      );
}
