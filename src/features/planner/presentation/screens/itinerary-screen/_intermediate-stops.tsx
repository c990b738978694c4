import Accessibility from 'lucide-react-native/icons/accessibility';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import { sizes } from '@/core/theme/tokens';
import { formatClockTime } from '@/core/time/time';
import { getBoardingStop, getExitStop, type RideLeg } from '@/features/routing/domain/itinerary';
import { StopTimelineRow } from '@/features/routing/presentation/components/stop-timeline-row';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';

import { itineraryMessages } from '../../../messages/itinerary-messages';
import { countMinutes, formatAccessibleDuration, joinSentences } from '../../format-trip';
import type { TripContext } from '../../trip-context';
import { formatAccessWarning } from './_access-notes';

interface IntermediateStopsProps {
  readonly trip: TripContext;
  readonly ride: RideLeg;
}

/** The length of a ride, which expands to the stops between its ends. */
export function IntermediateStops({ trip, ride }: IntermediateStopsProps): ReactElement {
  const { data, profile, language } = trip;
  const messages = itineraryMessages[language];
  const [isExpanded, setIsExpanded] = useState(false);
  const rail = { color: getLine(data, ride.lineId).color, above: 'ride', below: 'ride' } as const;

  const stops = ride.stops.slice(1, -1).map(({ stationId, arrival }) => {
    const station = getStation(data, stationId);
    // Step-free mode flags only the stations at which the rider leaves or boards a train.
    const warning =
      profile.access === 'wheelchair' ? formatAccessWarning(trip, station) : undefined;
    return { station, time: formatClockTime(arrival), warning };
  });
  const flaggedCount = stops.filter(({ warning }) => warning !== undefined).length;
  const flaggedText = flaggedCount === 0 ? undefined : messages.flaggedStopCount(flaggedCount);
  const length = formatAccessibleDuration(
    countMinutes(getBoardingStop(ride).departure, getExitStop(ride).arrival),
    language,
    (duration) => `${messages.stopCount(ride.stops.length - 1)} · ${duration}`,
  );
  const isExpandable = stops.length > 0;

  return (
    <>
      <StopTimelineRow
        {...rail}
        time=""
        label={joinSentences([length.spoken, flaggedText])}
        aria-expanded={isExpanded}
        onPress={isExpandable ? () => setIsExpanded(!isExpanded) : undefined}
      >
        <Row gap="xs">
          <AppText variant="caption" tone="secondaryText">
            {length.text}
          </AppText>
          {isExpandable && (
            <AppIcon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={sizes.iconSmall}
              tone="secondaryText"
            />
          )}
        </Row>
        {flaggedText !== undefined && (
          <IconLabel icon={Accessibility} tone="warning" text={flaggedText} />
        )}
      </StopTimelineRow>
      {isExpanded &&
        stops.map(({ station, time, warning }) => (
          <StopTimelineRow
            {...rail}
            key={station.id}
            time={time}
            title={station.name}
            dot="minor"
            label={joinSentences([`${time}, ${station.name}`, warning])}
          >
            {warning !== undefined && (
              <IconLabel icon={Accessibility} tone="warning" text={warning} />
            )}
          </StopTimelineRow>
        ))}
    </>
  );
}
