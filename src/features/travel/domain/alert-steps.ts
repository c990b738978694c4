import { getItem } from '@/core/collections';
import { IMMEDIATE_DELIVERY_WINDOW_MS } from '@/core/devices/notification-scheduler';
import { type Instant, SECOND_MS } from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { estimateAlertInstant } from './alert-time';
import { describeAlert } from './get-off-alert';
import { createTransition, runSteps, type Transition } from './transition';
import {
  countAvailableRides,
  getCurrentRide,
  hasNoTrainLeft,
  replaceRide,
  type TravelSession,
} from './travel-session';

type AlertTrigger = 'position' | 'estimate' | 'schedule';

/** Does nothing when the alert of the ride at `rideIndex` has already been delivered. */
export function deliverAlert(
  data: TransitData,
  session: TravelSession,
  rideIndex: number,
  trigger: AlertTrigger,
): Transition {
  const ride = getItem(session.rides, rideIndex);
  if (ride.alert.status === 'delivered') return createTransition(session);
  const { phase } = session;
  const isEstimate = trigger !== 'position';
  const stopIndex = !isEstimate && phase.status === 'riding' ? phase.stopIndex : undefined;
  return createTransition(
    replaceRide(session, rideIndex, {
      ...ride,
      alert: { status: 'delivered', isDismissed: false },
    }),
    {
      type: 'alert',
      alert: describeAlert(data, session, rideIndex, { stopIndex, isEstimate }),
      wasScheduled: trigger === 'schedule',
    },
  );
}

/** Records the alerts whose notification came due while no code was running. */
export function recordScheduledAlerts(
  data: TransitData,
  session: TravelSession,
  now: Instant,
): Transition {
  const steps = session.rides.flatMap(({ alert }, rideIndex) =>
    alert.status === 'pending' && (alert.at ?? Infinity) <= now
      ? (current: TravelSession) => deliverAlert(data, current, rideIndex, 'schedule')
      : [],
  );
  return runSteps(session, steps);
}

function rescheduleAlert(
  data: TransitData,
  session: TravelSession,
  rideIndex: number,
  now: Instant,
): Transition {
  const ride = getItem(session.rides, rideIndex);
  if (ride.alert.status === 'delivered') return createTransition(session);
  const hasNoTrain = hasNoTrainLeft(session) || rideIndex >= countAvailableRides(session);
  // Whole seconds, so that a negligible change schedules no notification again.
  const at = hasNoTrain
    ? undefined
    : Math.round(estimateAlertInstant(data, session, rideIndex) / SECOND_MS) * SECOND_MS;
  if (at !== undefined && at <= now + IMMEDIATE_DELIVERY_WINDOW_MS) {
    return deliverAlert(data, session, rideIndex, 'estimate');
  }
  if (at === ride.alert.at) return createTransition(session);
  return createTransition(
    replaceRide(session, rideIndex, { ...ride, alert: { status: 'pending', at } }),
  );
}

/** Moves each pending alert to its estimated time, and delivers those that are due. */
export function rescheduleAlerts(
  data: TransitData,
  session: TravelSession,
  now: Instant,
): Transition {
  return runSteps(
    session,
    session.rides.map(
      (_, rideIndex) => (current) => rescheduleAlert(data, current, rideIndex, now),
    ),
  );
}

export function dismissAlert(session: TravelSession): TravelSession {
  const ride = getCurrentRide(session);
  if (ride.alert.status === 'pending') return session;
  const alert = { ...ride.alert, isDismissed: true };
  return replaceRide(session, session.rideIndex, { ...ride, alert });
}
