import type { DaySeconds } from '@/core/time/time';
import type { Trip } from '@/features/transit-data/domain/timetable';

import type { BoardingPoint, RoutingGraph } from './routing-graph';

/** A rider who is ready to board at `point`. */
export interface Label {
  readonly point: BoardingPoint;
  readonly readyAt: DaySeconds;
  /** Includes the ride from `point`. */
  readonly rideCount: number;
  readonly previousRide: PathRide | undefined;
}

export interface PathRide {
  readonly label: Label;
  readonly trip: Trip;
  readonly exitIndex: number;
}

export interface Path {
  readonly arrival: DaySeconds;
  /** Undefined when the path is a walk alone. */
  readonly lastRide: PathRide | undefined;
}

export interface PathQuery {
  readonly fromId: string;
  readonly toId: string;
  readonly departure: DaySeconds;
  readonly maxRideCount: number;
}

const NO_ITEMS = [] as const;

function findFirstTrip(
  { route, departures }: BoardingPoint,
  readyAt: DaySeconds,
): Trip | undefined {
  let low = 0;
  let high = departures.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((departures[middle] ?? Infinity) < readyAt) low = middle + 1;
    else high = middle;
  }
  return route.trips[low];
}

/**
 * Returns the path that arrives first and, among those, has the fewest rides.
 *
 * This is RAPTOR's round-based search as a breadth-first queue. It does not scan a route's stops:
 * a ride can only end at a transfer or at the destination, and `graph` lists both.
 */
export function findEarliestArrival(graph: RoutingGraph, query: PathQuery): Path | undefined {
  const { fromId, toId, departure, maxRideCount } = query;
  let bestArrival = Infinity;
  let lastRide: PathRide | undefined;

  for (const footpath of graph.footpathsByStationId.get(fromId) ?? NO_ITEMS) {
    if (footpath.toId === toId) bestArrival = Math.min(bestArrival, departure + footpath.seconds);
  }

  const queue: Label[] = [];
  for (const { target, walkSeconds } of graph.entriesByStationId.get(fromId) ?? NO_ITEMS) {
    const readyAt = departure + walkSeconds;
    queue.push({ point: target, readyAt, rideCount: 1, previousRide: undefined });
  }
  const earliestReadyAt = new Map<BoardingPoint, DaySeconds>();

  // The loop also visits the labels that it appends, so `rideCount` never decreases.
  for (const label of queue) {
    const { point, rideCount } = label;
    const trip = label.readyAt < bestArrival ? findFirstTrip(point, label.readyAt) : undefined;
    if (trip === undefined) continue;

    for (const { exitIndex, walkSeconds } of point.exitsByStationId.get(toId) ?? NO_ITEMS) {
      const arrival = (trip.arrivals[exitIndex] ?? Infinity) + walkSeconds;
      if (exitIndex > point.stopIndex && arrival < bestArrival) {
        bestArrival = arrival;
        lastRide = { label, trip, exitIndex };
      }
    }
    if (rideCount === maxRideCount) continue;

    const isNextRideLast = rideCount + 1 === maxRideCount;
    for (const { exitIndex, seconds, target } of point.transfers) {
      const readyAt = (trip.arrivals[exitIndex] ?? Infinity) + seconds;
      if (readyAt >= bestArrival) continue;
      if (isNextRideLast && !target.exitsByStationId.has(toId)) continue;
      if (readyAt >= (earliestReadyAt.get(target) ?? Infinity)) continue;
      earliestReadyAt.set(target, readyAt);
      const previousRide = { label, trip, exitIndex };
      queue.push({ point: target, readyAt, rideCount: rideCount + 1, previousRide });
    }
  }
  return bestArrival === Infinity ? undefined : { arrival: bestArrival, lastRide };
}
