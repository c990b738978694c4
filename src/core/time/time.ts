import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar date in Ceará, as `YYYY-MM-DD`. Such strings compare chronologically. */
export type LocalDate = string;
/** Seconds from a service day's midnight. A trip that runs past midnight exceeds 86,400. */
export type DaySeconds = number;
/** Seven flags, indexed like `getWeekday`: Sunday is 0. */
export type WeekdayFlags = readonly boolean[];

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 86_400;
export const SUNDAY = 0;

/** Ceará is at UTC−3 all year. No other module applies this offset or reads the phone's zone. */
const UTC_OFFSET_MS = -3 * HOUR_MS;
/** The same zone, for native controls that take an IANA name. */
export const TIME_ZONE_NAME = 'America/Fortaleza';

export const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function getLocalDate(instant: Instant): LocalDate {
  return new Date(instant + UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the time of day of `instant`, from 0 to 86,400 exclusive, with its fraction. */
export function getDaySeconds(instant: Instant): DaySeconds {
  return ((instant + UTC_OFFSET_MS) % DAY_MS) / SECOND_MS;
}

export function toInstant(date: LocalDate, seconds: DaySeconds): Instant {
  // A date-only ISO string parses as UTC midnight.
  return Date.parse(date) - UTC_OFFSET_MS + seconds * SECOND_MS;
}

/** The inverse of `toInstant`: negative before `date`, and over 86,400 after it. */
export function toServiceSeconds(date: LocalDate, instant: Instant): DaySeconds {
  return (instant - toInstant(date, 0)) / SECOND_MS;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return addDays(new UTCDate(date), dayCount).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(new UTCDate(endDate), new UTCDate(startDate));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Parses `HH:MM`, whose hours may exceed 24. The caller validates `time`. */
export function parseClockTime(time: string): DaySeconds {
  return Number(time.slice(0, 2)) * HOUR_SECONDS + Number(time.slice(3, 5)) * MINUTE_SECONDS;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as `HH:MM` on the service day, so the hours may exceed 24. */
export function formatServiceTime(seconds: DaySeconds): string {
  const hours = Math.floor(seconds / HOUR_SECONDS);
  const minutes = Math.floor((seconds % HOUR_SECONDS) / MINUTE_SECONDS);
  return `${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;
}

/** Formats as a clock shows it: 24:19 becomes `00:19`. */
export function formatClockTime(seconds: DaySeconds): string {
  return formatServiceTime(seconds % DAY_SECONDS);
}

export function formatInstantTime(instant: Instant): string {
  return formatServiceTime(getDaySeconds(instant));
}

/** Formats as `dd/mm`. */
export function formatDayMonth(date: LocalDate): string {
  return `${date.slice(8, 10)}/${date.slice(5, 7)}`;
}

/** Formats `YYYY-MM-DD` as `dd/mm/yyyy`, and `YYYY-MM` as `mm/yyyy`. */
export function formatFullDate(date: string): string {
  return date.split('-').reverse().join('/');
}
