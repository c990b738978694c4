import { getItem } from '@/core/collections';
import type { Instant } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { trackPosition } from './fix-filter';
import { getRideRoute, PLATFORM_RADIUS_METERS } from './ride-route';
import { followTrip, recordRiding, recordWaiting } from './ride-steps';
import { createTransition, runSteps, type Transition } from './transition';
import {
  type AlertState,
  getAlertIndex,
  getExitIndex,
  type SessionRide,
  type TravelSession,
} from './travel-session';

export interface StopRef {
  readonly rideIndex: number;
  readonly stopIndex: number;
}

const SKIPPED_ALERT: AlertState = { status: 'delivered', isDismissed: true };

/** An alert that now lies ahead is armed again: the rider has shown that it came too early. */
function correctAlert(ride: SessionRide, rideIndex: number, stop: StopRef): AlertState {
  if (rideIndex < stop.rideIndex) return SKIPPED_ALERT;
  const isAhead = stop.stopIndex === 0 || stop.stopIndex < getAlertIndex(ride);
  if (rideIndex > stop.rideIndex || isAhead) return { status: 'pending' };
  return stop.stopIndex === getExitIndex(ride) ? SKIPPED_ALERT : ride.alert;
}

/** Moves the rider to the stop that they tapped. Ignores a stop that the session does not have. */
export function correctPosition(
  data: TransitData,
  session: TravelSession,
  stop: StopRef,
  now: Instant,
): Transition {
  const ride = session.rides[stop.rideIndex];
  if (ride?.stops[stop.stopIndex] === undefined) return createTransition(session);
  const route = getRideRoute(data, ride);
  const position = trackPosition(route, {
    meters: getItem(route.stopMeters, stop.stopIndex),
    accuracy: PLATFORM_RADIUS_METERS,
    at: now,
    source: 'rider',
  });
  const phase = { status: 'waiting', lastSeenAt: now, position, wasOnPlatform: true } as const;
  const corrected: TravelSession = {
    ...session,
    rides: session.rides.map((other, rideIndex) => ({
      ...other,
      alert: correctAlert(other, rideIndex, stop),
    })),
    rideIndex: stop.rideIndex,
    phase,
  };
  return stop.stopIndex === 0
    ? recordWaiting(data, corrected, phase)
    : runSteps(corrected, [
        (current) => followTrip(data, current, position),
        (current) => recordRiding(data, current, position),
      ]);
}
