import { router } from 'expo-router';

import { getItineraryHref } from '@/core/navigation/routes';
import { getDepartureInstant, type Itinerary } from '@/features/routing/domain/itinerary';

import type { FinalWalk } from '../domain/plan-request';

/** For an itinerary over the transfer limit, the route redirects to the planner's two parts. */
export function openItinerary(itinerary: Itinerary, finalWalk?: FinalWalk): void {
  router.push(
    getItineraryHref({
      fromId: itinerary.fromId,
      toId: itinerary.toId,
      departAt: getDepartureInstant(itinerary),
      placeId: finalWalk?.place.id,
    }),
  );
}
