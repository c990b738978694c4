import {
  addLocalDays,
  DAY_SECONDS,
  type DaySeconds,
  getLocalDate,
  type Instant,
  type LocalDate,
  toInstant,
  toServiceSeconds,
} from '@/core/time/time';
import { getBoardingHours } from '@/features/timetable/domain/boarding-hours';
import { listServiceDates } from '@/features/timetable/domain/line-service';
import type { TransitData } from '@/features/transit-data/domain/transit-data';
import { findWindow, getWindowEnd } from '@/features/transit-data/domain/weekly-hours';

import { type BikeDay, getBikeDay } from './bike-day';

export interface NextAllowedTime {
  readonly at: Instant;
  /** True on a day whose timetable is unconfirmed. */
  readonly isEstimate: boolean;
}

export type BikeAnswer =
  | {
      readonly status: 'yes';
      /** Absent when bikes may board until the last train. */
      readonly until?: Instant;
    }
  | {
      readonly status: 'no';
      /** `forbidden`: by a special operation. */
      readonly reason: 'outside_hours' | 'forbidden' | 'no_trains';
      readonly next?: NextAllowedTime;
    }
  | {
      readonly status: 'unknown';
      /** With `unconfirmed` and `expired` the rule allows bikes, but trains may not be running. */
      readonly reason: 'no_rule' | 'unconfirmed' | 'expired';
    };

export type BikePermission = BikeAnswer & { readonly day: BikeDay };

/** Returns yesterday while its trains still depart after midnight, else today. */
function getServiceDate(data: TransitData, lineId: string, at: Instant): LocalDate {
  const today = getLocalDate(at);
  const yesterday = addLocalDays(today, -1);
  const lastDeparture = getBoardingHours(data, lineId, yesterday)?.last ?? 0;
  return toServiceSeconds(today, at) + DAY_SECONDS <= lastDeparture ? yesterday : today;
}

/** Returns the first time after `seconds` at which `day` has both a window and trains. */
function findWindowStart({ windows, hours }: BikeDay, seconds: DaySeconds): DaySeconds | undefined {
  if (hours === undefined) return undefined;
  for (const window of windows) {
    const start = Math.max(window.from, hours.first);
    if (start > seconds && start < getWindowEnd(window) && start <= hours.last) return start;
  }
  return undefined;
}

function findNextAllowedTime(
  data: TransitData,
  lineId: string,
  firstDate: LocalDate,
  at: Instant,
): NextAllowedTime | undefined {
  for (const date of listServiceDates(firstDate)) {
    const day = getBikeDay(data, lineId, date);
    const start = findWindowStart(day, toServiceSeconds(date, at));
    if (start !== undefined) {
      return { at: toInstant(date, start), isEstimate: day.serviceStatus !== 'running' };
    }
  }
  return undefined;
}

function isKnownToHaveNoTrains({ serviceStatus, hours }: BikeDay, seconds: DaySeconds): boolean {
  if (serviceStatus !== 'running') return serviceStatus === 'closed';
  return hours === undefined || seconds < hours.first || seconds > hours.last;
}

function getDayAnswer(day: BikeDay, seconds: DaySeconds): BikeAnswer {
  if (isKnownToHaveNoTrains(day, seconds)) return { status: 'no', reason: 'no_trains' };
  if (day.operation?.bikes === 'forbidden') return { status: 'no', reason: 'forbidden' };

  const window = findWindow(day.windows, seconds);
  if (window === undefined) {
    return day.rule === undefined
      ? { status: 'unknown', reason: 'no_rule' }
      : { status: 'no', reason: 'outside_hours' };
  }
  if (day.serviceStatus === 'unconfirmed' || day.serviceStatus === 'expired') {
    return { status: 'unknown', reason: day.serviceStatus };
  }
  const end = getWindowEnd(window);
  const endsBeforeLastTrain = day.hours !== undefined && end <= day.hours.last;
  return { status: 'yes', until: endsBeforeLastTrain ? toInstant(day.date, end) : undefined };
}

/** Answers whether a bike may board a train of `lineId` at `at`. */
export function getBikePermission(data: TransitData, lineId: string, at: Instant): BikePermission {
  const day = getBikeDay(data, lineId, getServiceDate(data, lineId, at));
  const answer = getDayAnswer(day, toServiceSeconds(day.date, at));
  return answer.status === 'no'
    ? { ...answer, day, next: findNextAllowedTime(data, lineId, day.date, at) }
    : { ...answer, day };
}
