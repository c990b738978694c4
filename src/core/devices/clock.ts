import type { Instant } from '@/core/time/time';

export interface Clock {
  readonly now: () => Instant;
  /** Calls `listener` about once a second while the app is open. Returns the unsubscribe function. */
  readonly onTick: (listener: () => void) => () => void;
}
