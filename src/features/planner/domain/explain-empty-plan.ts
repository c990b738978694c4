import { addLocalDays, getLocalDate, type Instant, type LocalDate } from '@/core/time/time';
import { type DayQuery, findDayItinerary } from '@/features/routing/domain/day-itineraries';
import {
  findItinerariesArrivingBy,
  findLastItinerary,
} from '@/features/routing/domain/find-itineraries';
import { findTripItineraries } from '@/features/routing/domain/find-trip-itineraries';
import {
  getDepartureInstant,
  type Itinerary,
  listRides,
} from '@/features/routing/domain/itinerary';
import { MAX_TWO_PART_TRANSFER_COUNT } from '@/features/routing/domain/two-part-trip';
import { rankStationsByDistance } from '@/features/stations/domain/nearest-stations';
import { getLineService, listServiceDates } from '@/features/timetable/domain/line-service';
import type { Station } from '@/features/transit-data/domain/timetable';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { getStationDeadline, type PlanRequest } from './plan-request';

/** A station with trains, to use instead of an end of the trip that has none. */
export interface StationSubstitute {
  readonly end: 'from' | 'to';
  readonly station: Station;
}

export type EmptyReason =
  /** No line of the region runs. */
  | { readonly type: 'no_service' }
  | {
      readonly type: 'line_closed';
      readonly lineIds: readonly string[];
      readonly substitute: StationSubstitute | undefined;
    }
  /** Trains were announced for a day that has no regular timetable to show. */
  | { readonly type: 'unpublished' }
  | { readonly type: 'expired' }
  | { readonly type: 'after_last'; readonly last: Itinerary }
  /** Even the day's first itinerary arrives after the deadline. */
  | { readonly type: 'before_first' }
  /** No itinerary that has yet to leave meets the deadline. */
  | { readonly type: 'too_late' }
  /** The lines run, but their trains do not connect. */
  | { readonly type: 'no_connection' };

export interface EmptyPlan {
  readonly date: LocalDate;
  readonly reason: EmptyReason;
  /** The next itinerary that the rider can take instead. */
  readonly next: Itinerary | undefined;
}

function findFirstItinerary(data: TransitData, query: DayQuery): Itinerary | undefined {
  for (const serviceDate of listServiceDates(query.serviceDate)) {
    const itinerary = findDayItinerary(data, { ...query, serviceDate }, 0);
    if (itinerary !== undefined) return itinerary;
  }
  return undefined;
}

function findNextItinerary(
  data: TransitData,
  query: DayQuery,
  now: Instant,
): Itinerary | undefined {
  const { fromId, toId } = query;
  const [sameDay] = findTripItineraries(data, { fromId, toId, departAt: now, count: 1 });
  return (
    sameDay ??
    findFirstItinerary(data, { ...query, serviceDate: addLocalDays(getLocalDate(now), 1) })
  );
}

/** Returns whether the last itinerary that meets `arriveBy`, or else the day's first, has left. */
function isTooLate(data: TransitData, query: DayQuery, arriveBy: Instant, now: Instant): boolean {
  const [latest] = findItinerariesArrivingBy(data, { ...query, arriveBy, count: 1 });
  const itinerary = latest ?? findDayItinerary(data, query, 0);
  return itinerary !== undefined && getDepartureInstant(itinerary) < now;
}

function findSubstitute(data: TransitData, query: DayQuery): StationSubstitute | undefined {
  const hasTrains = ({ lineIds }: Station): boolean =>
    lineIds.some((lineId) => getLineService(data, lineId, query.serviceDate).service !== undefined);
  const from = getStation(data, query.fromId);
  const to = getStation(data, query.toId);
  if (hasTrains(from) === hasTrains(to)) return undefined;

  const [closedStation, openStation] = hasTrains(from) ? [to, from] : [from, to];
  const station = rankStationsByDistance(data, closedStation)
    .map((nearby) => nearby.station)
    .find(hasTrains);
  if (station === undefined || station === openStation) return undefined;
  return { end: closedStation === from ? 'from' : 'to', station };
}

/** Explains a day without any itinerary. `next` tells which lines the trip needs. */
function explainEmptyDay(data: TransitData, query: DayQuery, next?: Itinerary): EmptyReason {
  const from = getStation(data, query.fromId);
  const neededLineIds = new Set(
    next === undefined
      ? [...from.lineIds, ...getStation(data, query.toId).lineIds]
      : listRides(next).map((ride) => ride.lineId),
  );
  const regionLines = data.timetable.lines
    .filter((line) => line.region === from.region)
    .map(({ id }) => ({ id, ...getLineService(data, id, query.serviceDate) }));
  const idleLines = regionLines.filter(
    ({ id, service }) => neededLineIds.has(id) && service === undefined,
  );

  if (idleLines.length === 0) return { type: 'no_connection' };
  if (idleLines.some(({ status }) => status === 'expired')) return { type: 'expired' };
  if (regionLines.every(({ status }) => status === 'closed')) return { type: 'no_service' };
  const lineIds = idleLines.filter(({ status }) => status === 'closed').map(({ id }) => id);
  if (lineIds.length === 0) return { type: 'unpublished' };
  return { type: 'line_closed', lineIds, substitute: findSubstitute(data, query) };
}

/** For two different stations of one region between which `request` found no itinerary. */
export function explainEmptyPlan(data: TransitData, request: PlanRequest): EmptyPlan {
  const { fromId, toId, time, now = -Infinity } = request;
  const date = getLocalDate(time.at);
  const query = { fromId, toId, serviceDate: date, maxTransferCount: MAX_TWO_PART_TRANSFER_COUNT };
  if (time.type === 'arrive' && isTooLate(data, query, getStationDeadline(request), now)) {
    return { date, reason: { type: 'too_late' }, next: findNextItinerary(data, query, now) };
  }
  const last = findLastItinerary(data, query);
  if (last !== undefined && time.type === 'arrive') {
    return { date, reason: { type: 'before_first' }, next: findFirstItinerary(data, query) };
  }
  const next = findFirstItinerary(data, { ...query, serviceDate: addLocalDays(date, 1) });
  const reason: EmptyReason =
    last === undefined ? explainEmptyDay(data, query, next) : { type: 'after_last', last };
  return { date, reason, next };
}
