import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { DividedList } from '@/core/components/divided-list';
import { SentenceView } from '@/core/components/sentence-view';
import { Column, Row } from '@/core/components/stack';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-theme';
import { useNow } from '@/core/time/use-now';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import {
  findNextDepartures,
  listStationDirections,
  type StationDirection,
} from '../../domain/station-board';
import { formatNextDepartures } from '../format-next-departures';
import { Countdown } from './countdown';

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  direction: { columnGap: spacing.md, rowGap: spacing.xxs },
});

function DepartureRow({ direction }: { readonly direction: StationDirection }): ReactElement {
  const data = useTransitData();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { towards } = useMessages(commonMessages);
  const { departure, captions, spokenParts, estimateLabel } = formatNextDepartures(
    findNextDepartures(data, direction, now),
    now,
    useLanguage(),
  );
  const terminusName = getStation(data, (departure ?? direction).terminusId).name;
  const lineName = getLine(data, direction.lineId).name;

  return (
    <SentenceView label={[lineName, `${towards} ${terminusName}`, ...spokenParts].join(', ')}>
      <Row stacksOnLargeText style={styles.row}>
        <Row isFlexible wraps style={styles.direction}>
          <LineBadge lineId={direction.lineId} />
          <Column isFlexible>
            <AppText variant="caption" tone="secondaryText">
              {towards}
            </AppText>
            <AppText weight="medium">{terminusName}</AppText>
          </Column>
        </Row>
        <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
          {departure !== undefined && <Countdown at={departure.at} />}
          <AppText variant="caption" tone="secondaryText">
            {captions.join(' · ')}
          </AppText>
          {estimateLabel !== undefined && (
            <AppText variant="caption" weight="semibold" tone="warning">
              {estimateLabel}
            </AppText>
          )}
        </Column>
      </Row>
    </SentenceView>
  );
}

/** The next trains from a station, one row for each line and direction. */
export function DepartureBoard({ stationId }: { readonly stationId: string }): ReactElement {
  return (
    <DividedList>
      {listStationDirections(useTransitData(), stationId).map((direction) => (
        <DepartureRow key={`${direction.lineId}/${direction.directionId}`} direction={direction} />
      ))}
    </DividedList>
  );
}
