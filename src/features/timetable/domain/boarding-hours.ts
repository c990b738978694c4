import { getItem, groupItems, memoizeByObject } from '@/core/collections';
import type { DaySeconds, LocalDate } from '@/core/time/time';
import type { TripPattern } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { getLineService } from './line-service';

/** A line's first and last departure of a service day, from any of its stations. */
export interface BoardingHours {
  readonly first: DaySeconds;
  readonly last: DaySeconds;
}

const getPatternsByLineAndService = memoizeByObject(({ timetable }: TransitData) =>
  groupItems(timetable.patterns, ({ lineId, serviceId }) => `${lineId} ${serviceId}`),
);

const measurePatterns = memoizeByObject((patterns: readonly TripPattern[]): BoardingHours => {
  const trips = patterns.flatMap((pattern) => pattern.trips);
  return {
    first: Math.min(...trips.map(({ departures }) => getItem(departures, 0))),
    // A trip's last stop is not a departure.
    last: Math.max(...trips.map(({ departures }) => getItem(departures, departures.length - 2))),
  };
});

/** Returns the patterns to show for the line on `date`, or undefined when it has no trips. */
export function findLinePatterns(
  data: TransitData,
  lineId: string,
  date: LocalDate,
): readonly TripPattern[] | undefined {
  const { service } = getLineService(data, lineId, date);
  return service && getPatternsByLineAndService(data).get(`${lineId} ${service.serviceId}`);
}

export function getBoardingHours(
  data: TransitData,
  lineId: string,
  date: LocalDate,
): BoardingHours | undefined {
  const patterns = findLinePatterns(data, lineId, date);
  return patterns && measurePatterns(patterns);
}
