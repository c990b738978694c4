import {
  DAY_MS,
  getLocalDate,
  getWeekday,
  type Instant,
  parseClockTime,
  toInstant,
  type WeekdayFlags,
} from '@/core/time/time';

export const WEEK_DAY_COUNT = 7;
export const WEEK_MS = WEEK_DAY_COUNT * DAY_MS;

/** Returns each instant from `startAt` to `endAt` that is at `time` on one of `weekdays`. */
export function listOccurrences(
  weekdays: WeekdayFlags,
  time: string,
  startAt: Instant,
  endAt: Instant,
): Instant[] {
  const startDate = getLocalDate(startAt);
  const instants: Instant[] = [];
  let weekday = getWeekday(startDate);
  // Ceará has no daylight saving time, so every day lasts `DAY_MS`.
  for (
    let instant = toInstant(startDate, parseClockTime(time));
    instant <= endAt;
    instant += DAY_MS
  ) {
    if (weekdays[weekday] === true && instant >= startAt) instants.push(instant);
    weekday = (weekday + 1) % WEEK_DAY_COUNT;
  }
  return instants;
}
