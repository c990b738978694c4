import type { AppLifecycle } from '@/core/devices/app-lifecycle';
import type { Clock } from '@/core/devices/clock';
import { type Instant, SECOND_MS } from '@/core/time/time';

import { createEmitter } from './emitter';

export interface FakeClock extends Clock {
  readonly setNow: (now: Instant) => void;
  readonly advance: (milliseconds: number) => void;
  readonly isRunning: () => boolean;
  /** A running clock follows real time from its current value and ticks every second. */
  readonly setRunning: (isRunning: boolean) => void;
  /** Like `onTick`, but also fires while the app is inactive, as the operating system's clock does. */
  readonly onChange: (listener: () => void) => () => void;
  /** Removes the `onTick` listeners only. */
  readonly removeListeners: () => void;
}

/** The clock starts frozen at `initialNow`. */
export function createFakeClock(
  initialNow: Instant,
  lifecycle: Pick<AppLifecycle, 'isActive'>,
): FakeClock {
  const changes = createEmitter();
  const ticks = createEmitter();
  let anchor = { simulated: initialNow, real: Date.now() };
  let interval: ReturnType<typeof setInterval> | undefined;

  function getNow(): Instant {
    return anchor.simulated + (interval === undefined ? 0 : Date.now() - anchor.real);
  }

  function emitChange(): void {
    changes.emit();
    if (lifecycle.isActive()) ticks.emit();
  }

  function setNow(now: Instant): void {
    anchor = { simulated: now, real: Date.now() };
    emitChange();
  }

  return {
    now: getNow,
    onTick: ticks.subscribe,
    setNow,
    advance: (milliseconds) => setNow(getNow() + milliseconds),
    isRunning: () => interval !== undefined,
    setRunning: (isRunning) => {
      const now = getNow();
      clearInterval(interval);
      interval = isRunning ? setInterval(emitChange, SECOND_MS) : undefined;
      setNow(now);
    },
    onChange: changes.subscribe,
    removeListeners: ticks.removeListeners,
  };
}
