import {
  addLocalDays,
  DAY_SECONDS,
  getLocalDate,
  getWeekday,
  type Instant,
  MINUTE_SECONDS,
  parseClockTime,
  toInstant,
} from '@/core/time/time';

import type { Commute } from './commute';

/** One day's occurrence of a commute, from `start` inclusive to `end` exclusive. */
export interface CommuteWindow {
  readonly commute: Commute;
  readonly start: Instant;
  readonly end: Instant;
}

/** Yesterday's window may cross midnight, and a weekly one may next start in seven days. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

export function crossesMidnight({ windowStart, windowEnd }: Commute): boolean {
  return windowEnd < windowStart;
}

function listWindows(commute: Commute, now: Instant): CommuteWindow[] {
  const startSeconds = parseClockTime(commute.windowStart);
  const lastMinute =
    parseClockTime(commute.windowEnd) + (crossesMidnight(commute) ? DAY_SECONDS : 0);
  const today = getLocalDate(now);
  return DAY_OFFSETS.map((dayOffset) => addLocalDays(today, dayOffset))
    .filter((date) => commute.weekdays[getWeekday(date)])
    .map((date) => ({
      commute,
      start: toInstant(date, startSeconds),
      end: toInstant(date, lastMinute + MINUTE_SECONDS),
    }));
}

/** Returns the open window that started last or, when none is open, the next one to start. */
export function findCommuteWindow(
  commutes: readonly Commute[],
  now: Instant,
): CommuteWindow | undefined {
  const windows = commutes
    .flatMap((commute) => listWindows(commute, now))
    .filter(({ end }) => now < end)
    .sort((a, b) => a.start - b.start);
  return windows.filter(({ start }) => start <= now).at(-1) ?? windows[0];
}
