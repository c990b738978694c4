import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { SentenceView } from '@/core/components/sentence-view';
import { Row } from '@/core/components/stack';
import { formatMoney } from '@/core/i18n/format';
import { useMessages } from '@/core/i18n/use-messages';
import { sizes, spacing } from '@/core/theme/tokens';
import { useToday } from '@/core/time/use-now';
import type { TransferPrice } from '@/features/fares/domain/transfer-prices';
import { fareMessages } from '@/features/fares/messages';
import { isFareWaived } from '@/features/transit-data/domain/fare-waiver';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  lines: { flexShrink: 1 },
});

export function TransferRow({ transfer }: { readonly transfer: TransferPrice }): ReactElement {
  const data = useTransitData();
  const today = useToday();
  const messages = useMessages(fareMessages);
  const { fromLine, toLine, stationId, toStationId, isTwoWay } = transfer;
  const stationName = getStation(data, stationId).name;
  const location =
    stationId === toStationId
      ? messages.atStation(stationName)
      : messages.walkBetween(stationName, getStation(data, toStationId).name);
  const boardedLineIds = isTwoWay ? [fromLine, toLine] : [toLine];
  const isWaived = boardedLineIds.every((lineId) => isFareWaived(data, lineId, today));
  const paidText = isWaived ? messages.transferWaivedToday : formatMoney(transfer.priceCents);
  const price = transfer.paid ? paidText : messages.free;
  const formatLabel = isTwoWay ? messages.spokenTwoWayTransfer : messages.spokenTransfer;
  const label = formatLabel(
    getLine(data, fromLine).shortName,
    getLine(data, toLine).shortName,
    location,
    price,
  );
  return (
    <SentenceView label={label} style={styles.row}>
      <Row justify="space-between" wraps>
        <Row gap="xs" wraps style={styles.lines}>
          <LineBadge lineId={fromLine} />
          <AppIcon icon={isTwoWay ? ArrowLeftRight : ArrowRight} size={sizes.iconSmall} />
          <LineBadge lineId={toLine} />
        </Row>
        <AppText variant="label" tone={transfer.paid && !isWaived ? 'text' : 'success'}>
          {price}
        </AppText>
      </Row>
      <AppText variant="caption" tone="secondaryText">
        {location}
      </AppText>
    </SentenceView>
  );
}
