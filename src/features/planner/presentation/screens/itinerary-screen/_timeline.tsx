import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconLabel } from '@/core/components/icon-label';
import { commonMessages } from '@/core/i18n/common-messages';
import { formatSpokenWalk, formatWalk } from '@/core/i18n/format';
import { formatClockTime } from '@/core/time/time';
import { StopTimelineRow } from '@/features/routing/presentation/components/stop-timeline-row';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { getFinalArrival } from '../../../domain/final-walk';
import { type AccessibleText, formatWalkLeg } from '../../format-trip';
import type { TripContext } from '../../trip-context';
import { RideRows } from './_ride-rows';

function WalkRow({ text, spoken }: AccessibleText): ReactElement {
  return (
    <StopTimelineRow time="" above="walk" below="walk" label={spoken}>
      <IconLabel icon={Footprints} text={text} />
    </StopTimelineRow>
  );
}

export function Timeline({ trip }: { readonly trip: TripContext }): ReactElement {
  const { data, itinerary, finalWalk, language } = trip;
  const { legs } = itinerary;
  const { estimate } = commonMessages[language];
  const origin = getStation(data, itinerary.fromId).name;
  const lastStation = getStation(data, itinerary.toId).name;
  const departure = formatClockTime(itinerary.departure);
  const arrival = formatClockTime(itinerary.arrival);
  const finalArrival = formatClockTime(getFinalArrival(itinerary, finalWalk));

  return (
    <View>
      {legs[0]?.type === 'walk' && (
        <StopTimelineRow
          time={departure}
          title={origin}
          label={`${departure}, ${origin}`}
          dot="major"
          below="walk"
        />
      )}
      {legs.map((leg, index) =>
        leg.type === 'ride' ? (
          <RideRows key={leg.tripId} trip={trip} ride={leg} />
        ) : (
          <WalkRow key={index} {...formatWalkLeg(trip, leg)} />
        ),
      )}
      {legs.at(-1)?.type === 'walk' && (
        <StopTimelineRow
          time={arrival}
          title={lastStation}
          label={`${arrival}, ${lastStation}, ${estimate}`}
          dot={finalWalk === undefined ? 'destination' : 'major'}
          above="walk"
          below={finalWalk && 'walk'}
        />
      )}
      {finalWalk !== undefined && (
        <>
          <WalkRow
            text={formatWalk(finalWalk, language)}
            spoken={formatSpokenWalk(finalWalk, language)}
          />
          <StopTimelineRow
            time={finalArrival}
            title={finalWalk.place.name}
            label={`${finalArrival}, ${finalWalk.place.name}, ${estimate}`}
            dot="destination"
            above="walk"
          />
        </>
      )}
    </View>
  );
}
