import type { Coordinates } from '@/core/geo/geo';
import type { Profile } from '@/features/profile/domain/profile';
import type { Station } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { findRiderStations, type NearbyStation } from './nearest-stations';

export type RiderStation =
  | ({ readonly reason: 'nearest' } & NearbyStation)
  | { readonly reason: 'starred' | 'home' | 'picked'; readonly station: Station };

/**
 * Returns the stations to show the rider, the most relevant first: the two nearest, then the
 * starred ones. With no station nearby, the Home station and the manually picked one follow.
 */
export function listRiderStations(
  data: TransitData,
  profile: Profile,
  position: Coordinates | undefined,
): RiderStation[] {
  const stations: RiderStation[] = (position ? findRiderStations(data, position) : []).map(
    (nearby) => ({ reason: 'nearest', ...nearby }),
  );
  const hasNearbyStation = stations.length > 0;

  function addStation(reason: 'starred' | 'home' | 'picked', stationId: string | undefined): void {
    const station = stationId === undefined ? undefined : data.stationsById.get(stationId);
    if (station !== undefined && !stations.some((entry) => entry.station === station)) {
      stations.push({ reason, station });
    }
  }

  for (const stationId of profile.starredStationIds) addStation('starred', stationId);
  if (!hasNearbyStation) {
    addStation('home', profile.homeStationId);
    addStation('picked', profile.pickedStationId);
  }
  return stations;
}
