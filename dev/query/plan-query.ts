import { formatServiceTime, type LocalDate } from '@/core/time/time';
import { z } from '@/core/validation/zod';
import { findBestItinerary } from '@/features/routing/domain/find-itineraries';
import { listRides } from '@/features/routing/domain/itinerary';
import { getItineraryFare } from '@/features/routing/domain/itinerary-fare';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

const requestSchema = z.object({
  fromId: z.string(),
  toId: z.string(),
  departAt: z.iso.datetime({ offset: true }),
});

interface ItinerarySummary {
  readonly serviceDate: LocalDate;
  readonly departureTime: string;
  readonly arrivalTime: string;
  readonly transferCount: number;
  readonly lineIds: readonly string[];
  readonly fareCents: number | null;
  readonly isEstimate: boolean;
}

/** Returns the best itinerary with at most two transfers, or null when that day has none. */
export function answerQuery(
  data: TransitData,
  request: unknown,
): { itinerary: ItinerarySummary | null } {
  const { fromId, toId, departAt } = requestSchema.parse(request);
  const itinerary = findBestItinerary(data, {
    fromId: getStation(data, fromId).id,
    toId: getStation(data, toId).id,
    departAt: Date.parse(departAt),
  });
  if (itinerary === undefined) return { itinerary: null };
  return {
    itinerary: {
      serviceDate: itinerary.serviceDate,
      departureTime: formatServiceTime(itinerary.departure),
      arrivalTime: formatServiceTime(itinerary.arrival),
      transferCount: itinerary.transferCount,
      lineIds: listRides(itinerary).map((ride) => ride.lineId),
      fareCents: getItineraryFare(data, itinerary).totalCents ?? null,
      isEstimate: itinerary.isEstimate,
    },
  };
}
