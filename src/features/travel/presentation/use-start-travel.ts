import { router } from 'expo-router';

import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { useNotices } from '@/core/notices/use-notices';
import { usePermissions } from '@/core/permissions/use-permissions';
import { isWalkOnly, type Itinerary } from '@/features/routing/domain/itinerary';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { followsItinerary } from '../domain/travel-session';
import { travelMessages } from './messages';
import type { ActiveTravel } from './service/travel-state';
import { useTravelService } from './use-travel';

/** Returns a function that starts travel mode for an itinerary with a ride, and opens its screen. */
export function useStartTravel(): (itinerary: Itinerary) => void {
  const service = useTravelService();
  const permissions = usePermissions();
  const { requestConfirmation } = useNotices();
  const messages = useMessages(travelMessages);

  function confirmReplacement({ data, session }: ActiveTravel): Promise<boolean> {
    return requestConfirmation({
      title: messages.replaceTitle,
      description: messages.replaceDescription(getStation(data, session.destinationId).name),
      confirmTitle: messages.replaceAction,
      cancelTitle: messages.keepAction,
    });
  }

  async function startTravel(itinerary: Itinerary): Promise<void> {
    if (isWalkOnly(itinerary)) return;
    const state = service.store.getState();
    if (state.status === 'active') {
      if (followsItinerary(state.session, itinerary)) return router.navigate(ROUTES.travel);
      if (!(await confirmReplacement(state))) return;
    }
    // A refusal does not block the trip: it then runs on the timetable, or alerts inside the app.
    if (permissions.notifications !== 'granted') await permissions.request('notifications');
    if (permissions.location !== 'granted') await permissions.request('location');
    await service.start(itinerary);
    router.navigate(ROUTES.travel);
  }

  return (itinerary) => void startTravel(itinerary);
}
