import {
  type DaySeconds,
  formatServiceTime,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  padTwoDigits,
} from '@/core/time/time';
import { MAX_DAY_SECONDS } from '@/features/transit-data/data/field-guards';

export interface StopTime {
  readonly arrival: DaySeconds;
  readonly departure: DaySeconds;
}

const TIME_PATTERN = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;

/** Parses `H:MM` or `H:MM:SS`, up to 48:00. Returns undefined for anything else. */
export function parseTime(text: string): DaySeconds | undefined {
  const [, hours, minutes, seconds = 0] = TIME_PATTERN.exec(text) ?? [];
  const total = Number(hours) * HOUR_SECONDS + Number(minutes) * MINUTE_SECONDS + Number(seconds);
  return total <= MAX_DAY_SECONDS ? total : undefined;
}

export function formatTime(time: DaySeconds): string {
  const seconds = time % MINUTE_SECONDS;
  return formatServiceTime(time) + (seconds === 0 ? '' : `:${padTwoDigits(seconds)}`);
}

/** Parses `07:03`, or `07:03/07:05` for a train that arrives and then waits. */
export function parseStopTime(text: string): StopTime | undefined {
  const times = text.split('/').map(parseTime);
  const arrival = times[0];
  const departure = times.at(-1);
  if (times.length > 2 || arrival === undefined || departure === undefined) return undefined;
  return { arrival, departure };
}

export function formatStopTime({ arrival, departure }: StopTime): string {
  return [...new Set([arrival, departure])].map(formatTime).join('/');
}

/** Returns the index of the first stop whose time is before the preceding time, or -1. */
export function findBackwardStopIndex(stopTimes: readonly StopTime[]): number {
  return stopTimes.findIndex(
    ({ arrival, departure }, index) =>
      departure < arrival || arrival < (stopTimes[index - 1]?.departure ?? 0),
  );
}
