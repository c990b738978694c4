import { MAX_TRANSFER_COUNT } from '@/features/routing/domain/day-itineraries';
import {
  findItineraries,
  findItinerariesArrivingBy,
  findLastItinerary,
} from '@/features/routing/domain/find-itineraries';
import { getDepartureInstant, type Itinerary } from '@/features/routing/domain/itinerary';
import { MAX_TWO_PART_TRANSFER_COUNT } from '@/features/routing/domain/two-part-trip';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { type EmptyPlan, explainEmptyPlan } from './explain-empty-plan';
import { getStationDeadline, type PlanRequest } from './plan-request';

export type Plan =
  /** With `two_parts`, every itinerary exceeds the transfer limit. Neither list is empty. */
  | { readonly status: 'found' | 'two_parts'; readonly itineraries: readonly Itinerary[] }
  | { readonly status: 'same_station' }
  | { readonly status: 'different_regions' }
  | ({ readonly status: 'empty' } & EmptyPlan);

export const RESULT_PAGE_SIZE = 3;

function searchItineraries(
  data: TransitData,
  request: PlanRequest,
  count: number,
  maxTransferCount: number,
): Itinerary[] {
  const { fromId, toId, time, now = -Infinity } = request;
  const query = { fromId, toId, count, maxTransferCount };
  if (time.type === 'depart') return findItineraries(data, { ...query, departAt: time.at });
  const arriveBy = getStationDeadline(request);
  return findItinerariesArrivingBy(data, { ...query, arriveBy }).filter(
    (itinerary) => getDepartureInstant(itinerary) >= now,
  );
}

/** Returns up to `count` itineraries for `request`, best first, or the reason why there is none. */
export function planTrip(data: TransitData, request: PlanRequest, count = RESULT_PAGE_SIZE): Plan {
  const { fromId, toId } = request;
  if (fromId === toId) return { status: 'same_station' };
  if (getStation(data, fromId).region !== getStation(data, toId).region) {
    return { status: 'different_regions' };
  }

  const itineraries = searchItineraries(data, request, count, MAX_TRANSFER_COUNT);
  if (itineraries.length > 0) return { status: 'found', itineraries };

  const longItineraries = searchItineraries(data, request, count, MAX_TWO_PART_TRANSFER_COUNT);
  if (longItineraries.length > 0) return { status: 'two_parts', itineraries: longItineraries };
  return { status: 'empty', ...explainEmptyPlan(data, request) };
}

/** Returns the last itinerary back to the origin on the same service day, even in two parts. */
export function findLastWayBack(data: TransitData, itinerary: Itinerary): Itinerary | undefined {
  const query = {
    fromId: itinerary.toId,
    toId: itinerary.fromId,
    serviceDate: itinerary.serviceDate,
  };
  return (
    findLastItinerary(data, query) ??
    findLastItinerary(data, { ...query, maxTransferCount: MAX_TWO_PART_TRANSFER_COUNT })
  );
}
