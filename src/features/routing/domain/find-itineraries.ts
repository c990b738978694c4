import { memoizeByObject } from '@/core/collections';
import {
  addLocalDays,
  DAY_SECONDS,
  type DaySeconds,
  getDaySeconds,
  getLocalDate,
  HOUR_SECONDS,
  type Instant,
  type LocalDate,
  toServiceSeconds,
} from '@/core/time/time';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import {
  type DayQuery,
  findDayItinerary,
  findDayItineraryArrivingBy,
  type RouteQuery,
} from './day-itineraries';
import { getArrivalInstant, getDepartureInstant, isWalkOnly, type Itinerary } from './itinerary';

export interface DepartureQuery extends RouteQuery {
  readonly departAt: Instant;
}

export interface ArrivalQuery extends RouteQuery {
  readonly arriveBy: Instant;
}

/** A deadline before this time of day is also met by the previous evening's trains. */
const NIGHT_END: DaySeconds = 4 * HOUR_SECONDS;

const getTimetableSpan = memoizeByObject(({ timetable }: TransitData) => {
  let end: DaySeconds = 0;
  for (const { trips } of timetable.patterns) {
    for (const { arrivals } of trips) end = Math.max(end, arrivals.at(-1) ?? 0);
  }
  return { end };
});

/** Calls `searchDay` for the date of `instant`, and for the day before until `previousDayEnd`. */
function searchServiceDays(
  instant: Instant,
  previousDayEnd: DaySeconds,
  searchDay: (serviceDate: LocalDate) => Itinerary[],
): Itinerary[] {
  const date = getLocalDate(instant);
  const itineraries = searchDay(date);
  if (getDaySeconds(instant) + DAY_SECONDS > previousDayEnd) return itineraries;
  // A walk alone would be found on both days.
  const previousDay = searchDay(addLocalDays(date, -1)).filter((other) => !isWalkOnly(other));
  return [...previousDay, ...itineraries];
}

function compareItineraries(a: Itinerary, b: Itinerary): number {
  return (
    getArrivalInstant(a) - getArrivalInstant(b) ||
    a.transferCount - b.transferCount ||
    getDepartureInstant(b) - getDepartureInstant(a)
  );
}

/** Calls `findNext` with the previous result until there are `count` itineraries or no more. */
function collectItineraries(
  count: number,
  findNext: (previous: Itinerary | undefined) => Itinerary | undefined,
): Itinerary[] {
  const itineraries: Itinerary[] = [];
  while (itineraries.length < count) {
    const itinerary = findNext(itineraries.at(-1));
    if (itinerary === undefined) break;
    itineraries.push(itinerary);
    // A walk has no timetable, so it has no alternatives at other times.
    if (isWalkOnly(itinerary)) break;
  }
  return itineraries;
}

/**
 * Returns up to `count` itineraries, best first, each leaving after the one before it. It searches
 * the service day of `departAt` and what remains of the previous one, never a later day.
 */
export function findItineraries(
  data: TransitData,
  { departAt, count, ...route }: DepartureQuery & { readonly count: number },
): Itinerary[] {
  const searchDay = (serviceDate: LocalDate): Itinerary[] => {
    const start = Math.ceil(toServiceSeconds(serviceDate, departAt));
    return collectItineraries(count, (previous) =>
      findDayItinerary(data, { ...route, serviceDate }, previous ? previous.departure + 1 : start),
    );
  };
  return searchServiceDays(departAt, getTimetableSpan(data).end, searchDay)
    .sort(compareItineraries)
    .slice(0, count);
}

/** Ranks by earliest arrival, then fewest transfers, then latest departure. */
export function findBestItinerary(data: TransitData, query: DepartureQuery): Itinerary | undefined {
  return findItineraries(data, { ...query, count: 1 })[0];
}

/** Returns up to `count` itineraries that arrive by `arriveBy`, the latest departure first. */
export function findItinerariesArrivingBy(
  data: TransitData,
  { arriveBy, count, ...route }: ArrivalQuery & { readonly count: number },
): Itinerary[] {
  const searchDay = (serviceDate: LocalDate): Itinerary[] => {
    const deadline = Math.floor(toServiceSeconds(serviceDate, arriveBy));
    return collectItineraries(count, (previous) =>
      findDayItineraryArrivingBy(
        data,
        { ...route, serviceDate },
        previous ? previous.arrival - 1 : deadline,
      ),
    );
  };
  return searchServiceDays(arriveBy, DAY_SECONDS + NIGHT_END, searchDay)
    .sort((a, b) => getDepartureInstant(b) - getDepartureInstant(a))
    .slice(0, count);
}

/** Returns the itinerary that leaves last on `serviceDate`. A walk alone has no last departure. */
export function findLastItinerary(data: TransitData, query: DayQuery): Itinerary | undefined {
  const itinerary = findDayItineraryArrivingBy(
    data,
    query,
    getTimetableSpan(data).end + DAY_SECONDS,
  );
  return itinerary === undefined || isWalkOnly(itinerary) ? undefined : itinerary;
}
