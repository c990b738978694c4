import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getBoardingStop, getExitStop, listRides } from '@/features/routing/domain/itinerary';
import { getItineraryFare } from '@/features/routing/domain/itinerary-fare';
import { listTransfers } from '@/features/routing/domain/transfers';
import { getLineService } from '@/features/timetable/domain/line-service';
import type { SourceRef } from '@/features/transit-data/domain/source-ref';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';

import { itineraryMessages } from '../../../messages/itinerary-messages';
import type { TripContext } from '../../trip-context';

function listSources({
  data,
  itinerary,
  finalWalk,
  profile,
  language,
}: TripContext): [subject: string, sources: (SourceRef | undefined)[]][] {
  const subjects = itineraryMessages[language].sourceSubjects;
  const rides = listRides(itinerary);
  const accessStops =
    profile.access === 'none'
      ? []
      : rides.flatMap((ride) => [getBoardingStop(ride), getExitStop(ride)]);
  return [
    [
      subjects.timetable,
      rides.map(
        ({ lineId }) => getLineService(data, lineId, itinerary.serviceDate).service?.source,
      ),
    ],
    [subjects.fares, getItineraryFare(data, itinerary).charges.map(({ fare }) => fare?.source)],
    [
      subjects.transfers,
      listTransfers(data, itinerary).map(({ integration }) => integration?.source),
    ],
    [
      subjects.accessibility,
      accessStops.map(({ stationId }) => getStation(data, stationId).accessibilitySource),
    ],
    [subjects.place, [finalWalk && data.timetable.placeSource]],
  ];
}

export function TripSources({ trip }: { readonly trip: TripContext }): ReactElement {
  // Keyed by content, so that lines which share a source show it once.
  const entries = new Map<string, { subject: string; source: SourceRef }>();
  for (const [subject, sources] of listSources(trip)) {
    for (const source of sources) {
      if (source !== undefined) entries.set(JSON.stringify([subject, source]), { subject, source });
    }
  }
  return (
    <View>
      {[...entries].map(([key, entry]) => (
        <SourceLine key={key} {...entry} />
      ))}
    </View>
  );
}
