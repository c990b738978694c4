import { memoizeByObject } from '@/core/collections';
import type { BikeCount } from '@/core/devices/bike-feed';
import {
  type Coordinates,
  estimateWalk,
  getDistanceMeters,
  type WalkEstimate,
} from '@/core/geo/geo';
import { type Instant, MINUTE_MS } from '@/core/time/time';
import type { BikeStation } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export interface NearbyBikeStation {
  readonly bikeStation: BikeStation;
  readonly walk: WalkEstimate;
}

/** In a straight line; about half an hour on foot. */
export const MAX_BIKE_STATION_DISTANCE_METERS = 2000;
const MAX_COUNT_AGE_MS = 30 * MINUTE_MS;

/** `origins` is the rider's position or a station's entrances; the nearest of them counts. */
export function findNearestBikeStations(
  data: TransitData,
  origins: readonly Coordinates[],
  count: number,
): NearbyBikeStation[] {
  const nearbyStations: NearbyBikeStation[] = [];
  for (const bikeStation of data.timetable.bikeStations) {
    let distanceMeters = Infinity;
    for (const origin of origins) {
      distanceMeters = Math.min(distanceMeters, getDistanceMeters(origin, bikeStation));
    }
    if (distanceMeters <= MAX_BIKE_STATION_DISTANCE_METERS) {
      nearbyStations.push({ bikeStation, walk: estimateWalk(distanceMeters) });
    }
  }
  return nearbyStations.sort((a, b) => a.walk.meters - b.walk.meters).slice(0, count);
}

const getBikeShareCache = memoizeByObject<TransitData, Map<string, boolean>>(() => new Map());

/** Returns whether any station of `region` has a bike-share station within walking distance. */
export function hasBikeShare(data: TransitData, region: string): boolean {
  const cache = getBikeShareCache(data);
  const hasStation =
    cache.get(region) ??
    data.timetable.stations.some(
      (station) =>
        station.region === region && findNearestBikeStations(data, station.entrances, 1).length > 0,
    );
  cache.set(region, hasStation);
  return hasStation;
}

/** Returns undefined when `count` is missing or over 30 minutes old. */
export function getAvailableBikes(count: BikeCount | undefined, now: Instant): number | undefined {
  return count !== undefined && now - count.updatedAt <= MAX_COUNT_AGE_MS ? count.bikes : undefined;
}
