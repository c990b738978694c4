import Accessibility from 'lucide-react-native/icons/accessibility';
import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Row } from '@/core/components/stack';
import { formatClockTime } from '@/core/time/time';
import { getBoardingStop, getExitStop, type RideLeg } from '@/features/routing/domain/itinerary';
import { listTransfers } from '@/features/routing/domain/transfers';
import { StopTimelineRow } from '@/features/routing/presentation/components/stop-timeline-row';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';

import { itineraryMessages } from '../../../messages/itinerary-messages';
import { NoteList } from '../../components/note-list';
import { formatDirection, joinSentences } from '../../format-trip';
import type { TripContext } from '../../trip-context';
import { getBikeNote, listSpokenNotes, listTransferNotes } from '../../trip-notes';
import { formatAccessWarning, listFacilityNotes } from './_access-notes';
import { IntermediateStops } from './_intermediate-stops';

interface RideProps {
  readonly trip: TripContext;
  readonly ride: RideLeg;
}

function BoardingRow({ trip, ride }: RideProps): ReactElement {
  const { data, itinerary, profile, language } = trip;
  const line = getLine(data, ride.lineId);
  const stop = getBoardingStop(ride);
  const station = getStation(data, stop.stationId);
  const time = formatClockTime(stop.departure);
  const direction = formatDirection(trip, ride);
  const previousLeg = itinerary.legs[itinerary.legs.indexOf(ride) - 1];
  // After a transfer within one station, the row above has already described that station.
  const isNewStation = previousLeg?.type !== 'ride';
  const warning = isNewStation ? formatAccessWarning(trip, station) : undefined;
  const stationNotes = isNewStation ? listFacilityNotes(trip, station) : [];
  const bikeNotes = profile.bike ? [getBikeNote(trip, ride)] : [];

  return (
    <StopTimelineRow
      time={time}
      title={isNewStation ? station.name : undefined}
      color={line.color}
      dot="major"
      above={previousLeg && 'walk'}
      below="ride"
      label={joinSentences([
        `${itineraryMessages[language].board(time, station.name)}: ${line.name}, ${direction}`,
        warning,
        ...listSpokenNotes([...stationNotes, ...bikeNotes]),
      ])}
    >
      <NoteList notes={stationNotes} />
      {warning !== undefined && <Banner icon={Accessibility} text={warning} />}
      <Row wraps>
        <LineBadge lineId={line.id} />
        <AppText variant="callout">{direction}</AppText>
      </Row>
      <NoteList notes={bikeNotes} />
    </StopTimelineRow>
  );
}

function ExitRow({ trip, ride }: RideProps): ReactElement {
  const { data, itinerary, finalWalk, language } = trip;
  const stop = getExitStop(ride);
  const station = getStation(data, stop.stationId);
  const time = formatClockTime(stop.arrival);
  const isDestination = itinerary.legs.at(-1) === ride && finalWalk === undefined;
  const transfer = listTransfers(data, itinerary).find((candidate) => candidate.ride === ride);
  const warning = formatAccessWarning(trip, station);
  const notes = [
    ...(transfer === undefined ? [] : listTransferNotes(trip, transfer, 'timeline')),
    ...listFacilityNotes(trip, station),
  ];

  return (
    <StopTimelineRow
      time={time}
      title={station.name}
      color={getLine(data, ride.lineId).color}
      dot={isDestination ? 'destination' : 'major'}
      above="ride"
      below={isDestination ? undefined : 'walk'}
      label={joinSentences([
        itineraryMessages[language].leave(time, station.name),
        warning,
        ...listSpokenNotes(notes),
      ])}
    >
      <NoteList notes={notes} />
      {warning !== undefined && <Banner icon={Accessibility} text={warning} />}
    </StopTimelineRow>
  );
}

export function RideRows(props: RideProps): ReactElement {
  return (
    <>
      <BoardingRow {...props} />
      <IntermediateStops {...props} />
      <ExitRow {...props} />
    </>
  );
}
