import { getItem } from '@/core/collections';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { findDayItinerary, MAX_TRANSFER_COUNT } from './day-itineraries';
import { getBoardingStop, type Itinerary, listRides } from './itinerary';

/** Two parts at the transfer limit, and the transfer between them. */
export const MAX_TWO_PART_TRANSFER_COUNT = 2 * MAX_TRANSFER_COUNT + 1;

/**
 * Splits an itinerary that exceeds the transfer limit at its middle transfer. Each part is the
 * best itinerary from its own departure, so it opens like any other result.
 */
export function splitItinerary(data: TransitData, itinerary: Itinerary): Itinerary[] {
  const { fromId, toId, serviceDate } = itinerary;
  const rides = listRides(itinerary);
  const middleStop = getBoardingStop(getItem(rides, Math.floor(rides.length / 2)));
  const middleId = middleStop.stationId;
  return [
    findDayItinerary(data, { fromId, toId: middleId, serviceDate }, itinerary.departure),
    findDayItinerary(data, { fromId: middleId, toId, serviceDate }, middleStop.departure),
  ].filter((part) => part !== undefined);
}
