import { groupItems } from '@/core/collections';
import {
  addLocalDays,
  getLocalDate,
  HOUR_SECONDS,
  type Instant,
  type LocalDate,
} from '@/core/time/time';
import { type Departure, listRemainingDepartures } from '@/features/timetable/domain/departures';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

export interface TimetableEntry {
  readonly departure: Departure;
  readonly status: 'past' | 'next' | 'future';
  readonly isLast: boolean;
}

export interface TimetableHour {
  /** On the service day: 24 follows 23. */
  readonly hour: number;
  readonly entries: readonly TimetableEntry[];
}

const PICKER_DAY_COUNT = 14;
const CURRENT_HOUR_COUNT = 6;

/** Returns yesterday while its trains still leave the station after midnight, else today. */
export function getCurrentServiceDate(
  data: TransitData,
  stationId: string,
  now: Instant,
): LocalDate {
  return listRemainingDepartures(data, { stationId }, now)[0]?.serviceDate ?? getLocalDate(now);
}

export function listPickerDates(firstDate: LocalDate): LocalDate[] {
  return Array.from({ length: PICKER_DAY_COUNT }, (_, index) => addLocalDays(firstDate, index));
}

/** Groups one service day's `departures`. Only a day that has begun has a `next` entry. */
export function groupDeparturesByHour(
  departures: readonly Departure[],
  now: Instant,
): TimetableHour[] {
  const today = getLocalDate(now);
  const next = departures.find(({ at, serviceDate }) => at >= now && serviceDate <= today);
  const entries = departures.map((departure, index): TimetableEntry => {
    const upcomingStatus = departure === next ? 'next' : 'future';
    return {
      departure,
      status: departure.at < now ? 'past' : upcomingStatus,
      isLast: index === departures.length - 1,
    };
  });
  const groups = groupItems(entries, ({ departure }) =>
    Math.floor(departure.seconds / HOUR_SECONDS),
  );
  return [...groups].map(([hour, hourEntries]) => ({ hour, entries: hourEntries }));
}

/** Returns the hours at which a day in progress opens: from the one before the next train's. */
export function selectCurrentHours(hours: readonly TimetableHour[]): readonly TimetableHour[] {
  const pastHours = hours.filter(({ entries }) => entries.every(({ status }) => status === 'past'));
  const startIndex = Math.max(0, Math.min(pastHours.length - 1, hours.length - CURRENT_HOUR_COUNT));
  return hours.slice(startIndex, startIndex + CURRENT_HOUR_COUNT);
}
