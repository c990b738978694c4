import { getItem } from '@/core/collections';

import type { ServicePattern } from '../data-build/service-file';
import { formatStopTime, formatTime } from '../data-build/stop-times';

const SUSPICIOUS_LOSS_RATIO = 0.25;

/** Identifies each trip by its stations and times, because the operator renumbers trips. */
function listTripKeys(patterns: readonly ServicePattern[]): string[] {
  return patterns.flatMap(({ stations, trips }) =>
    Object.values(trips).map((stopTimes) => [...stations, ...stopTimes.map(formatStopTime)].join()),
  );
}

function describeTrips(patterns: readonly ServicePattern[]): string {
  const startTimes = patterns
    .flatMap(({ trips }) => Object.values(trips))
    .map((stopTimes) => getItem(stopTimes, 0).departure);
  if (startTimes.length === 0) return 'no trips';
  const [first, last] = [Math.min(...startTimes), Math.max(...startTimes)].map(formatTime);
  return `${startTimes.length} ${startTimes.length === 1 ? 'trip' : 'trips'}, ${first} to ${last}`;
}

function losesManyTrips(oldCount: number, newCount: number): boolean {
  return oldCount > 0 && oldCount - newCount >= oldCount * SUSPICIOUS_LOSS_RATIO;
}

/** Returns a line of text such as `sul: 106 trips, 05:30 to 23:00 (unchanged)`. */
export function describeLineChange(
  lineId: string,
  oldPatterns: readonly ServicePattern[],
  newPatterns: readonly ServicePattern[],
): string {
  const oldLinePatterns = oldPatterns.filter(({ line }) => line === lineId);
  const newLinePatterns = newPatterns.filter(({ line }) => line === lineId);
  const oldKeys = new Set(listTripKeys(oldLinePatterns));
  const newKeys = new Set(listTripKeys(newLinePatterns));
  const addedCount = [...newKeys].filter((key) => !oldKeys.has(key)).length;
  const removedCount = [...oldKeys].filter((key) => !newKeys.has(key)).length;
  const change =
    addedCount + removedCount === 0
      ? 'unchanged'
      : `${addedCount} added, ${removedCount} removed; was ${describeTrips(oldLinePatterns)}`;
  const warning = losesManyTrips(oldKeys.size, newKeys.size) ? ' Warning: far fewer trips.' : '';
  return `${lineId}: ${describeTrips(newLinePatterns)} (${change})${warning}`;
}

/** Lists the losses that suggest a faulty feed, or the feed of another kind of day. */
export function listSuspiciousLosses(
  oldPatterns: readonly ServicePattern[],
  newPatterns: readonly ServicePattern[],
): string[] {
  const losses = new Set<string>();
  for (const { line, direction, stations } of oldPatterns) {
    const linePatterns = newPatterns.filter((pattern) => pattern.line === line);
    if (linePatterns.length === 0) {
      losses.add(`line "${line}"`);
    } else if (!linePatterns.some((pattern) => pattern.direction === direction)) {
      losses.add(`direction ${direction} of line "${line}", towards ${stations.at(-1)}`);
    }
  }
  const oldCount = listTripKeys(oldPatterns).length;
  const newCount = listTripKeys(newPatterns).length;
  if (losesManyTrips(oldCount, newCount))
    losses.add(`${oldCount - newCount} of the ${oldCount} trips`);
  return [...losses];
}
