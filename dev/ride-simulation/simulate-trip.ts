import { createRandom, type Random } from '@tests/support/random';

import { getItem } from '@/core/collections';
import type { LocationFix } from '@/core/devices/location-provider';
import { type Coordinates, METERS_PER_DEGREE } from '@/core/geo/geo';
import { type Instant, type LocalDate, MINUTE_MS, SECOND_MS, toInstant } from '@/core/time/time';
import { getBoardingStop, type RideLeg } from '@/features/routing/domain/itinerary';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';
import { findStopIndex, getRideRoute } from '@/features/travel/domain/ride-route';

import { simulateTrain } from './simulate-train';
import { getRoutePoint } from './track-point';

export interface SimulationOptions {
  readonly seed: number;
  /** When the rider reaches the first platform. */
  readonly startAt: Instant;
  readonly fixIntervalSeconds: number;
  /** The largest delay at departure. */
  readonly maxDelaySeconds?: number;
  /** The probability that a train halts for 1 to 4 minutes between two stations. */
  readonly stallProbability?: number;
  /** Each ride loses the signal once, at a random time, for this long. */
  readonly gapSeconds?: number;
  /** Adds position error, and network fixes: one in four, and all of those underground. */
  readonly isNoisy?: boolean;
}

export interface SimulatedTrip {
  readonly fixes: readonly LocationFix[];
  /** For each ride: its departure, then its arrival at each later stop. */
  readonly stopTimes: readonly (readonly Instant[])[];
}

/** Every disturbance at once, with the longest fix interval that a phone should have. */
export const ADVERSE_CONDITIONS = {
  fixIntervalSeconds: 30,
  maxDelaySeconds: 300,
  stallProbability: 0.3,
  gapSeconds: 180,
  isNoisy: true,
} as const;

const NETWORK_FIX_PROBABILITY = 0.25;
const SATELLITE_ACCURACY_RANGE = [4, 15] as const;
const NETWORK_ACCURACY_RANGE = [30, 120] as const;
/** The radius that holds 68% of a circular normal distribution, in standard deviations. */
const ACCURACY_SIGMAS = 1.51;
/** The rider stays on the platform this long after getting off. */
const ALIGHTING_MS = MINUTE_MS;

function addNoise(
  point: Coordinates,
  isUnderground: boolean,
  random: Random,
): Omit<LocationFix, 'at'> {
  const isNetworkFix = isUnderground || random.nextFraction() < NETWORK_FIX_PROBABILITY;
  const [minAccuracy, maxAccuracy] = isNetworkFix
    ? NETWORK_ACCURACY_RANGE
    : SATELLITE_ACCURACY_RANGE;
  const accuracy = random.nextInteger(minAccuracy, maxAccuracy);
  const sigmas = Math.sqrt(-2 * Math.log(1 - random.nextFraction()));
  const errorDegrees = (sigmas * accuracy) / ACCURACY_SIGMAS / METERS_PER_DEGREE;
  const angle = 2 * Math.PI * random.nextFraction();
  return {
    lat: point.lat + errorDegrees * Math.sin(angle),
    lon: point.lon + errorDegrees * Math.cos(angle),
    accuracy,
  };
}

/** Generates the fixes of a rider who takes `rides`. A connecting train waits for the rider. */
export function simulateTrip(
  data: TransitData,
  serviceDate: LocalDate,
  rides: readonly RideLeg[],
  options: SimulationOptions,
): SimulatedTrip {
  const { maxDelaySeconds = 0, stallProbability = 0, gapSeconds = 0, isNoisy = false } = options;
  const random = createRandom(options.seed);
  const gapMs = gapSeconds * SECOND_MS;
  const fixes: LocationFix[] = [];
  let at = options.startAt;

  const stopTimes = rides.map((ride) => {
    const route = getRideRoute(data, ride);
    const delayMs = random.nextInteger(0, maxDelaySeconds) * SECOND_MS;
    const departAt = Math.max(
      at,
      toInstant(serviceDate, getBoardingStop(ride).departure) + delayMs,
    );
    const hasStall = random.nextFraction() < stallProbability;
    const train = simulateTrain(ride, route.stopMeters, { departAt, hasStall }, random);
    const arrivalAt = getItem(train.stopTimes, ride.stops.length - 1);
    const gapAt = random.nextInteger(departAt - gapMs, arrivalAt);

    for (; at <= arrivalAt + ALIGHTING_MS; at += options.fixIntervalSeconds * SECOND_MS) {
      if (at >= gapAt && at < gapAt + gapMs) continue;
      const meters = train.getMeters(at);
      const point = getRoutePoint(route, meters);
      const { stationId } = getItem(ride.stops, findStopIndex(route, meters));
      const fix = isNoisy
        ? addNoise(point, getStation(data, stationId).isUnderground, random)
        : { ...point, accuracy: SATELLITE_ACCURACY_RANGE[1] };
      fixes.push({ ...fix, at });
    }
    return train.stopTimes;
  });
  return { fixes, stopTimes };
}
