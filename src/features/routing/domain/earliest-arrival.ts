import type { DaySeconds } from '@/core/time/time';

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
  readonly tripIndex: number;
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

/** Returns the index of the first departure at or after `readyAt`, or the count if none is. */
function findTripIndex(departures: readonly DaySeconds[], readyAt: DaySeconds): number {
  let low = 0;
  let high = departures.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((departures[middle] ?? Infinity) < readyAt) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns the path that arrives first and, among those, has the fewest rides.
 *
 * This is RAPTOR's round-based search as a breadth-first queue. It does not scan a route's stops:
 * a ride can only end at a transfer or at the destination, and `graph` lists both.
 */
export function findEarliestArrival(graph: RoutingGraph, query: PathQuery): Path | undefined {
  const { fromId, toId, departure, maxRideCount } = query;
  const footpaths = graph.footpathsByStationId.get(fromId);
  let bestArrival = Infinity;
  let lastRide: PathRide | undefined;
  if (footpaths !== undefined) {
    for (const { toId: walkToId, seconds } of footpaths) {
      if (walkToId === toId) bestArrival = Math.min(bestArrival, departure + seconds);
    }
  }

  const queue: Label[] = [];
  for (const { target, walkSeconds } of graph.entriesByStationId.get(fromId) ?? []) {
    const readyAt = departure + walkSeconds;
    queue.push({ point: target, readyAt, rideCount: 1, previousRide: undefined });
  }
  let earliestReadyAt: Map<BoardingPoint, DaySeconds> | undefined;

  // The loop also visits the labels that it appends, so `rideCount` never decreases.
  for (const label of queue) {
    if (label.readyAt >= bestArrival) continue;
    const { point, rideCount } = label;
    // Past the last trip, every arrival below reads as Infinity.
    const tripIndex = findTripIndex(point.departures, label.readyAt);

    const exits = point.exitsByStationId.get(toId);
    if (exits !== undefined) {
      for (const { exitIndex, arrivals, seconds } of exits) {
        if (exitIndex <= point.stopIndex) continue;
        const arrival = (arrivals[tripIndex] ?? Infinity) + seconds;
        if (arrival >= bestArrival) continue;
        bestArrival = arrival;
        lastRide = { label, tripIndex, exitIndex };
      }
    }
    if (rideCount === maxRideCount) continue;

    for (const { exitIndex, arrivals, seconds, target } of point.transfers) {
      const isLastRide = rideCount + 1 === maxRideCount || target.transfers.length === 0;
      if (isLastRide && !target.exitsByStationId.has(toId)) continue;
      const readyAt = (arrivals[tripIndex] ?? Infinity) + seconds;
      if (readyAt >= bestArrival) continue;
      if (!isLastRide) {
        // Only a label that adds others is worth the look-up that discards a dominated one.
        earliestReadyAt ??= new Map();
        if (readyAt >= (earliestReadyAt.get(target) ?? Infinity)) continue;
        earliestReadyAt.set(target, readyAt);
      }
      const previousRide = { label, tripIndex, exitIndex };
      queue.push({ point: target, readyAt, rideCount: rideCount + 1, previousRide });
    }
  }
  return bestArrival === Infinity ? undefined : { arrival: bestArrival, lastRide };
}
