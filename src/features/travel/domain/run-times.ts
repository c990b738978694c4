import { getItem } from '@/core/collections';
import type { RideLeg } from '@/features/routing/domain/itinerary';
import { getLine, getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { getStationTrackMeters } from './line-track';

/** Doors open, passengers alight and board, doors close. */
export const DWELL_SECONDS = 30;
/** The time lost by accelerating to and braking from about 20 m/s at 1 m/s². */
const ACCELERATION_SECONDS = 20;
/** 80 km/h, a little above what the fastest trains reach. */
export const MAX_TRAIN_METERS_PER_SECOND = 80 / 3.6;
/** Railways pad running times by 5 to 10% so that a late train can recover. */
const TIMETABLE_PADDING_FRACTION = 0.07;
/** Published times are rounded to the minute. */
const TIMETABLE_ROUNDING_SECONDS = 30;

/** Returns the speed between stops at which a train covers a whole trip without the padding. */
function getCruiseSpeed(data: TransitData, lineId: string): number {
  const line = getLine(data, lineId);
  const [pattern] = data.timetable.patterns
    .filter((candidate) => candidate.lineId === lineId && candidate.trips.length > 0)
    .sort((a, b) => b.stationIds.length - a.stationIds.length || b.trips.length - a.trips.length);
  if (pattern === undefined) return MAX_TRAIN_METERS_PER_SECOND;

  const getMeters = (stopIndex: number): number =>
    getStationTrackMeters(line, getStation(data, getItem(pattern.stationIds, stopIndex)));
  const lastIndex = pattern.stationIds.length - 1;
  const lengthMeters = Math.abs(getMeters(lastIndex) - getMeters(0));
  const trip = getItem(pattern.trips, 0);
  const tripSeconds = getItem(trip.arrivals, lastIndex) - getItem(trip.departures, 0);
  const cruiseSeconds =
    tripSeconds * (1 - TIMETABLE_PADDING_FRACTION) -
    lastIndex * (DWELL_SECONDS + ACCELERATION_SECONDS);
  return lengthMeters / Math.max(cruiseSeconds, lengthMeters / MAX_TRAIN_METERS_PER_SECOND);
}

/**
 * Returns the expected time in motion between consecutive stops. It comes from their distance,
 * because the timetable spreads its padding unevenly; a faster scheduled time still wins.
 */
export function listRunSeconds(
  data: TransitData,
  ride: RideLeg,
  stopMeters: readonly number[],
): number[] {
  const cruiseSpeed = getCruiseSpeed(data, ride.lineId);
  return ride.stops.slice(1).map((stop, index) => {
    const distanceMeters = getItem(stopMeters, index + 1) - getItem(stopMeters, index);
    const scheduledSeconds = stop.arrival - getItem(ride.stops, index).arrival;
    const maxSeconds = scheduledSeconds + TIMETABLE_ROUNDING_SECONDS - DWELL_SECONDS;
    return Math.min(ACCELERATION_SECONDS + distanceMeters / cruiseSpeed, maxSeconds);
  });
}
