import type { WeekdayFlags } from '@/core/time/time';

export interface Commute {
  readonly id: string;
  /** Either station may have left the data since the commute was saved. */
  readonly fromId: string;
  readonly toId: string;
  /** `HH:MM`. */
  readonly windowStart: string;
  /** `HH:MM`, inclusive. Earlier than `windowStart` when the window crosses midnight. */
  readonly windowEnd: string;
  /** The days on which the window starts. */
  readonly weekdays: WeekdayFlags;
}
