import { addLocalDays, toInstant } from '@/core/time/time';
import { type BikePermission, getBikePermission } from '@/features/bikes/domain/bike-permission';
import { findDayItinerary } from '@/features/routing/domain/day-itineraries';
import {
  getBoardingStop,
  type Itinerary,
  listRides,
  type RideLeg,
} from '@/features/routing/domain/itinerary';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

const SEARCH_DAY_COUNT = 7;

/** The rules restrict boarding, so each ride is checked at its own boarding time. */
export function getRideBikePermission(
  data: TransitData,
  { serviceDate }: Itinerary,
  ride: RideLeg,
): BikePermission {
  return getBikePermission(
    data,
    ride.lineId,
    toInstant(serviceDate, getBoardingStop(ride).departure),
  );
}

function listPermissions(data: TransitData, itinerary: Itinerary): BikePermission[] {
  return listRides(itinerary).map((ride) => getRideBikePermission(data, itinerary, ride));
}

/**
 * When a ride of `itinerary` forbids bikes, returns the next itinerary, within a week, on which
 * every ride allows them. A line without a published rule rules that out.
 */
export function findBikeAlternative(
  data: TransitData,
  itinerary: Itinerary,
): Itinerary | undefined {
  const permissions = listPermissions(data, itinerary);
  const isRuleMissing = permissions.some(({ day }) => day.rule === undefined);
  if (isRuleMissing || permissions.every(({ status }) => status !== 'no')) return undefined;

  const { fromId, toId } = itinerary;
  for (let dayOffset = 0; dayOffset < SEARCH_DAY_COUNT; dayOffset++) {
    const query = { fromId, toId, serviceDate: addLocalDays(itinerary.serviceDate, dayOffset) };
    let candidate = findDayItinerary(data, query, dayOffset === 0 ? itinerary.departure + 1 : 0);
    while (candidate !== undefined) {
      if (listPermissions(data, candidate).every(({ status }) => status === 'yes'))
        return candidate;
      candidate = findDayItinerary(data, query, candidate.departure + 1);
    }
  }
  return undefined;
}
