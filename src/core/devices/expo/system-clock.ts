import type { Clock } from '@/core/devices/clock';
import { SECOND_MS } from '@/core/time/time';

/** All listeners share one interval, which runs only while there is a listener. */
export function createSystemClock(): Clock {
  const listeners = new Set<() => void>();
  let interval: ReturnType<typeof setInterval> | undefined;
  return {
    now: () => Date.now(),
    onTick: (listener) => {
      listeners.add(listener);
      interval ??= setInterval(() => listeners.forEach((notify) => notify()), SECOND_MS);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        clearInterval(interval);
        interval = undefined;
      };
    },
  };
}
