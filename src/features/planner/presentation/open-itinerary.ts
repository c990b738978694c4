import { router } from 'expo-router';

import { getItineraryHref, getPlannerHref } from '@/core/navigation/routes';
import { MAX_TRANSFER_COUNT } from '@/features/routing/domain/day-itineraries';
import { getDepartureInstant, type Itinerary } from '@/features/routing/domain/itinerary';

import type { FinalWalk } from '../domain/plan-request';

/** An itinerary over the transfer limit opens in the planner, which offers it in two parts. */
export function openItinerary(itinerary: Itinerary, finalWalk?: FinalWalk): void {
  const getHref = itinerary.transferCount > MAX_TRANSFER_COUNT ? getPlannerHref : getItineraryHref;
  router.push(
    getHref({
      fromId: itinerary.fromId,
      toId: itinerary.toId,
      departAt: getDepartureInstant(itinerary),
      placeId: finalWalk?.place.id,
    }),
  );
}
