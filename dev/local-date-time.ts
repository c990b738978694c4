import {
  formatInstantTime,
  getLocalDate,
  type Instant,
  parseClockTime,
  toInstant,
} from '@/core/time/time';

const LOCAL_DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::([0-5]\d))?$/;

/** Parses `YYYY-MM-DDTHH:MM[:SS]` at UTC−3; a space may replace the `T`. Undefined when invalid. */
export function parseLocalDateTime(text: string): Instant | undefined {
  const [, date, time, seconds = '0'] = LOCAL_DATE_TIME_PATTERN.exec(text.trim()) ?? [];
  if (date === undefined || time === undefined) return undefined;
  const instant = toInstant(date, parseClockTime(time) + Number(seconds));
  // `Date.parse` rolls a day such as February 30 over into the next month.
  return Number.isNaN(instant) || getLocalDate(instant) !== date ? undefined : instant;
}

export function formatLocalDateTime(instant: Instant): string {
  return `${getLocalDate(instant)} ${formatInstantTime(instant)}`;
}
