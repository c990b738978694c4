import { getItem, memoizeByObject } from '@/core/collections';
import type { Coordinates } from '@/core/geo/geo';
import type { Instant } from '@/core/time/time';
import type { RideLeg, RideStop } from '@/features/routing/domain/itinerary';
import type { Line } from '@/features/transit-data/domain/timetable';
import { getLine, getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { getStationTrackMeters, projectOntoTrack } from './line-track';
import { listRunSeconds } from './run-times';
import { getExitIndex, getStopInstant, type SessionRide } from './travel-session';

/** A ride as distances from its boarding station, in the direction of travel. */
export interface RideRoute {
  readonly line: Line;
  readonly originTrackMeters: number;
  readonly trackSign: 1 | -1;
  /** Parallel to the ride's stops. */
  readonly stopMeters: readonly number[];
  /** The expected time in motion from each stop to the next. */
  readonly runSeconds: readonly number[];
}

/** Within this distance of a station, it is the rider's current station. */
export const STATION_RADIUS_METERS = 300;
/** A rider on a train that has stopped is within one platform length of the station's point. */
export const PLATFORM_RADIUS_METERS = 150;

const getRouteCache = memoizeByObject<TransitData, WeakMap<readonly RideStop[], RideRoute>>(
  () => new WeakMap(),
);

function buildRideRoute(data: TransitData, ride: RideLeg): RideRoute {
  const line = getLine(data, ride.lineId);
  const trackMeters = ride.stops.map(({ stationId }) =>
    getStationTrackMeters(line, getStation(data, stationId)),
  );
  const originTrackMeters = getItem(trackMeters, 0);
  const trackSign = getItem(trackMeters, 1) > originTrackMeters ? 1 : -1;
  const stopMeters = trackMeters.map((meters) => Math.abs(meters - originTrackMeters));
  const runSeconds = listRunSeconds(data, ride, stopMeters);
  return { line, originTrackMeters, trackSign, stopMeters, runSeconds };
}

export function getRideRoute(data: TransitData, ride: RideLeg): RideRoute {
  const cache = getRouteCache(data);
  let route = cache.get(ride.stops);
  if (route === undefined) {
    route = buildRideRoute(data, ride);
    cache.set(ride.stops, route);
  }
  return route;
}

export function projectOntoRoute(
  route: RideRoute,
  point: Coordinates,
): { readonly meters: number; readonly offsetMeters: number } {
  const { trackMeters, offsetMeters } = projectOntoTrack(route.line, point);
  return { meters: (trackMeters - route.originTrackMeters) * route.trackSign, offsetMeters };
}

/** Returns the last stop at or before `meters`, and 0 behind the boarding station. */
export function findStopIndex(route: RideRoute, meters: number): number {
  return Math.max(0, route.stopMeters.filter((stopMeters) => stopMeters <= meters).length - 1);
}

/** Returns the position of the station whose platform includes `meters`. */
export function findPlatformMeters(route: RideRoute, meters: number): number | undefined {
  return route.stopMeters.find((other) => Math.abs(other - meters) <= PLATFORM_RADIUS_METERS);
}

/** Returns when the timetable has the train at `meters`, interpolating between stops. */
export function getScheduledInstant(route: RideRoute, ride: SessionRide, meters: number): Instant {
  const stopIndex = findStopIndex(route, meters);
  const startAt = getStopInstant(ride, stopIndex);
  if (meters <= 0 || stopIndex === getExitIndex(ride)) return startAt;
  const startMeters = getItem(route.stopMeters, stopIndex);
  const fraction =
    (meters - startMeters) / (getItem(route.stopMeters, stopIndex + 1) - startMeters);
  return startAt + fraction * (getStopInstant(ride, stopIndex + 1) - startAt);
}
