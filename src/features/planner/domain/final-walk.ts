import { type DaySeconds, MINUTE_SECONDS } from '@/core/time/time';
import type { Itinerary } from '@/features/routing/domain/itinerary';
import { measureStation } from '@/features/stations/domain/nearest-stations';
import type { Place, Station } from '@/features/transit-data/domain/timetable';

import type { FinalWalk } from './plan-request';

const LONG_WALK_METERS = 2000;

export function estimateFinalWalk(station: Station, place: Place): FinalWalk {
  return { ...measureStation(station, place).walk, place };
}

export function isLongWalk(walk: FinalWalk): boolean {
  return walk.meters > LONG_WALK_METERS;
}

/** Returns the arrival at the place when there is one, else at the last station. */
export function getFinalArrival(
  itinerary: Pick<Itinerary, 'arrival'>,
  walk: FinalWalk | undefined,
): DaySeconds {
  return itinerary.arrival + (walk?.minutes ?? 0) * MINUTE_SECONDS;
}
