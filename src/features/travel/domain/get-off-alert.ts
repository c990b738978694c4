import { getItem } from '@/core/collections';

import {
  getAlertIndex,
  getExitIndex,
  getExitStationId,
  type SessionRide,
  type TravelSession,
} from './travel-session';

/** What an alert tells the rider. */
export interface GetOffAlert {
  readonly rideIndex: number;
  readonly exitStationId: string;
  /** The number of stops from the current station to the exit. */
  readonly remainingCount: number;
  /** The stations at which the train calls before the exit. */
  readonly priorStationIds: readonly string[];
  readonly isEstimate: boolean;
  readonly connection?: SessionRide;
}

/** Describes the alert of the ride at `rideIndex`, for a rider at its alert stop or past it. */
export function describeAlert(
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
    connection: session.rides[rideIndex + 1],
  };
}
