import type { Instant } from '@/core/time/time';

/** Parses `YYYY-MM-DD HH:MM[:SS]` at UTC−3, independently of the app's time module. */
export function parseInstant(dateTime: string): Instant {
  return Date.parse(`${dateTime.replace(' ', 'T')}-03:00`);
}
