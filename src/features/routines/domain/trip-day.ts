import { getLocalDate, type Instant } from '@/core/time/time';
import type { RouteQuery } from '@/features/routing/domain/day-itineraries';
import { findLastItinerary } from '@/features/routing/domain/find-itineraries';
import { findTripItineraries } from '@/features/routing/domain/find-trip-itineraries';
import { isWalkOnly, type Itinerary } from '@/features/routing/domain/itinerary';
import { MAX_TWO_PART_TRANSFER_COUNT } from '@/features/routing/domain/two-part-trip';
import { getLineService } from '@/features/timetable/domain/line-service';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import { hasRouteStations } from './trains';

/** What the timetable says about a trip from one instant on. */
export type TripDay =
  | { readonly status: 'trains'; readonly first: Itinerary; readonly later: readonly Itinerary[] }
  | { readonly status: 'walk'; readonly walk: Itinerary }
  | { readonly status: 'ended'; readonly last: Itinerary }
  | { readonly status: 'closed'; readonly operation?: SpecialOperation }
  | { readonly status: 'unpublished' | 'expired' | 'station_removed' };

const TRAIN_COUNT = 3;

function explainMissingTrains(data: TransitData, route: RouteQuery, departAt: Instant): TripDay {
  const { fromId, toId } = route;
  const serviceDate = getLocalDate(departAt);
  const maxTransferCount = MAX_TWO_PART_TRANSFER_COUNT;
  const last = findLastItinerary(data, { fromId, toId, serviceDate, maxTransferCount });
  if (last !== undefined) {
    return last.isEstimate ? { status: 'unpublished' } : { status: 'ended', last };
  }

  const ends = [getStation(data, fromId), getStation(data, toId)];
  for (const { lineIds } of ends) {
    const services = lineIds.map((lineId) => getLineService(data, lineId, serviceDate));
    if (services.every(({ status }) => status === 'closed')) {
      return {
        status: 'closed',
        operation: services.find(({ operation }) => operation)?.operation,
      };
    }
  }
  const statuses = data.timetable.lines
    .filter((line) => ends.some((station) => station.region === line.region))
    .map((line) => getLineService(data, line.id, serviceDate).status);
  if (statuses.includes('expired')) return { status: 'expired' };
  return { status: statuses.includes('unconfirmed') ? 'unpublished' : 'closed' };
}

export function findTripDay(data: TransitData, route: RouteQuery, departAt: Instant): TripDay {
  if (!hasRouteStations(data, route)) return { status: 'station_removed' };
  const [first, ...later] = findTripItineraries(data, {
    fromId: route.fromId,
    toId: route.toId,
    departAt,
    count: TRAIN_COUNT,
  });
  if (first === undefined) return explainMissingTrains(data, route, departAt);
  return isWalkOnly(first) ? { status: 'walk', walk: first } : { status: 'trains', first, later };
}
