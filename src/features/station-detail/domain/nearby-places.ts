import type { WalkEstimate } from '@/core/geo/geo';
import { measureStation } from '@/features/stations/domain/nearest-stations';
import type { Place, Station } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export interface NearbyPlace {
  readonly place: Place;
  readonly walk: WalkEstimate;
}

export const MAX_WALK_MINUTES = 20;
const MAIN_PLACE_COUNT = 5;

/** Returns the places within a 20-minute walk of the station, nearest first. */
export function listNearbyPlaces(data: TransitData, station: Station): NearbyPlace[] {
  return data.timetable.places
    .map((place) => ({ place, walk: measureStation(station, place).walk }))
    .filter(({ walk }) => walk.minutes <= MAX_WALK_MINUTES)
    .sort((a, b) => a.walk.meters - b.walk.meters);
}

/** Returns five of `places` in their order: hospitals, universities, malls and terminals if any. */
export function selectMainPlaces(places: readonly NearbyPlace[]): NearbyPlace[] {
  const selection = [
    ...places.filter(({ place }) => place.category !== 'other'),
    ...places.filter(({ place }) => place.category === 'other'),
  ].slice(0, MAIN_PLACE_COUNT);
  return places.filter((place) => selection.includes(place));
}
