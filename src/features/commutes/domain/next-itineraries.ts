import { type DepartureQuery, findItineraries } from '@/features/routing/domain/find-itineraries';
import type { Itinerary } from '@/features/routing/domain/itinerary';
import { MAX_TWO_PART_TRANSFER_COUNT } from '@/features/routing/domain/two-part-trip';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

/** Returns the next two itineraries, exceeding the transfer limit only when none is within it. */
export function findNextItineraries(
  data: TransitData,
  departureQuery: DepartureQuery,
): Itinerary[] {
  const query = { ...departureQuery, count: 2 };
  const itineraries = findItineraries(data, query);
  return itineraries.length > 0
    ? itineraries
    : findItineraries(data, { ...query, maxTransferCount: MAX_TWO_PART_TRANSFER_COUNT });
}
