import type { LocationFix } from '@/core/devices/location-provider';
import type { Instant } from '@/core/time/time';
import { type Itinerary, listRides } from '@/features/routing/domain/itinerary';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { dismissAlert, recordScheduledAlerts, rescheduleAlerts } from './alert-steps';
import { applyFix, isRideOver } from './apply-fix';
import { correctPosition, type StopRef } from './correct-position';
import { selectUsableFixes } from './fix-filter';
import { finishEstimatedRide } from './ride-steps';
import { createTransition, runSteps, type Transition } from './transition';
import { hasSignal } from './travel-progress';
import {
  createSessionRide,
  getExpiryInstant,
  getLastRide,
  hasNoTrainLeft,
  type TravelSession,
} from './travel-session';

export type TravelEvent =
  /** Time has passed: a clock tick, a launch or a resume. */
  | { readonly type: 'tick' }
  | { readonly type: 'fixes'; readonly fixes: readonly LocationFix[] }
  | { readonly type: 'correction'; readonly stop: StopRef }
  | { readonly type: 'alert_dismissed' }
  | { readonly type: 'stop' };

export interface TravelContext {
  readonly data: TransitData;
  readonly now: Instant;
}

/** Returns undefined for an itinerary without a ride. The first event schedules the alerts. */
export function createSession(itinerary: Itinerary, now: Instant): TravelSession | undefined {
  const rides = listRides(itinerary).map((leg) => createSessionRide(leg, itinerary.serviceDate));
  if (rides.length === 0) return undefined;
  return {
    startedAt: now,
    destinationId: itinerary.toId,
    rides,
    rideIndex: 0,
    phase: { status: 'waiting' },
  };
}

/** The last ride never ends on an estimate: the train may be late, and the rider still aboard. */
function skipFinishedRides(data: TransitData, session: TravelSession, now: Instant): Transition {
  const isLastRide = session.rideIndex === session.rides.length - 1;
  if (isLastRide || !isRideOver(data, session, now)) return createTransition(session);
  return runSteps(session, [
    (current) => finishEstimatedRide(data, current),
    (current) => skipFinishedRides(data, current, now),
  ]);
}

function expireSession(session: TravelSession, now: Instant): Transition {
  const end = { type: 'end', reason: 'expired' } as const;
  const isAlertAwaited =
    getLastRide(session).alert.status === 'pending' &&
    hasSignal(session, now) &&
    !hasNoTrainLeft(session);
  return isAlertAwaited
    ? createTransition(session, { type: 'alert_expired' }, end)
    : createTransition(session, end);
}

function applyEvent(
  session: TravelSession,
  event: TravelEvent,
  { data, now }: TravelContext,
): Transition {
  switch (event.type) {
    case 'tick':
      return skipFinishedRides(data, session, now);
    case 'fixes':
      return runSteps(
        session,
        selectUsableFixes(event.fixes, now, session.lastFixAt).map(
          (fix) => (current) => applyFix(data, current, fix),
        ),
      );
    case 'correction':
      return correctPosition(data, session, event.stop, now);
    case 'alert_dismissed':
      return createTransition(dismissAlert(session));
    case 'stop':
      return createTransition(session, { type: 'end', reason: 'stopped' });
  }
}

/** The travel reducer. It returns the same `session` object when the event changes nothing. */
export function advanceSession(
  session: TravelSession,
  event: TravelEvent,
  context: TravelContext,
): Transition {
  const { data, now } = context;
  if (now >= getExpiryInstant(session)) return expireSession(session, now);
  return runSteps(session, [
    (current) => recordScheduledAlerts(data, current, now),
    (current) => applyEvent(current, event, context),
    (current) => rescheduleAlerts(data, current, now),
  ]);
}
