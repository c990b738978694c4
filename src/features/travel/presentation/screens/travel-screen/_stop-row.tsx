import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { StopTimelineRow } from '@/features/routing/presentation/components/stop-timeline-row';
import type { TimelineRailProps } from '@/features/routing/presentation/components/timeline-rail';
import { getLine, getStation, type TransitData } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';

import { travelMessages } from '../../messages';
import type { TimelineStop } from './_timeline-stops';

interface StopRowProps {
  readonly data: TransitData;
  readonly stop: TimelineStop;
  readonly onPress: (stop: TimelineStop) => void;
}

function getRailProps(stop: TimelineStop): TimelineRailProps {
  const { state, stopIndex, rideIndex, isExit, isFinal } = stop;
  const above = state === 'upcoming' ? 'ride' : 'passed';
  const below = state === 'passed' ? 'passed' : 'ride';
  if (isFinal) return { state, dot: 'destination', above };
  if (isExit) return { state, dot: 'major', above, below: 'walk' };
  if (stopIndex > 0) return { state, dot: 'minor', above, below };
  return { state, dot: 'major', above: rideIndex === 0 ? undefined : 'walk', below };
}

export function StopRow({ data, stop, onPress }: StopRowProps): ReactElement {
  const { spokenCorrection } = useMessages(travelMessages);
  const { towards } = useMessages(commonMessages);
  const { ride, station, time, notes } = stop;
  const line = getLine(data, ride.lineId);
  const isConnection = stop.rideIndex > 0 && stop.stopIndex === 0 && stop.state !== 'passed';
  const direction = `${towards} ${getStation(data, ride.terminusId).name}`;
  const spokenParts = [
    station.name,
    time,
    ...(isConnection ? [line.name, direction] : []),
    ...notes,
  ];
  const noteText = notes.join(' · ');

  return (
    <StopTimelineRow
      {...getRailProps(stop)}
      color={line.color}
      time={time}
      title={station.name}
      label={`${spokenParts.filter(Boolean).join(', ')}. ${spokenCorrection}`}
      onPress={() => onPress(stop)}
    >
      {isConnection && (
        <Row wraps>
          <LineBadge lineId={line.id} />
          <AppText variant="callout">{direction}</AppText>
        </Row>
      )}
      {stop.hasPendingAlert && <IconLabel icon={BellRing} text={noteText} />}
      {!stop.hasPendingAlert && notes.length > 0 && (
        <AppText variant="caption" tone="secondaryText">
          {noteText}
        </AppText>
      )}
    </StopTimelineRow>
  );
}
