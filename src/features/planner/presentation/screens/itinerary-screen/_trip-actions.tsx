import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Navigation from 'lucide-react-native/icons/navigation';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';

import { Button } from '@/core/components/button';
import { Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { getPlannerHref, getRoutineEditorHref } from '@/core/navigation/routes';
import { formatClockTime, HOUR_MS, type Instant } from '@/core/time/time';
import { useClockValue } from '@/core/time/use-now';
import { ReminderDialog } from '@/features/routines/presentation/components/reminder-dialog';
import {
  getArrivalInstant,
  getDepartureInstant,
  type Itinerary,
} from '@/features/routing/domain/itinerary';
import { useStartTravel } from '@/features/travel/presentation/use-start-travel';

import { toReminderDeparture } from '../../../domain/reminder-departure';
import { itineraryMessages } from '../../../messages/itinerary-messages';
import type { TripContext } from '../../trip-context';

/** Travel mode keeps the GPS on, so a trip further away than this gets a reminder instead. */
const MAX_TRAVEL_LEAD_MS = 3 * HOUR_MS;

function getTripPhase(itinerary: Itinerary, now: Instant): 'distant' | 'current' | 'finished' {
  if (now > getArrivalInstant(itinerary)) return 'finished';
  return getDepartureInstant(itinerary) - now > MAX_TRAVEL_LEAD_MS ? 'distant' : 'current';
}

export function TripActions({ trip }: { readonly trip: TripContext }): ReactElement {
  const { itinerary, finalWalk } = trip;
  const { fromId, toId } = itinerary;
  const messages = useMessages(itineraryMessages);
  const startTravel = useStartTravel();
  const phase = useClockValue((now) => getTripPhase(itinerary, now));
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  const departTime = formatClockTime(itinerary.departure);

  const mainActions = {
    distant: { icon: Bell, title: messages.remindMe, onPress: () => setIsReminderOpen(true) },
    current: {
      icon: Navigation,
      title: messages.startTravel,
      label: messages.startTravelLabel,
      onPress: () => startTravel(itinerary),
    },
    finished: {
      icon: RotateCw,
      title: messages.planAgain,
      onPress: () => router.replace(getPlannerHref({ fromId, toId, placeId: finalWalk?.place.id })),
    },
  };
  return (
    <Row align="stretch" stacksOnLargeText>
      <Button isFlexible {...mainActions[phase]} />
      <Button
        isFlexible
        variant="secondary"
        title={messages.saveRoutine}
        onPress={() => router.push(getRoutineEditorHref({ fromId, toId, departTime }))}
      />
      {isReminderOpen && (
        <ReminderDialog
          departure={toReminderDeparture(itinerary)}
          onClose={() => setIsReminderOpen(false)}
        />
      )}
    </Row>
  );
}
