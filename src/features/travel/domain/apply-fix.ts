import type { Instant } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { detectBoarding } from './boarding';
import {
  isPlausibleProgress,
  isSuperseded,
  locateFix,
  trackPosition,
  type UsableFix,
} from './fix-filter';
import { getRideRoute } from './ride-route';
import { finishEstimatedRide, followTrip, recordRiding, recordWaiting } from './ride-steps';
import { createTransition, runSteps, type Transition } from './transition';
import { estimateExitInstant, hasSignal } from './travel-progress';
import {
  getCurrentRide,
  type RoutePosition,
  type TravelSession,
  type WaitingPhase,
} from './travel-session';

/** Returns whether the current ride should have ended by `now`, with no fix to contradict it. */
export function isRideOver(data: TransitData, session: TravelSession, now: Instant): boolean {
  return (
    getCurrentRide(session).alert.status === 'delivered' &&
    !hasSignal(session, now) &&
    now >= estimateExitInstant(data, session)
  );
}

function applyOffTrackFix(data: TransitData, session: TravelSession, fix: UsableFix): Transition {
  // The rider has come up from an underground station, or is already on the next line.
  if (isRideOver(data, session, fix.at)) return finishEstimatedRide(data, session);
  const { phase } = session;
  if (phase.status === 'riding') return createTransition(session);
  return createTransition({
    ...session,
    lastFixAt: fix.at,
    phase: {
      ...phase,
      lastSeenAt: fix.at,
      position: undefined,
      reference: undefined,
      wasOnPlatform: false,
    },
  });
}

function applyWaitingPosition(
  data: TransitData,
  session: TravelSession,
  phase: WaitingPhase,
  position: RoutePosition,
): Transition {
  const ride = getCurrentRide(session);
  const result = detectBoarding(data, ride, phase, position);
  if (result.status === 'ignored') return createTransition(session);
  const located = { ...session, lastFixAt: position.at };
  if (result.status === 'boarded') {
    const trackedPosition = trackPosition(getRideRoute(data, ride), position, phase.position);
    return runSteps(located, [
      (current) => followTrip(data, current, position),
      (current) => recordRiding(data, current, trackedPosition),
    ]);
  }
  const hasTurned = result.phase.isOppositeDirection === true && phase.isOppositeDirection !== true;
  return runSteps(located, [
    (current) => recordWaiting(data, current, result.phase),
    (current) =>
      hasTurned
        ? createTransition(current, { type: 'opposite_direction' })
        : createTransition(current),
  ]);
}

export function applyFix(data: TransitData, session: TravelSession, fix: UsableFix): Transition {
  const { phase } = session;
  if (phase.position !== undefined && isSuperseded(fix, phase.position)) {
    return createTransition(session);
  }
  const route = getRideRoute(data, getCurrentRide(session));
  const position = locateFix(route, fix);
  if (position === undefined) return applyOffTrackFix(data, session, fix);
  if (phase.status === 'waiting') return applyWaitingPosition(data, session, phase, position);
  if (!isPlausibleProgress(route, phase.position, position)) return createTransition(session);
  const located = { ...session, lastFixAt: fix.at };
  return recordRiding(data, located, trackPosition(route, position, phase.position));
}
