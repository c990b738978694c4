import { router } from 'expo-router';

import { getItineraryHref } from '@/core/navigation/routes';
import { getDepartureInstant, type Itinerary } from '@/features/routing/domain/itinerary';

export function openItinerary(itinerary: Itinerary): void {
  const { fromId, toId } = itinerary;
  router.push(getItineraryHref({ fromId, toId, departAt: getDepartureInstant(itinerary) }));
}
