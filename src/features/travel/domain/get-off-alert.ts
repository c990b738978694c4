import { getItem } from '@/core/collections';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { countReachableRides } from './connections';
import {
  countAvailableRides,
  getAlertIndex,
  getExitIndex,
  getExitStationId,
  getLastRide,
  type SessionRide,
  type TravelSession,
} from './travel-session';

export type Connection =
  | { readonly status: 'reachable'; readonly ride: SessionRide }
  /** The planned train will have left, and a later one has not been planned yet. */
  | { readonly status: 'missed' }
  | { readonly status: 'no_alternative'; readonly finalStationId: string };

/** What an alert tells the rider. */
export interface GetOffAlert {
  readonly rideIndex: number;
  readonly exitStationId: string;
  /** The number of stops from the current station to the exit. */
  readonly remainingCount: number;
  /** The stations at which the train calls before the exit. */
  readonly priorStationIds: readonly string[];
  readonly isEstimate: boolean;
  /** Absent on the last ride. */
  readonly connection?: Connection;
}

function describeConnection(
  data: TransitData,
  session: TravelSession,
  rideIndex: number,
): Connection | undefined {
  const ride = session.rides[rideIndex];
  if (ride === undefined) return undefined;
  if (rideIndex >= countAvailableRides(session)) {
    return { status: 'no_alternative', finalStationId: getExitStationId(getLastRide(session)) };
  }
  return rideIndex < countReachableRides(data, session)
    ? { status: 'reachable', ride }
    : { status: 'missed' };
}

/** Describes the alert of the ride at `rideIndex`, for a rider at its alert stop or past it. */
export function describeAlert(
  data: TransitData,
  session: TravelSession,
  rideIndex: number,
  { stopIndex = 0, isEstimate }: { readonly stopIndex?: number; readonly isEstimate: boolean },
): GetOffAlert {
  const ride = getItem(session.rides, rideIndex);
  const currentIndex = Math.max(stopIndex, getAlertIndex(ride));
  return {
    rideIndex,
    exitStationId: getExitStationId(ride),
    remainingCount: getExitIndex(ride) - currentIndex,
    priorStationIds: ride.stops.slice(Math.max(1, currentIndex), -1).map((stop) => stop.stationId),
    isEstimate,
    connection: describeConnection(data, session, rideIndex + 1),
  };
}
