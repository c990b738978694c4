import { getItem } from '@/core/collections';
import {
  addLocalDays,
  type DaySeconds,
  getLocalDate,
  type Instant,
  type LocalDate,
  toInstant,
} from '@/core/time/time';
import { findLinePatterns } from '@/features/timetable/domain/boarding-hours';
import { getLineService, listServiceDates } from '@/features/timetable/domain/line-service';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export interface LineHours {
  readonly serviceDate: LocalDate;
  /** When the first and the last trip leave their first station. */
  readonly firstDeparture: DaySeconds;
  readonly lastDeparture: DaySeconds;
  readonly lastArrival: DaySeconds;
  readonly isEstimate: boolean;
}

export type LineDay =
  | { readonly status: 'running' | 'ended'; readonly hours: LineHours }
  | { readonly status: 'closed'; readonly resuming?: LineHours }
  /** Trains were announced, and there is no timetable to estimate them from. */
  | { readonly status: 'unpublished' }
  | { readonly status: 'expired' };

/** Returns undefined when the line has no trips on `serviceDate`. */
export function findLineHours(
  data: TransitData,
  lineId: string,
  serviceDate: LocalDate,
): LineHours | undefined {
  const trips = findLinePatterns(data, lineId, serviceDate)?.flatMap((pattern) => pattern.trips);
  if (trips === undefined) return undefined;

  const starts = trips.map(({ departures }) => getItem(departures, 0));
  return {
    serviceDate,
    firstDeparture: Math.min(...starts),
    lastDeparture: Math.max(...starts),
    lastArrival: Math.max(...trips.map(({ arrivals }) => getItem(arrivals, arrivals.length - 1))),
    isEstimate: getLineService(data, lineId, serviceDate).status === 'unconfirmed',
  };
}

function findResumingHours(
  data: TransitData,
  lineId: string,
  date: LocalDate,
): LineHours | undefined {
  for (const serviceDate of listServiceDates(addLocalDays(date, 1))) {
    const hours = findLineHours(data, lineId, serviceDate);
    if (hours !== undefined) return hours;
  }
  return undefined;
}

/** Describes the line's day at `now`. Yesterday counts until its last train has arrived. */
export function getLineDay(data: TransitData, lineId: string, now: Instant): LineDay {
  const today = getLocalDate(now);
  const todayHours = findLineHours(data, lineId, today);
  const hours = [findLineHours(data, lineId, addLocalDays(today, -1)), todayHours].find(
    (item) => item !== undefined && now <= toInstant(item.serviceDate, item.lastArrival),
  );
  if (hours !== undefined) return { status: 'running', hours };
  if (todayHours !== undefined) return { status: 'ended', hours: todayHours };

  const { status } = getLineService(data, lineId, today);
  if (status === 'expired') return { status };
  if (status === 'unconfirmed') return { status: 'unpublished' };
  return { status: 'closed', resuming: findResumingHours(data, lineId, today) };
}
