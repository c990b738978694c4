import { findUnconfirmedOperation } from '@/features/timetable/domain/line-service';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { type Itinerary, listRides } from './itinerary';

/** Returns the operation, such as an early closing, that makes `itinerary` an estimate. */
export function findItineraryOperation(
  data: TransitData,
  itinerary: Itinerary,
): SpecialOperation | undefined {
  const lineIds = listRides(itinerary).map(({ lineId }) => lineId);
  return findUnconfirmedOperation(data, lineIds, itinerary.serviceDate);
}
