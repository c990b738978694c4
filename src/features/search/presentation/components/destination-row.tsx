import Footprints from 'lucide-react-native/icons/footprints';
import TrainFront from 'lucide-react-native/icons/train-front';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { ListRow } from '@/core/components/list-row';
import { Row } from '@/core/components/stack';
import { formatList, formatSpokenWalk, formatWalk } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import type { Place, Station } from '@/features/transit-data/domain/timetable';
import { getLine } from '@/features/transit-data/domain/transit-data';
import { LineBadges } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { type Destination, findNearestStation } from '../../domain/destination';
import { searchMessages } from '../../messages';
import { formatPlaceKind, getPlaceIcon } from '../place-kind';

interface RowProps {
  /** The alias that the query matched. */
  readonly alias?: string;
  readonly onPress: () => void;
}

function useSpokenLines({ lineIds }: Station): string {
  const data = useTransitData();
  const names = formatList(
    lineIds.map((lineId) => getLine(data, lineId).shortName),
    useLanguage(),
  );
  return useMessages(searchMessages).lines(names, lineIds.length);
}

function joinParts(parts: readonly (string | undefined)[], separator: string): string {
  return parts.filter((part) => part !== undefined).join(separator);
}

function StationRow({
  station,
  alias,
  onPress,
}: RowProps & { readonly station: Station }): ReactElement {
  const details = [alias, useMessages(searchMessages).station, station.city];
  return (
    <ListRow
      icon={TrainFront}
      title={station.name}
      label={joinParts([station.name, ...details, useSpokenLines(station)], ', ')}
      onPress={onPress}
    >
      <Row wraps>
        <LineBadges lineIds={station.lineIds} />
        <AppText variant="caption" tone="secondaryText">
          {joinParts(details, ' · ')}
        </AppText>
      </Row>
    </ListRow>
  );
}

function PlaceRow({ place, alias, onPress }: RowProps & { readonly place: Place }): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const { station, walk } = useMemo(() => findNearestStation(data, place), [data, place]);
  const details = [alias, formatPlaceKind(place, language), place.city];
  const spokenAccess = [
    useMessages(searchMessages).nearestStation(station.name),
    useSpokenLines(station),
    formatSpokenWalk(walk, language),
  ];
  return (
    <ListRow
      icon={getPlaceIcon(place)}
      title={place.name}
      subtitle={joinParts(details, ' · ')}
      label={joinParts([place.name, ...details, ...spokenAccess], ', ')}
      onPress={onPress}
    >
      <Row wraps>
        <LineBadges lineIds={station.lineIds} />
        <AppText variant="label">{station.name}</AppText>
      </Row>
      <IconLabel icon={Footprints} text={formatWalk(walk, language)} />
    </ListRow>
  );
}

export function DestinationRow({
  destination,
  ...rowProps
}: RowProps & { readonly destination: Destination }): ReactElement {
  return destination.type === 'station' ? (
    <StationRow {...rowProps} station={destination.station} />
  ) : (
    <PlaceRow {...rowProps} place={destination.place} />
  );
}
