import { getRoutePoint } from '@dev/ride-simulation/track-point';

import { getItem } from '@/core/collections';
import type { LocationFix } from '@/core/devices/location-provider';
import { type Instant, SECOND_MS } from '@/core/time/time';
import { findTripItineraries } from '@/features/routing/domain/find-trip-itineraries';
import { type Itinerary, listRides } from '@/features/routing/domain/itinerary';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { getRideRoute } from '@/features/travel/domain/ride-route';

import { parseInstant } from './instants';

export interface TestTrip {
  readonly itinerary: Itinerary;
  /** Returns a satellite fix `offsetMeters` past a station of the ride at `rideIndex`. */
  readonly createFix: (time: string, stationId: string, options?: FixOptions) => LocationFix;
}

interface FixOptions {
  readonly offsetMeters?: number;
  readonly accuracy?: number | null;
  readonly rideIndex?: number;
}

/** Parses `HH:MM[:SS]` on a Tuesday with regular service. */
export function parseTuesdayTime(time: string): Instant {
  return parseInstant(`2027-01-12 ${time}`);
}

export function planTestTrip(fromId: string, toId: string, time: string): TestTrip {
  const data = loadBundledData();
  const departAt = parseTuesdayTime(time);
  const [itinerary] = findTripItineraries(data, { fromId, toId, departAt, count: 1 });
  if (itinerary === undefined) throw new Error(`No itinerary from "${fromId}" to "${toId}"`);
  return {
    itinerary,
    createFix(fixTime, stationId, { offsetMeters = 0, accuracy = 10, rideIndex = 0 } = {}) {
      const ride = getItem(listRides(itinerary), rideIndex);
      const route = getRideRoute(data, ride);
      const stopIndex = ride.stops.findIndex((stop) => stop.stationId === stationId);
      const point = getRoutePoint(route, getItem(route.stopMeters, stopIndex) + offsetMeters);
      return { ...point, accuracy, at: parseTuesdayTime(fixTime) };
    },
  };
}

/** Returns `fix` again every `intervalSeconds`, up to and including `endTime`. */
export function repeatFix(fix: LocationFix, endTime: string, intervalSeconds = 30): LocationFix[] {
  const intervalMs = intervalSeconds * SECOND_MS;
  const count = Math.floor((parseTuesdayTime(endTime) - fix.at) / intervalMs) + 1;
  return Array.from({ length: count }, (_, index) => ({ ...fix, at: fix.at + index * intervalMs }));
}
