import { getLocalDate, type Instant } from '@/core/time/time';
import type { RouteQuery } from '@/features/routing/domain/day-itineraries';
import { findTripItineraries } from '@/features/routing/domain/find-trip-itineraries';
import { isWalkOnly, type Itinerary } from '@/features/routing/domain/itinerary';
import { explainNoTrain, type NoTrainReason } from '@/features/routing/domain/no-train';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { hasRouteStations } from './trains';

/** What the timetable says about a trip from one instant on. */
export type TripDay =
  | { readonly status: 'trains'; readonly first: Itinerary; readonly later: readonly Itinerary[] }
  | { readonly status: 'walk'; readonly walk: Itinerary }
  | { readonly status: 'no_train'; readonly reason: NoTrainReason }
  | { readonly status: 'station_removed' };

const TRAIN_COUNT = 3;

export function findTripDay(data: TransitData, route: RouteQuery, departAt: Instant): TripDay {
  if (!hasRouteStations(data, route)) return { status: 'station_removed' };
  const { fromId, toId } = route;
  const [first, ...later] = findTripItineraries(data, {
    fromId,
    toId,
    departAt,
    count: TRAIN_COUNT,
  });
  if (first === undefined) {
    const reason = explainNoTrain(data, { fromId, toId, serviceDate: getLocalDate(departAt) });
    return { status: 'no_train', reason };
  }
  return isWalkOnly(first) ? { status: 'walk', walk: first } : { status: 'trains', first, later };
}
