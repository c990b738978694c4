import type { PlanTime } from '../../../domain/plan-request';
import type { TripEnd } from './_use-trip-ends';

/** The changes to the request that an empty result can offer. */
export interface PlanActions {
  readonly pickEnd: (end: TripEnd) => void;
  readonly setStation: (end: TripEnd, stationId: string) => void;
  readonly setTime: (time: PlanTime) => void;
}
