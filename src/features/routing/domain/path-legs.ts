import { getItem } from '@/core/collections';

import type { Path, PathQuery, PathRide } from './earliest-arrival';
import { getBoardingStop, getExitStop, type Leg, type RideLeg } from './itinerary';

function toRideLeg({ label, tripIndex, exitIndex }: PathRide): RideLeg {
  const { route, stopIndex } = label.point;
  const trip = getItem(route.trips, tripIndex);
  return {
    type: 'ride',
    lineId: route.lineId,
    directionId: route.directionId,
    tripId: trip.id,
    terminusId: getItem(route.stationIds, route.stationIds.length - 1),
    stops: route.stationIds.slice(stopIndex, exitIndex + 1).map((stationId, offset) => ({
      stationId,
      arrival: getItem(trip.arrivals, stopIndex + offset),
      departure: getItem(trip.departures, stopIndex + offset),
    })),
  };
}

/** Returns the rides of `path` in order, with a walk wherever the station changes between them. */
export function listPathLegs(path: Path, query: PathQuery): Leg[] {
  const rides: PathRide[] = [];
  for (let ride = path.lastRide; ride !== undefined; ride = ride.label.previousRide) {
    rides.unshift(ride);
  }

  const legs: Leg[] = [];
  let stationId = query.fromId;
  let time = query.departure;
  const addWalk = (toId: string, arrival: number): void => {
    if (toId === stationId) return;
    legs.push({ type: 'walk', fromId: stationId, toId, departure: time, arrival });
  };
  for (const ride of rides) {
    const leg = toRideLeg(ride);
    addWalk(getBoardingStop(leg).stationId, ride.label.readyAt);
    legs.push(leg);
    ({ stationId, arrival: time } = getExitStop(leg));
  }
  addWalk(query.toId, path.arrival);
  return legs;
}
