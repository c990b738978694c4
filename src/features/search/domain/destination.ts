import { getItem } from '@/core/collections';
import {
  type NearbyStation,
  rankStationsByDistance,
} from '@/features/stations/domain/nearest-stations';
import type { Place, Station } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export type Destination =
  | { readonly type: 'station'; readonly station: Station }
  | { readonly type: 'place'; readonly place: Place };

/** The stored form of a `Destination`. Its station or place may have left the data. */
export interface DestinationRef {
  readonly type: Destination['type'];
  readonly id: string;
}

export function getStationOrPlace(destination: Destination): Station | Place {
  return destination.type === 'station' ? destination.station : destination.place;
}

export function toDestinationRef(destination: Destination): DestinationRef {
  return { type: destination.type, id: getStationOrPlace(destination).id };
}

export function findDestination(
  data: TransitData,
  { type, id }: DestinationRef,
): Destination | undefined {
  if (type === 'station') {
    const station = data.stationsById.get(id);
    return station && { type, station };
  }
  const place = data.timetable.places.find((candidate) => candidate.id === id);
  return place && { type, place };
}

export function findNearestStation(data: TransitData, place: Place): NearbyStation {
  return getItem(rankStationsByDistance(data, place), 0);
}
