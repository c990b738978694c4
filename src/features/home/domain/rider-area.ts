import { getItem } from '@/core/collections';
import type { Coordinates } from '@/core/geo/geo';
import type { MapSubject } from '@/features/map/domain/map-subject';
import { rankStationsByDistance } from '@/features/stations/domain/nearest-stations';
import type { RiderStation } from '@/features/stations/domain/rider-station';
import { listRegions, type TransitData } from '@/features/transit-data/domain/transit-data';

/** Frames the rider with the nearest stations, else their first station, else the nearest region. */
export function getHomeMapSubject(
  data: TransitData,
  riderStations: readonly RiderStation[],
  position: Coordinates | undefined,
): MapSubject {
  const nearestIds = riderStations.flatMap(({ reason, station }) =>
    reason === 'nearest' ? station.id : [],
  );
  if (nearestIds.length > 0)
    return { type: 'stations', stationIds: nearestIds, includesRider: true };

  const [firstEntry] = riderStations;
  if (firstEntry !== undefined) return { type: 'stations', stationIds: [firstEntry.station.id] };

  const nearestRegion = position && rankStationsByDistance(data, position)[0]?.station.region;
  return { type: 'region', region: getItem(listRegions(data, nearestRegion), 0) };
}

/** Returns the lines in the regions of the rider's stations, or every line when there is none. */
export function listRiderLineIds(
  data: TransitData,
  riderStations: readonly RiderStation[],
): string[] {
  const regions = new Set(riderStations.map(({ station }) => station.region));
  return data.timetable.lines
    .filter((line) => regions.size === 0 || regions.has(line.region))
    .map((line) => line.id);
}
