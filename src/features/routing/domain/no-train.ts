import { addLocalDays, type Instant, type LocalDate, toInstant } from '@/core/time/time';
import { getLineService, listServiceDates } from '@/features/timetable/domain/line-service';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import type { DayQuery, RouteQuery } from './day-itineraries';
import { findLastItinerary } from './find-itineraries';
import { findTripItineraries } from './find-trip-itineraries';
import type { Itinerary } from './itinerary';
import { findItineraryOperation } from './itinerary-operation';
import { MAX_TWO_PART_TRANSFER_COUNT } from './two-part-trip';

/** `after_last` and `closed` mean that there is no train; the other types, that it is unknown. */
export type NoTrainReason =
  | { readonly type: 'after_last'; readonly last: Itinerary }
  | { readonly type: 'closed' | 'unpublished'; readonly operation?: SpecialOperation }
  | { readonly type: 'expired' };

/** Like `findLastItinerary`, but includes the trips that are offered in two parts. */
export function findLastTripItinerary(data: TransitData, query: DayQuery): Itinerary | undefined {
  return findLastItinerary(data, { ...query, maxTransferCount: MAX_TWO_PART_TRANSFER_COUNT });
}

function explainEmptyDay(
  data: TransitData,
  { fromId, toId, serviceDate }: DayQuery,
): NoTrainReason {
  const origin = getStation(data, fromId);
  for (const { lineIds } of [origin, getStation(data, toId)]) {
    const services = lineIds.map((lineId) => getLineService(data, lineId, serviceDate));
    if (services.every(({ status }) => status === 'closed')) {
      return { type: 'closed', operation: services.find(({ operation }) => operation)?.operation };
    }
  }
  // The trip may need any line of the region.
  const idleServices = data.timetable.lines
    .filter(({ region }) => region === origin.region)
    .map(({ id }) => getLineService(data, id, serviceDate))
    .filter(({ service }) => service === undefined);
  if (idleServices.some(({ status }) => status === 'expired')) return { type: 'expired' };
  const unconfirmed = idleServices.find(({ status }) => status === 'unconfirmed');
  return unconfirmed === undefined
    ? { type: 'closed' }
    : { type: 'unpublished', operation: unconfirmed.operation };
}

/** Explains why a search on `query.serviceDate` found no itinerary. */
export function explainNoTrain(data: TransitData, query: DayQuery): NoTrainReason {
  const last = findLastTripItinerary(data, query);
  if (last === undefined) return explainEmptyDay(data, query);
  // An estimated last train does not prove that the service has ended.
  return last.isEstimate
    ? { type: 'unpublished', operation: findItineraryOperation(data, last) }
    : { type: 'after_last', last };
}

/** Returns the first itinerary from `now` on of the first service day after `date` that has one. */
export function findResumingItinerary(
  data: TransitData,
  route: RouteQuery,
  date: LocalDate,
  now: Instant,
): Itinerary | undefined {
  for (const serviceDate of listServiceDates(addLocalDays(date, 1))) {
    const departAt = Math.max(now, toInstant(serviceDate, 0));
    const [first] = findTripItineraries(data, { ...route, departAt, count: 1 });
    if (first !== undefined) return first;
  }
  return undefined;
}
