import { useCallback, useSyncExternalStore } from 'react';

import { memoizeByObject } from '@/core/collections';
import type { Clock } from '@/core/devices/clock';
import { useDevices } from '@/core/devices/use-devices';

import { getLocalDate, type Instant, type LocalDate, MINUTE_MS } from './time';

/**
 * Changes on a whole minute, when a date or a time window starts, and again just after it, when
 * that minute's trains have left and countdowns drop.
 */
function getMinuteKey(instant: Instant): number {
  return Math.floor(instant / MINUTE_MS) + Math.ceil(instant / MINUTE_MS);
}

/** Returns a reader of the clock whose value is stable within a minute, as React requires. */
const getMinuteReader = memoizeByObject((clock: Clock) => {
  let snapshot = clock.now();
  return (): Instant => {
    const now = clock.now();
    if (getMinuteKey(now) !== getMinuteKey(snapshot)) snapshot = now;
    return snapshot;
  };
});

/** Re-renders only when the primitive that `select` derives from the time changes. */
export function useClockValue<Value extends string | number | boolean | undefined>(
  select: (now: Instant) => Value,
): Value {
  const { clock, lifecycle } = useDevices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stopTicks = clock.onTick(listener);
      // On resume the time is read at once, without waiting for the next tick.
      const stopLifecycleEvents = lifecycle.onActiveChange(listener);
      return () => {
        stopTicks();
        stopLifecycleEvents();
      };
    },
    [clock, lifecycle],
  );
  const readNow = getMinuteReader(clock);
  return useSyncExternalStore(subscribe, () => select(readNow()));
}

/** Re-renders every minute, so call it in the smallest component that shows the time. */
export function useNow(): Instant {
  return useClockValue((now) => now);
}

export function useToday(): LocalDate {
  return useClockValue(getLocalDate);
}
