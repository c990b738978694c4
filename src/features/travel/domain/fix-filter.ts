import type { LocationFix } from '@/core/devices/location-provider';
import { type Instant, MINUTE_MS, SECOND_MS } from '@/core/time/time';

import {
  findPlatformMeters,
  PLATFORM_RADIUS_METERS,
  projectOntoRoute,
  type RideRoute,
} from './ride-route';
import { DWELL_SECONDS, MAX_TRAIN_METERS_PER_SECOND } from './run-times';
import type { RoutePosition, TrackedPosition } from './travel-session';

export interface UsableFix extends LocationFix {
  readonly accuracy: number;
}

/** Systems deliver batches up to 30 s late. An older fix comes from a cache. */
const MAX_FIX_AGE_MS = MINUTE_MS;
/** Admits the Wi-Fi and cell fixes of underground stations, and stays below the station radius. */
const MAX_ACCURACY_METERS = 200;
/** Only satellites give this accuracy. Network fixes can be stale or wrong whatever they claim. */
const SATELLITE_ACCURACY_METERS = 20;
/** The width of a station, plus the error of the simplified track. */
const TRACK_TOLERANCE_METERS = 100;
/** A train's average speed: how fast the last position loses its accuracy. */
const UNCERTAINTY_METERS_PER_SECOND = 10;
/** Timestamps of fixes from different providers disagree by up to this much. */
const TIMESTAMP_TOLERANCE_MS = 10 * SECOND_MS;
/** A network fix keeps showing a station until the train is about halfway to the next one. */
const NETWORK_FIX_LAG_MS = 45 * SECOND_MS;

/** Returns the fixes that are recent, accurate and later than `lastFixAt`, in time order. */
export function selectUsableFixes(
  fixes: readonly LocationFix[],
  now: Instant,
  lastFixAt = -Infinity,
): UsableFix[] {
  return fixes
    .flatMap(({ lat, lon, accuracy, at }) => {
      const isAccurate = accuracy !== null && accuracy >= 0 && accuracy <= MAX_ACCURACY_METERS;
      const isRecent = at >= lastFixAt && Math.abs(now - at) <= MAX_FIX_AGE_MS;
      const isValid = isAccurate && isRecent && Number.isFinite(lat + lon);
      return isValid ? { lat, lon, accuracy, at: Math.min(at, now) } : [];
    })
    .sort((a, b) => a.at - b.at);
}

/** Returns undefined for a fix away from the track. */
export function locateFix(route: RideRoute, fix: UsableFix): RoutePosition | undefined {
  const { meters, offsetMeters } = projectOntoRoute(route, fix);
  if (offsetMeters > TRACK_TOLERANCE_METERS + fix.accuracy) return undefined;
  return { meters, accuracy: fix.accuracy, at: fix.at, source: 'fix' };
}

export function isSatelliteFix({ accuracy }: { readonly accuracy: number }): boolean {
  return accuracy <= SATELLITE_ACCURACY_METERS;
}

/** Returns whether `previous`, despite its age, still locates the rider better than `fix`. */
export function isSuperseded(fix: UsableFix, previous: RoutePosition): boolean {
  const ageSeconds = (fix.at - previous.at) / SECOND_MS;
  const uncertaintyMeters = previous.accuracy + ageSeconds * UNCERTAINTY_METERS_PER_SECOND;
  return !isSatelliteFix(fix) && fix.accuracy > uncertaintyMeters;
}

/** Returns the earliest time at which the train may have left `position`. */
export function getEarliestDeparture(position: TrackedPosition): Instant {
  if (isSatelliteFix(position) || position.source === 'rider') return position.at;
  return Math.max(position.reached.at, position.at - NETWORK_FIX_LAG_MS);
}

/** Returns whether a train that calls at every station could go from `previous` to `next`. */
export function isReachable(
  route: RideRoute,
  previous: TrackedPosition,
  next: RoutePosition,
): boolean {
  const startMeters = Math.min(previous.meters, next.meters);
  const endMeters = Math.max(previous.meters, next.meters);
  const errorMeters = previous.accuracy + next.accuracy;
  const marginMeters = PLATFORM_RADIUS_METERS + errorMeters;
  const stopCount = route.stopMeters.filter(
    (meters) => meters > startMeters + marginMeters && meters < endMeters - marginMeters,
  ).length;
  const minSeconds =
    (endMeters - startMeters - errorMeters) / MAX_TRAIN_METERS_PER_SECOND +
    stopCount * DWELL_SECONDS;
  // Network fixes that are stuck at one point must not lock the satellite fixes out.
  const isPreviousStuck = isSatelliteFix(next) && !isSatelliteFix(previous);
  const departAt = isPreviousStuck ? previous.reached.at : getEarliestDeparture(previous);
  return minSeconds * SECOND_MS <= next.at - departAt + TIMESTAMP_TOLERANCE_MS;
}

/** Returns whether `next` is a credible successor of `previous` on a train in motion or stalled. */
export function isPlausibleProgress(
  route: RideRoute,
  previous: TrackedPosition,
  next: RoutePosition,
): boolean {
  const isBehind = next.meters < previous.meters - previous.accuracy - next.accuracy;
  if (!isSatelliteFix(next)) return !isBehind && isReachable(route, previous, next);
  // A satellite fix overrules a mistaken tap, and a network fix that ran ahead.
  const isCorrection = previous.source === 'rider' || (isBehind && !isSatelliteFix(previous));
  return isCorrection || isReachable(route, previous, next);
}

/** Keeps `reached` for as long as the rider stays at one platform, or at one point between two. */
export function trackPosition(
  route: RideRoute,
  next: RoutePosition,
  previous?: TrackedPosition,
): TrackedPosition {
  const platformMeters = findPlatformMeters(route, next.meters);
  const meters = platformMeters ?? next.meters;
  const toleranceMeters = platformMeters === undefined ? PLATFORM_RADIUS_METERS : 0;
  const isSameVicinity =
    previous !== undefined && Math.abs(meters - previous.reached.meters) <= toleranceMeters;
  return { ...next, reached: isSameVicinity ? previous.reached : { meters, at: next.at } };
}
