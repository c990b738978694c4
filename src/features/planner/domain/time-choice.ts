import {
  addLocalDays,
  DAY_MS,
  getLocalDate,
  type Instant,
  parseClockTime,
  toInstant,
} from '@/core/time/time';

import type { PlanTime } from './plan-request';

export const TIME_OPTIONS = ['now', 'depart', 'arrive', 'tomorrow'] as const;
export type TimeOption = (typeof TIME_OPTIONS)[number];
/** The options for which the rider picks a time. */
export type PickedTimeOption = Exclude<TimeOption, 'now'>;

/** An undefined `time` means now. */
export function getTimeOption(time: PlanTime | undefined, now: Instant): TimeOption {
  if (time === undefined) return 'now';
  const isTomorrow = getLocalDate(time.at) === addLocalDays(getLocalDate(now), 1);
  return time.type === 'depart' && isTomorrow ? 'tomorrow' : time.type;
}

/** Returns the time that results from picking `clockTime` (`HH:MM`) for `option`. */
export function applyPickedTime(
  current: PlanTime | undefined,
  option: PickedTimeOption,
  clockTime: string,
  now: Instant,
): PlanTime {
  const seconds = parseClockTime(clockTime);
  const todayAt = toInstant(getLocalDate(now), seconds);
  const currentDayAt = toInstant(getLocalDate(Math.max(current?.at ?? now, now)), seconds);
  switch (option) {
    case 'tomorrow':
      return { type: 'depart', at: todayAt + DAY_MS };
    case 'depart':
      // Changing only the time keeps a later day, such as the Monday offered on a Saturday night.
      return {
        type: 'depart',
        at: getTimeOption(current, now) === 'depart' ? currentDayAt : todayAt,
      };
    case 'arrive':
      // A deadline that has passed can only mean tomorrow's.
      return { type: 'arrive', at: currentDayAt < now ? currentDayAt + DAY_MS : currentDayAt };
  }
}
