import { countDaysBetween, getLocalDate, type Instant, MINUTE_MS } from '@/core/time/time';

export type CountdownValue =
  | { readonly type: 'now' }
  | { readonly type: 'minutes'; readonly minutes: number }
  /** Later today, within the week, or so far ahead that a weekday would be ambiguous. */
  | { readonly type: 'time' | 'weekday' | 'date' };

/** Minutes are rounded down, so the rider never has less time than shown. */
export function getCountdownValue(at: Instant, now: Instant): CountdownValue {
  const minutes = Math.floor((at - now) / MINUTE_MS);
  if (minutes < 1) return { type: 'now' };
  if (minutes < 60) return { type: 'minutes', minutes };
  const dayCount = countDaysBetween(getLocalDate(now), getLocalDate(at));
  if (dayCount === 0) return { type: 'time' };
  return { type: dayCount < 7 ? 'weekday' : 'date' };
}
