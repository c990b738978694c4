import type { WalkEstimate } from '@/core/geo/geo';
import type { Instant } from '@/core/time/time';

export interface PlanTime {
  readonly type: 'depart' | 'arrive';
  readonly at: Instant;
}

export interface PlanRequest {
  readonly fromId: string;
  readonly toId: string;
  readonly time: PlanTime;
  /** From `toId` to the place that is the destination. */
  readonly finalWalk?: WalkEstimate;
}
