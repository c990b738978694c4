import type { AccessNeed } from '@/features/profile/domain/profile';
import type { Availability, Station } from '@/features/transit-data/domain/timetable';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { getBoardingStop, getExitStop, type Itinerary, listRides } from './itinerary';

/**
 * `missing`: the station has none of the aids that the need calls for.
 * `unknown`: no source says that it has one.
 * `assisted`: it has one, and a help note that a wheelchair user must read.
 */
export type AccessFlag = 'missing' | 'unknown' | 'assisted';

function listAids(station: Station, need: AccessNeed): Availability[] {
  const liftingAids = [station.hasElevator, station.hasLift];
  return need === 'wheelchair' ? liftingAids : [...liftingAids, station.hasRamp];
}

export function getAccessFlag(station: Station, need: AccessNeed): AccessFlag | undefined {
  if (need === 'none') return undefined;
  const aids = listAids(station, need);
  if (!aids.includes('yes')) return aids.includes('unknown') ? 'unknown' : 'missing';
  return need === 'wheelchair' && station.helpNote !== undefined ? 'assisted' : undefined;
}

/** Returns the flagged stations at which the rider boards, changes or leaves a train. */
export function listFlaggedStations(
  data: TransitData,
  itinerary: Itinerary,
  need: AccessNeed,
): Station[] {
  const stationIds = listRides(itinerary).flatMap((ride) => [
    getBoardingStop(ride).stationId,
    getExitStop(ride).stationId,
  ]);
  return [...new Set(stationIds)]
    .map((stationId) => getStation(data, stationId))
    .filter((station) => getAccessFlag(station, need) !== undefined);
}
