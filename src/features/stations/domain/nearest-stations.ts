import {
  type Coordinates,
  estimateWalk,
  getDistanceMeters,
  type WalkEstimate,
} from '@/core/geo/geo';
import type { Station } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export interface NearbyStation {
  readonly station: Station;
  /** Straight-line distance to the nearest entrance. */
  readonly distanceMeters: number;
  readonly walk: WalkEstimate;
}

const MAX_RIDER_DISTANCE_METERS = 5000;
const RIDER_STATION_COUNT = 2;

export function measureStation(station: Station, point: Coordinates): NearbyStation {
  let distanceMeters = Infinity;
  for (const entrance of station.entrances) {
    distanceMeters = Math.min(distanceMeters, getDistanceMeters(point, entrance));
  }
  return { station, distanceMeters, walk: estimateWalk(distanceMeters) };
}

/** Returns every station, nearest to `point` first. */
export function rankStationsByDistance(data: TransitData, point: Coordinates): NearbyStation[] {
  return data.timetable.stations
    .map((station) => measureStation(station, point))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
}

/** Returns the two stations nearest to the rider's `position`, within 5 km. */
export function findRiderStations(data: TransitData, position: Coordinates): NearbyStation[] {
  return rankStationsByDistance(data, position)
    .slice(0, RIDER_STATION_COUNT)
    .filter(({ distanceMeters }) => distanceMeters <= MAX_RIDER_DISTANCE_METERS);
}
