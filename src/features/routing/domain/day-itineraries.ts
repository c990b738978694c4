import type { DaySeconds, LocalDate } from '@/core/time/time';
import { getLineService } from '@/features/timetable/domain/line-service';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { getDayGraphs } from './day-graphs';
import { findEarliestArrival, type Path } from './earliest-arrival';
import type { Itinerary } from './itinerary';
import { listPathLegs } from './path-legs';

export const MAX_TRANSFER_COUNT = 2;

export interface RouteQuery {
  readonly fromId: string;
  readonly toId: string;
  /** Defaults to `MAX_TRANSFER_COUNT`. */
  readonly maxTransferCount?: number;
}

export interface DayQuery extends RouteQuery {
  readonly serviceDate: LocalDate;
}

function countTransfers(path: Path): number {
  return (path.lastRide?.label.rideCount ?? 1) - 1;
}

function findLatestDeparture(
  data: TransitData,
  { fromId, toId, serviceDate, maxTransferCount = MAX_TRANSFER_COUNT }: DayQuery,
  arrival: DaySeconds,
): DaySeconds | undefined {
  const path = findEarliestArrival(getDayGraphs(data, serviceDate).backward, {
    fromId: toId,
    toId: fromId,
    departure: 0 - arrival,
    maxRideCount: maxTransferCount + 1,
  });
  return path === undefined ? undefined : 0 - path.arrival;
}

/**
 * Returns the best itinerary of one service day that leaves at or after `earliestDeparture`:
 * earliest arrival, then fewest transfers, then latest departure.
 */
export function findDayItinerary(
  data: TransitData,
  query: DayQuery,
  earliestDeparture: DaySeconds,
): Itinerary | undefined {
  const { fromId, toId, serviceDate, maxTransferCount = MAX_TRANSFER_COUNT } = query;
  if (fromId === toId) return undefined;
  const { forward } = getDayGraphs(data, serviceDate);
  const earliestPath = findEarliestArrival(forward, {
    fromId,
    toId,
    departure: earliestDeparture,
    maxRideCount: maxTransferCount + 1,
  });
  if (earliestPath === undefined) return undefined;

  const { arrival } = earliestPath;
  const transferCount = countTransfers(earliestPath);
  const departure =
    findLatestDeparture(data, { ...query, maxTransferCount: transferCount }, arrival) ??
    earliestDeparture;
  // Searching forward again takes the first train at each transfer, which leaves the most slack.
  const pathQuery = { fromId, toId, departure, maxRideCount: transferCount + 1 };
  const legs = listPathLegs(findEarliestArrival(forward, pathQuery) ?? earliestPath, pathQuery);
  const isEstimate = legs.some(
    (leg) =>
      leg.type === 'ride' && getLineService(data, leg.lineId, serviceDate).status === 'unconfirmed',
  );
  return { serviceDate, fromId, toId, departure, arrival, legs, transferCount, isEstimate };
}

/** Returns the itinerary of one service day that leaves last and arrives by `latestArrival`. */
export function findDayItineraryArrivingBy(
  data: TransitData,
  query: DayQuery,
  latestArrival: DaySeconds,
): Itinerary | undefined {
  const departure = findLatestDeparture(data, query, latestArrival);
  return departure === undefined ? undefined : findDayItinerary(data, query, departure);
}
