import {
  DAY_MS,
  getLocalDate,
  getWeekday,
  type Instant,
  parseClockTime,
  toInstant,
  type WeekdayFlags,
} from '@/core/time/time';

/** Yields, without end, each instant from `startAt` on that is at `time` on one of `weekdays`. */
export function* listOccurrences(
  weekdays: WeekdayFlags,
  time: string,
  startAt: Instant,
): Generator<Instant> {
  if (!weekdays.includes(true)) return;
  const startDate = getLocalDate(startAt);
  let weekday = getWeekday(startDate);
  // Ceará has no daylight saving time, so every day lasts `DAY_MS`.
  for (let instant = toInstant(startDate, parseClockTime(time)); ; instant += DAY_MS) {
    if (weekdays[weekday] === true && instant >= startAt) yield instant;
    weekday = (weekday + 1) % weekdays.length;
  }
}
