import type { WalkEstimate } from '@/core/geo/geo';
import { type Instant, MINUTE_MS } from '@/core/time/time';
import type { Place } from '@/features/transit-data/domain/timetable';

export interface PlanTime {
  readonly type: 'depart' | 'arrive';
  readonly at: Instant;
}

/** The walk from a trip's last station to the place that is its destination. */
export interface FinalWalk extends WalkEstimate {
  readonly place: Place;
}

export interface PlanRequest {
  readonly fromId: string;
  readonly toId: string;
  readonly time: PlanTime;
  readonly finalWalk?: FinalWalk;
  /** With a deadline, itineraries that leave before this instant are dropped. */
  readonly now?: Instant;
}

/** For a request with a deadline, returns when the trip must reach its last station. */
export function getStationDeadline({ time, finalWalk }: PlanRequest): Instant {
  return time.at - (finalWalk?.minutes ?? 0) * MINUTE_MS;
}
