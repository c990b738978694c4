import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { Row } from '@/core/components/stack';
import { commonMessages } from '@/core/i18n/common-messages';
import type { Language } from '@/core/i18n/messages';
import { useLanguage } from '@/core/i18n/use-messages';
import { getPlannerHref, getStationHref } from '@/core/navigation/routes';
import { formatClockTime, type Instant } from '@/core/time/time';
import { useTimedValue } from '@/core/time/use-timed-value';
import { useProfile } from '@/features/profile/presentation/use-profile';
import { isWalkOnly } from '@/features/routing/domain/itinerary';
import {
  SAVED_STATION_KINDS,
  SavedStationButton,
  type SavedStationKind,
  useSavedStation,
} from '@/features/search/presentation/components/saved-station-button';
import { useRiderStations } from '@/features/stations/presentation/use-rider-station';
import { timetableMessages } from '@/features/timetable/messages';
import { getStation, type TransitData } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { getSavedStationTrip, type SavedStationTrip } from '../../domain/saved-station-trip';
import { commuteCardMessages } from '../../messages';
import { openItinerary } from '../open-itinerary';

function formatTrip(
  data: TransitData,
  trip: SavedStationTrip,
  language: Language,
): string | undefined {
  const messages = commuteCardMessages[language];
  if (trip.status === 'no_route') return undefined;
  if (trip.status === 'nearby') return messages.nearby;
  if (trip.status === 'no_train') {
    const { type } = trip.reason;
    const isUnknown = type === 'unpublished' || type === 'expired';
    return isUnknown ? timetableMessages[language][type] : messages.noTrain;
  }

  const { itinerary, isOriginAssumed } = trip;
  const time = formatClockTime(itinerary.arrival);
  const text = isOriginAssumed
    ? messages.arrivesFrom(time, getStation(data, itinerary.fromId).name)
    : messages.arrives(time);
  const isEstimate = itinerary.isEstimate || isWalkOnly(itinerary);
  return isEstimate ? `${text} (${commonMessages[language].estimate})` : text;
}

function openTrip(trip: SavedStationTrip, toId: string): void {
  if (trip.status === 'found') openItinerary(trip.itinerary);
  else if (trip.status === 'nearby') router.push(getStationHref(toId));
  else
    router.push(
      getPlannerHref({ fromId: trip.status === 'no_train' ? trip.fromId : undefined, toId }),
    );
}

function ArrivalButton({ kind }: { readonly kind: SavedStationKind }): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const profile = useProfile();
  const riderStations = useRiderStations();
  const destination = useSavedStation(kind);
  const trip = useTimedValue(
    useCallback(
      (now: Instant): SavedStationTrip =>
        destination === undefined
          ? { status: 'no_route' }
          : getSavedStationTrip(data, { destination, riderStations, profile }, now),
      [data, destination, riderStations, profile],
    ),
  );
  return (
    <SavedStationButton
      kind={kind}
      detail={formatTrip(data, trip, language)}
      onOpen={({ id }) => openTrip(trip, id)}
    />
  );
}

/** Each button shows when the rider would arrive, and opens that itinerary. */
export function HomeWorkButtons(): ReactElement {
  return (
    <Row align="stretch" stacksOnLargeText>
      {SAVED_STATION_KINDS.map((kind) => (
        <ArrivalButton key={kind} kind={kind} />
      ))}
    </Row>
  );
}
