import { getItineraryHref, getPlannerHref, getStationHref } from '@/core/navigation/routes';
import type { Instant } from '@/core/time/time';
import { MAX_TRANSFER_COUNT, type RouteQuery } from '@/features/routing/domain/day-itineraries';
import { findBestItinerary } from '@/features/routing/domain/find-itineraries';
import type { Itinerary } from '@/features/routing/domain/itinerary';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { Train, TrainRoute } from './trains';

/** Opens `itinerary`, or the planner, which explains a missing one and splits a long one. */
export function getTripHref(
  { fromId, toId }: RouteQuery,
  departAt: Instant,
  itinerary: Itinerary | undefined,
): string {
  const isSinglePart = itinerary !== undefined && itinerary.transferCount <= MAX_TRANSFER_COUNT;
  return (isSinglePart ? getItineraryHref : getPlannerHref)({ fromId, toId, departAt });
}

/** Opens the trip of `train`, the alternatives when it is gone, or the station without `toId`. */
export function getTrainHref(
  data: TransitData,
  { fromId, toId }: TrainRoute,
  expectedAt: Instant,
  train: Train | undefined,
): string {
  if (toId === undefined) return getStationHref(fromId);
  const query = { fromId, toId, departAt: train?.departAt ?? expectedAt };
  return getTripHref(query, query.departAt, train && findBestItinerary(data, query));
}
