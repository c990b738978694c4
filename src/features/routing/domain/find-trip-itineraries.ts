import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { type DepartureQuery, findItineraries } from './find-itineraries';
import type { Itinerary } from './itinerary';
import { MAX_TWO_PART_TRANSFER_COUNT } from './two-part-trip';

/** Like `findItineraries`, but exceeds the transfer limit when no itinerary is within it. */
export function findTripItineraries(
  data: TransitData,
  query: DepartureQuery & { readonly count: number },
): Itinerary[] {
  const itineraries = findItineraries(data, query);
  return itineraries.length > 0
    ? itineraries
    : findItineraries(data, { ...query, maxTransferCount: MAX_TWO_PART_TRANSFER_COUNT });
}
