import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pointer from 'lucide-react-native/icons/pointer';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconLabel } from '@/core/components/icon-label';
import { Column } from '@/core/components/stack';
import { useDevices } from '@/core/devices/use-devices';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useNotices } from '@/core/notices/use-notices';
import { StopTimelineRow } from '@/features/routing/presentation/components/stop-timeline-row';

import { travelMessages } from '../../messages';
import type { ActiveTravel } from '../../service/travel-state';
import { useTravelService } from '../../use-travel';
import { StopRow } from './_stop-row';
import { listTimelineStops, type TimelineStop } from './_timeline-stops';

/** The stops from the current one on. Passed stops stay folded until the rider needs to tap one. */
export function TripTimeline({ travel }: { readonly travel: ActiveTravel }): ReactElement {
  const messages = useMessages(travelMessages);
  const { dispatch } = useTravelService();
  const { haptics } = useDevices();
  const { requestConfirmation, showMessage } = useNotices();
  const [isExpanded, setIsExpanded] = useState(false);
  const stops = listTimelineStops(travel, useLanguage());
  const hiddenCount = isExpanded ? 0 : stops.filter(({ state }) => state === 'passed').length;

  function confirmStop({ station }: TimelineStop): Promise<boolean> {
    return requestConfirmation({
      title: messages.confirmStation(station.name),
      description: messages.confirmStationDescription,
      confirmTitle: messages.confirmStationAction,
    });
  }

  async function correctPosition(stop: TimelineStop): Promise<void> {
    const { rideIndex, stopIndex } = stop;
    // An accidental tap must not end a ride whose alert the rider relies on.
    const endsRide = stop.isExit || rideIndex > travel.session.rideIndex;
    if (endsRide && !(await confirmStop(stop))) return;
    haptics.playSelection();
    await dispatch({ type: 'correction', stop: { rideIndex, stopIndex } });
    setIsExpanded(false);
    if (!endsRide) showMessage(messages.corrected(stop.station.name));
  }

  return (
    <Column gap="sm">
      <Column align="center">
        <IconLabel icon={Pointer} text={messages.correctionHint} />
      </Column>
      <View>
        {hiddenCount > 0 && (
          <StopTimelineRow
            time={stops[0]?.time === undefined ? undefined : ''}
            above="passed"
            below="passed"
            label={messages.showEarlier(hiddenCount)}
            aria-expanded={false}
            onPress={() => setIsExpanded(true)}
          >
            <IconLabel
              icon={ChevronUp}
              text={messages.showEarlier(hiddenCount)}
              variant="callout"
            />
          </StopTimelineRow>
        )}
        {stops.slice(hiddenCount).map((stop) => (
          <StopRow
            key={`${stop.rideIndex} ${stop.stopIndex}`}
            data={travel.data}
            stop={stop}
            onPress={(pressed) => void correctPosition(pressed)}
          />
        ))}
      </View>
    </Column>
  );
}
