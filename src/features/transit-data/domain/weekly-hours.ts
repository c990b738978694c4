import { type DaySeconds, getWeekday, type LocalDate } from '@/core/time/time';

import type { TimeWindow, WeeklyHours } from './rules';

/** Returns the windows of the weekday of `date` in time order, with those that touch merged. */
export function listDayWindows(hours: readonly WeeklyHours[], date: LocalDate): TimeWindow[] {
  const weekday = getWeekday(date);
  const windows = hours
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .flatMap((entry) => entry.windows)
    .sort((a, b) => a.from - b.from);

  const mergedWindows: TimeWindow[] = [];
  for (const window of windows) {
    const previous = mergedWindows.at(-1);
    if (previous === undefined || window.from > getWindowEnd(previous)) {
      mergedWindows.push(window);
    } else if (getWindowEnd(window) > getWindowEnd(previous)) {
      mergedWindows[mergedWindows.length - 1] = { from: previous.from, to: window.to };
    }
  }
  return mergedWindows;
}

/** Returns Infinity for a window that lasts until closing. */
export function getWindowEnd(window: TimeWindow): DaySeconds {
  return window.to ?? Infinity;
}

export function findWindow(
  windows: readonly TimeWindow[],
  seconds: DaySeconds,
): TimeWindow | undefined {
  return windows.find((window) => window.from <= seconds && seconds < getWindowEnd(window));
}
