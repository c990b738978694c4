import { router } from 'expo-router';

import { getItineraryHref, getPlannerHref } from '@/core/navigation/routes';
import { MAX_TRANSFER_COUNT } from '@/features/routing/domain/day-itineraries';
import { getDepartureInstant, type Itinerary } from '@/features/routing/domain/itinerary';

/** Opens the itinerary's detail, or the planner when it has to be offered in two parts. */
export function openItinerary(itinerary: Itinerary): void {
  const { fromId, toId, transferCount } = itinerary;
  const getHref = transferCount > MAX_TRANSFER_COUNT ? getPlannerHref : getItineraryHref;
  router.push(getHref({ fromId, toId, departAt: getDepartureInstant(itinerary) }));
}
