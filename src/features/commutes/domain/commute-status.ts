import {
  getLocalDate,
  HOUR_MS,
  type Instant,
  type LocalDate,
  MINUTE_SECONDS,
} from '@/core/time/time';
import { findTripItineraries } from '@/features/routing/domain/find-trip-itineraries';
import {
  getDepartureInstant,
  isWalkOnly,
  type Itinerary,
  listRides,
} from '@/features/routing/domain/itinerary';
import {
  explainNoTrain,
  findLastTripItinerary,
  findResumingItinerary,
  type NoTrainReason,
} from '@/features/routing/domain/no-train';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { Commute } from './commute';
import { type CommuteWindow, findCommuteWindow } from './commute-window';

export interface CommuteRoute {
  readonly fromId: string;
  readonly toId: string;
}

/** Inside a window. */
export interface ActiveCommute {
  readonly status: 'active';
  readonly route: CommuteRoute;
  readonly next: Itinerary;
  readonly following?: Itinerary;
  /** The day's last departure that completes the trip, once it is near. */
  readonly lastDepartureAt?: Instant;
}

/** Outside every window: `next` is the first itinerary of the next one. */
export interface UpcomingCommute {
  readonly status: 'upcoming';
  readonly route: CommuteRoute;
  readonly next: Itinerary;
}

/** Between two stations that are linked on foot. */
export interface WalkingCommute {
  readonly status: 'walk';
  readonly route: CommuteRoute;
  readonly minutes: number;
}

export interface CommuteWithoutTrain {
  readonly status: 'no_train';
  readonly route: CommuteRoute;
  readonly date: LocalDate;
  readonly reason: NoTrainReason;
  /** The first itinerary of the next day on which the trip is possible. */
  readonly resuming?: Itinerary;
}

export type CommuteStatus =
  | { readonly status: 'station_removed' }
  | WalkingCommute
  | ActiveCommute
  | UpcomingCommute
  | CommuteWithoutTrain;

const LAST_TRAIN_WARNING_MS = HOUR_MS;

function getRouteStatus(
  data: TransitData,
  route: CommuteRoute,
  { start, end }: CommuteWindow,
  now: Instant,
): CommuteStatus {
  const date = getLocalDate(start);
  const [next, following] = findTripItineraries(data, {
    ...route,
    departAt: Math.max(start, now),
    count: 2,
  });
  // After midnight the next train may be the morning's first, which is of no use to this window.
  if (next === undefined || (next.serviceDate > date && getDepartureInstant(next) >= end)) {
    const reason = explainNoTrain(data, { ...route, serviceDate: date });
    return {
      status: 'no_train',
      route,
      date,
      reason,
      resuming: findResumingItinerary(data, route, date, now),
    };
  }
  if (isWalkOnly(next)) {
    return { status: 'walk', route, minutes: (next.arrival - next.departure) / MINUTE_SECONDS };
  }
  if (now < start) return { status: 'upcoming', route, next };

  const last = findLastTripItinerary(data, { ...route, serviceDate: next.serviceDate });
  const lastAt = last && getDepartureInstant(last);
  const isLastNear =
    lastAt !== undefined && (following === undefined || lastAt - now <= LAST_TRAIN_WARNING_MS);
  return {
    status: 'active',
    route,
    next,
    following,
    lastDepartureAt: isLastNear ? lastAt : undefined,
  };
}

/** Decides what the commute card shows for `window`, in its direction or the opposite one. */
export function getCommuteStatus(
  data: TransitData,
  window: CommuteWindow,
  now: Instant,
  isReversed = false,
): CommuteStatus {
  const { fromId, toId } = window.commute;
  if (!data.stationsById.has(fromId) || !data.stationsById.has(toId)) {
    return { status: 'station_removed' };
  }
  const route = isReversed ? { fromId: toId, toId: fromId } : { fromId, toId };
  return getRouteStatus(data, route, window, now);
}

/** Returns the lines of the commute's next itinerary, or none when its window has no train. */
export function listCommuteLineIds(data: TransitData, commute: Commute, now: Instant): string[] {
  const window = findCommuteWindow([commute], now);
  const status = window && getCommuteStatus(data, window, now);
  const hasTrain = status?.status === 'active' || status?.status === 'upcoming';
  return hasTrain ? listRides(status.next).map(({ lineId }) => lineId) : [];
}
