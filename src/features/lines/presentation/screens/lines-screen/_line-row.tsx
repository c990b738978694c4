import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections';
import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getLineHref } from '@/core/navigation/routes';
import { spacing } from '@/core/theme/tokens';
import { useNow } from '@/core/time/use-now';
import type { Line } from '@/features/transit-data/domain/timetable';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { getLineDay } from '../../../domain/line-day';
import { lineMessages } from '../../../messages';
import { LineStatus } from '../../components/line-status';
import { formatLineDay, formatSpokenLineDay } from '../../format-line-day';

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });

export function LineRow({ line }: { readonly line: Line }): ReactElement {
  const data = useTransitData();
  const messages = useMessages(lineMessages);
  const now = useNow();
  const dayText = formatLineDay(getLineDay(data, line.id, now), now, useLanguage());
  const { stationIds } = line;
  const firstName = getStation(data, getItem(stationIds, 0)).name;
  const lastName = getStation(data, getItem(stationIds, stationIds.length - 1)).name;
  const label = [
    line.name,
    messages.spokenTermini(firstName, lastName),
    formatSpokenLineDay(dayText),
  ];

  return (
    <Touchable
      label={label.join(', ')}
      onPress={() => router.push(getLineHref(line.id))}
      style={styles.row}
    >
      <Row>
        <Column isFlexible gap="xs">
          <Row wraps>
            <LineBadge lineId={line.id} />
            <AppText variant="caption" tone="secondaryText">
              {`${messages.modes[line.mode]} · ${messages.stationCount(stationIds.length)}`}
            </AppText>
          </Row>
          <AppText weight="medium">{`${firstName} – ${lastName}`}</AppText>
          <LineStatus {...dayText} />
        </Column>
        <AppIcon icon={ChevronRight} tone="secondaryText" />
      </Row>
    </Touchable>
  );
}
