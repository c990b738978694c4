import { getItem } from '@/core/collections';
import { type Instant, type LocalDate, MINUTE_MS, toInstant } from '@/core/time/time';
import {
  getBoardingStop,
  getExitStop,
  type Itinerary,
  listRides,
  type RideLeg,
} from '@/features/routing/domain/itinerary';

/** A fix projected onto a ride's track, or a station that the rider tapped. */
export interface RoutePosition {
  /** Distance from the boarding station in the direction of travel; negative behind it. */
  readonly meters: number;
  /** Radius in metres. */
  readonly accuracy: number;
  readonly at: Instant;
  readonly source: 'fix' | 'rider';
}

/** The last accepted position, and where and when the rider reached its vicinity. */
export interface TrackedPosition extends RoutePosition {
  readonly reached: { readonly meters: number; readonly at: Instant };
}

export interface WaitingPhase {
  readonly status: 'waiting';
  /** When the rider was last known not to be on the train. */
  readonly lastSeenAt?: Instant;
  /** Absent while the rider is away from the track. */
  readonly position?: TrackedPosition;
  /** The earlier position against which movement is measured. */
  readonly reference?: RoutePosition;
  /** Whether the rider has been on the boarding platform since last leaving the track. */
  readonly wasOnPlatform?: boolean;
  /** Set once the planned train has been missed: whether a later one was found. */
  readonly missedTrain?: 'replanned' | 'no_alternative';
  readonly isOppositeDirection?: boolean;
}

export interface RidingPhase {
  readonly status: 'riding';
  readonly position: TrackedPosition;
  /** The last stop reached. It decreases only at or after a correction by the rider. */
  readonly stopIndex: number;
}

export type AlertState =
  /** `at` is the time for which the fallback notification is scheduled. */
  | { readonly status: 'pending'; readonly at?: Instant }
  | { readonly status: 'delivered'; readonly isDismissed: boolean };

export interface SessionRide extends RideLeg {
  readonly serviceDate: LocalDate;
  readonly alert: AlertState;
}

/** Plain serializable data of bounded size. It holds distances along the track, no coordinates. */
export interface TravelSession {
  readonly startedAt: Instant;
  /** Differs from the last ride's exit when the itinerary ends with a walk. */
  readonly destinationId: string;
  /** At least one. */
  readonly rides: readonly SessionRide[];
  readonly rideIndex: number;
  /** The progress of the ride at `rideIndex`. */
  readonly phase: WaitingPhase | RidingPhase;
  /** The first ride that the rider is too late for, when no later train reaches the destination. */
  readonly unreachableRideIndex?: number;
  /** The time of the last usable fix. */
  readonly lastFixAt?: Instant;
}

const ALERT_STOP_COUNT = 2;
const EXPIRY_DELAY_MS = 30 * MINUTE_MS;

export function createSessionRide(leg: RideLeg, serviceDate: LocalDate): SessionRide {
  return { ...leg, serviceDate, alert: { status: 'pending' } };
}

export function getCurrentRide(session: TravelSession): SessionRide {
  return getItem(session.rides, session.rideIndex);
}

export function getLastRide(session: TravelSession): SessionRide {
  return getItem(session.rides, session.rides.length - 1);
}

/** Returns when a fix or a tap last located the rider during the current ride. */
export function getObservedInstant({ phase }: TravelSession): Instant | undefined {
  return phase.status === 'riding' ? phase.position.at : phase.lastSeenAt;
}

/** Returns whether the rider missed the day's last train and has not been seen on a late one. */
export function hasNoTrainLeft({ phase }: TravelSession): boolean {
  return phase.status === 'waiting' && phase.missedTrain === 'no_alternative';
}

/** Returns the number of rides before the first one ahead that has no train left to take. */
export function countAvailableRides(session: TravelSession): number {
  const { rides, rideIndex, unreachableRideIndex = rides.length } = session;
  return unreachableRideIndex > rideIndex ? unreachableRideIndex : rides.length;
}

/** Returns whether the day's last connection leaves before the rider can reach it. */
export function hasNoConnectionLeft(session: TravelSession): boolean {
  return countAvailableRides(session) < session.rides.length;
}

export function replaceRide(
  session: TravelSession,
  rideIndex: number,
  ride: SessionRide,
): TravelSession {
  return {
    ...session,
    rides: session.rides.map((other, index) => (index === rideIndex ? ride : other)),
  };
}

export function getExitIndex(ride: RideLeg): number {
  return ride.stops.length - 1;
}

/** Returns the stop two before the exit, or 0 when the alert is due at departure. */
export function getAlertIndex(ride: RideLeg): number {
  return Math.max(0, getExitIndex(ride) - ALERT_STOP_COUNT);
}

export function getBoardingStationId(ride: RideLeg): string {
  return getBoardingStop(ride).stationId;
}

export function getExitStationId(ride: RideLeg): string {
  return getExitStop(ride).stationId;
}

/** Returns the scheduled departure from stop 0, and the scheduled arrival at any other stop. */
export function getStopInstant(ride: SessionRide, stopIndex: number): Instant {
  const stop = getItem(ride.stops, stopIndex);
  return toInstant(ride.serviceDate, stopIndex === 0 ? stop.departure : stop.arrival);
}

export function getExitInstant(ride: SessionRide): Instant {
  return getStopInstant(ride, getExitIndex(ride));
}

/** The current ride can end after the last one, if that is unreachable. */
export function getExpiryInstant(session: TravelSession): Instant {
  return Math.max(...session.rides.map(getExitInstant)) + EXPIRY_DELAY_MS;
}

export function followsItinerary(session: TravelSession, itinerary: Itinerary): boolean {
  const rides = listRides(itinerary);
  return (
    session.destinationId === itinerary.toId &&
    session.rides.length === rides.length &&
    session.rides.every(
      (ride, index) =>
        ride.serviceDate === itinerary.serviceDate && ride.tripId === rides[index]?.tripId,
    )
  );
}
