import { type Instant, MINUTE_MS } from '@/core/time/time';
import type { RouteQuery } from '@/features/routing/domain/day-itineraries';
import { findTripItineraries } from '@/features/routing/domain/find-trip-itineraries';
import {
  getArrivalInstant,
  getDepartureInstant,
  isWalkOnly,
} from '@/features/routing/domain/itinerary';
import { findItineraryOperation } from '@/features/routing/domain/itinerary-operation';
import { listRemainingDepartures } from '@/features/timetable/domain/departures';
import { findUnconfirmedOperation } from '@/features/timetable/domain/line-service';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

/** A trip between two stations or, without `toId`, the departures of one line to one terminus. */
export interface TrainRoute {
  readonly fromId: string;
  readonly toId?: string;
  readonly lineId?: string;
  readonly terminusId?: string;
}

/** Both instants are whole minutes, as riders see them. */
export interface Train {
  readonly departAt: Instant;
  /** Absent for a route without `toId`. */
  readonly arriveAt?: Instant;
  readonly isEstimate: boolean;
  /** The operation, such as an early closing, that makes the train an estimate. */
  readonly operation?: SpecialOperation;
}

/** A train further than this from the expected time counts as another train. */
export const MAX_TRAIN_SHIFT_MS = 30 * MINUTE_MS;

export function floorToMinute(instant: Instant): Instant {
  return instant - (instant % MINUTE_MS);
}

/** False when a station of the saved `route` has left the data. */
export function hasRouteStations(data: TransitData, route: TrainRoute): boolean {
  return [route.fromId, route.toId, route.terminusId].every(
    (stationId) => stationId === undefined || data.stationsById.has(stationId),
  );
}

function* listTripTrains(data: TransitData, route: RouteQuery, startAt: Instant): Generator<Train> {
  let [itinerary] = findTripItineraries(data, { ...route, departAt: startAt, count: 1 });
  while (itinerary !== undefined && !isWalkOnly(itinerary)) {
    const departAt = floorToMinute(getDepartureInstant(itinerary));
    const arriveAt = floorToMinute(getArrivalInstant(itinerary));
    const operation = findItineraryOperation(data, itinerary);
    yield { departAt, arriveAt, isEstimate: itinerary.isEstimate, operation };
    [itinerary] = findTripItineraries(data, { ...route, departAt: departAt + MINUTE_MS, count: 1 });
  }
}

/** Lazily yields the trains from `startAt` to the end of its service day. */
export function* listTrains(
  data: TransitData,
  route: TrainRoute,
  startAt: Instant,
): Generator<Train> {
  if (!hasRouteStations(data, route)) return;
  const { fromId, toId, lineId } = route;
  if (toId !== undefined) {
    yield* listTripTrains(data, { fromId, toId }, startAt);
    return;
  }
  const departures = listRemainingDepartures(data, { stationId: fromId, lineId }, startAt);
  for (const departure of departures) {
    if (departure.terminusId !== route.terminusId) continue;
    const operation = findUnconfirmedOperation(data, [departure.lineId], departure.serviceDate);
    yield { departAt: floorToMinute(departure.at), isEstimate: departure.isEstimate, operation };
  }
}

/** Finds a train again in `data`, by time: trip ids do not survive a new timetable. */
export function findClosestTrain(
  data: TransitData,
  route: TrainRoute,
  departAt: Instant,
): Train | undefined {
  const [next] = listTrains(data, route, departAt);
  const nextShift = next === undefined ? Infinity : next.departAt - departAt;
  if (nextShift === 0) return next;

  // On a tie the earlier train wins, so that the rider misses neither.
  let earlier: Train | undefined;
  for (const train of listTrains(data, route, departAt - Math.min(nextShift, MAX_TRAIN_SHIFT_MS))) {
    if (train.departAt >= departAt) break;
    earlier = train;
  }
  return earlier ?? (nextShift <= MAX_TRAIN_SHIFT_MS ? next : undefined);
}
