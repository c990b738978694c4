import { getItem } from '@/core/collections';
import { MINUTE_MS } from '@/core/time/time';
import { getLineService } from '@/features/timetable/domain/line-service';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { getScheduledInstant, type RideRoute } from './ride-route';
import { getBoardingStationId, type RoutePosition, type SessionRide } from './travel-session';

const MAX_EARLINESS_MS = 2.5 * MINUTE_MS;
/** About half of the shortest headway: a train later than this is mistaken for the next one. */
export const MAX_LATENESS_MS = 10 * MINUTE_MS;
/** Trains run late far more often than early. */
const EARLINESS_WEIGHT = 2;

/** Returns how late `ride` is if it is at `position`; negative when it is early. */
export function measureDelay(route: RideRoute, ride: SessionRide, position: RoutePosition): number {
  return position.at - getScheduledInstant(route, ride, position.meters);
}

export function isUsualDelay(delayMs: number): boolean {
  return delayMs >= -MAX_EARLINESS_MS && delayMs <= MAX_LATENESS_MS;
}

/** Returns `ride` as each trip of its service day that calls at the same stops would run it. */
function listAlternatives(data: TransitData, ride: SessionRide): SessionRide[] {
  const { service } = getLineService(data, ride.lineId, ride.serviceDate);
  const boardingId = getBoardingStationId(ride);
  return (data.patternsByStationId.get(boardingId) ?? []).flatMap((pattern) => {
    const { lineId, serviceId, stationIds } = pattern;
    const firstIndex = stationIds.indexOf(boardingId);
    const isSameRoute = ride.stops.every(
      (stop, index) => stationIds[firstIndex + index] === stop.stationId,
    );
    if (lineId !== ride.lineId || serviceId !== service?.serviceId || !isSameRoute) return [];
    return pattern.trips.map((trip) => ({
      ...ride,
      tripId: trip.id,
      terminusId: getItem(stationIds, stationIds.length - 1),
      stops: ride.stops.map(({ stationId }, index) => ({
        stationId,
        arrival: getItem(trip.arrivals, firstIndex + index),
        departure: getItem(trip.departures, firstIndex + index),
      })),
    }));
  });
}

/** Returns the trip that best explains `position`: `ride` itself unless another fits better. */
export function matchTrip(
  data: TransitData,
  route: RideRoute,
  ride: SessionRide,
  position: RoutePosition,
): SessionRide {
  function getCost(candidate: SessionRide): number {
    const delayMs = measureDelay(route, candidate, position);
    return delayMs >= 0 ? delayMs : -delayMs * EARLINESS_WEIGHT;
  }
  return listAlternatives(data, ride).reduce(
    (best, candidate) => (getCost(candidate) < getCost(best) ? candidate : best),
    ride,
  );
}
