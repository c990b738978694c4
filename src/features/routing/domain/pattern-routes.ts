import { getItem } from '@/core/collections';
import type { Trip, TripPattern } from '@/features/transit-data/domain/timetable';

function staysBehind(trip: Trip, leadingTrip: Trip): boolean {
  return trip.arrivals.every(
    (arrival, stopIndex) => arrival >= getItem(leadingTrip.departures, stopIndex),
  );
}

/**
 * Splits `pattern` into routes: patterns in which no trip overtakes or catches up with another.
 * On a route the first trip to leave a station is also the first to reach every later one.
 */
export function splitIntoRoutes(pattern: TripPattern): TripPattern[] {
  const tripGroups: Trip[][] = [];
  for (const trip of pattern.trips) {
    const group = tripGroups.find((trips) => staysBehind(trip, getItem(trips, trips.length - 1)));
    if (group === undefined) tripGroups.push([trip]);
    else group.push(trip);
  }
  return tripGroups.map((trips) => ({ ...pattern, trips }));
}

function negateAndReverse(times: readonly number[]): number[] {
  // `0 - time` rather than `-time`, which would turn midnight into -0.
  return times.map((time) => 0 - time).reverse();
}

/** Returns `route` with time running backwards: stops and trips reversed, and times negated. */
export function reverseRoute(route: TripPattern): TripPattern {
  return {
    ...route,
    stationIds: [...route.stationIds].reverse(),
    trips: route.trips
      .map((trip) => ({
        id: trip.id,
        arrivals: negateAndReverse(trip.departures),
        departures: negateAndReverse(trip.arrivals),
      }))
      .reverse(),
  };
}
