import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { getStationHref } from '@/core/navigation/routes';
import { StopTimelineRow } from '@/features/routing/presentation/components/stop-timeline-row';
import { findRiderStations } from '@/features/stations/domain/nearest-stations';
import { usePosition } from '@/features/stations/presentation/use-rider-station';
import type { Line, Station } from '@/features/transit-data/domain/timetable';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { lineMessages } from '../../../messages';

interface StationRowProps {
  readonly line: Line;
  readonly station: Station;
  readonly isNearest: boolean;
}

function StationRow({ line, station, isNearest }: StationRowProps): ReactElement {
  const data = useTransitData();
  const messages = useMessages(lineMessages);
  const isFirst = line.stationIds[0] === station.id;
  const isLast = line.stationIds.at(-1) === station.id;
  const connections = data.timetable.integrations
    .filter(({ fromLine, stationId }) => fromLine === line.id && stationId === station.id)
    .map(({ toLine, toStationId }) => ({
      line: getLine(data, toLine),
      walk:
        toStationId === station.id
          ? undefined
          : messages.walkTo(getStation(data, toStationId).name),
    }));
  const notes = [
    ...(isNearest ? [messages.nearestStation] : []),
    ...(station.isUnderground ? [messages.underground] : []),
  ];
  const spokenConnections = connections.flatMap((connection) => [
    messages.connectsTo(connection.line.name),
    ...(connection.walk === undefined ? [] : [connection.walk]),
  ]);

  return (
    <StopTimelineRow
      title={station.name}
      label={[station.name, ...notes, ...spokenConnections].join(', ')}
      color={line.color}
      dot={isFirst || isLast || connections.length > 0 ? 'major' : 'minor'}
      state={isNearest ? 'current' : 'upcoming'}
      above={isFirst ? undefined : 'ride'}
      below={isLast ? undefined : 'ride'}
      onPress={() => router.push(getStationHref(station.id))}
    >
      {notes.length > 0 && (
        <AppText variant="caption" tone="secondaryText">
          {notes.join(' · ')}
        </AppText>
      )}
      {connections.map((connection) => (
        <Row key={connection.line.id} wraps>
          <LineBadge lineId={connection.line.id} />
          {connection.walk !== undefined && <IconLabel icon={Footprints} text={connection.walk} />}
        </Row>
      ))}
    </StopTimelineRow>
  );
}

export function LineDiagram({ line }: { readonly line: Line }): ReactElement {
  const data = useTransitData();
  const position = usePosition();
  const nearestId = position && findRiderStations(data, position)[0]?.station.id;
  return (
    <View>
      {line.stationIds.map((stationId) => (
        <StationRow
          key={stationId}
          line={line}
          station={getStation(data, stationId)}
          isNearest={stationId === nearestId}
        />
      ))}
    </View>
  );
}
