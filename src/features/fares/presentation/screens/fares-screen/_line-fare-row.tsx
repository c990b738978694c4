import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { SentenceView } from '@/core/components/sentence-view';
import { Row } from '@/core/components/stack';
import { capitalizeText, formatMoney } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { useToday } from '@/core/time/use-now';
import { fareMessages } from '@/features/fares/messages';
import { formatPaymentMethods } from '@/features/fares/presentation/format-payment-methods';
import { isFareWaived } from '@/features/transit-data/domain/fare-waiver';
import type { Fare } from '@/features/transit-data/domain/rules';
import type { Line } from '@/features/transit-data/domain/timetable';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

interface LineFareRowProps {
  readonly line: Line;
  /** Absent when none is published. */
  readonly fare: Fare | undefined;
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  prices: { flexShrink: 1 },
});

export function LineFareRow({ line, fare }: LineFareRowProps): ReactElement {
  const data = useTransitData();
  const today = useToday();
  const language = useLanguage();
  const messages = useMessages(fareMessages);

  const isPaid = fare !== undefined && fare.fullCents > 0;
  const unpaidText = fare === undefined ? messages.noFare : messages.free;
  const price = isPaid ? formatMoney(fare.fullCents) : unpaidText;
  const halfPrice = isPaid ? messages.halfFare(formatMoney(fare.halfCents)) : '';
  const payment = isPaid ? capitalizeText(formatPaymentMethods(fare, language)) : '';
  const change =
    fare?.maxChangeCents === undefined ? '' : messages.maxChange(formatMoney(fare.maxChangeCents));
  const notes = `${change} ${fare?.note?.[language] ?? ''}`.trim();
  const isWaived = isPaid && isFareWaived(data, line.id, today);
  const waiverText = isWaived ? messages.waivedToday : '';
  const sentence = [price, halfPrice, waiverText, payment, notes].filter((part) => part !== '');

  return (
    <SentenceView label={`${line.name}: ${sentence.join(', ')}`} style={styles.row}>
      <Row justify="space-between" wraps>
        <LineBadge lineId={line.id} />
        <Row align="baseline" wraps style={styles.prices}>
          {isPaid && (
            <AppText variant="callout" tone="secondaryText">
              {halfPrice}
            </AppText>
          )}
          <AppText variant={fare === undefined ? 'headline' : 'countdown'} isNumeric={false}>
            {price}
          </AppText>
        </Row>
      </Row>
      {isWaived && <IconLabel icon={Ticket} text={waiverText} variant="label" tone="success" />}
      {payment !== '' && (
        <AppText variant="callout" weight="medium">
          {payment}
        </AppText>
      )}
      {notes !== '' && (
        <AppText variant="caption" tone="secondaryText">
          {notes}
        </AppText>
      )}
    </SentenceView>
  );
}
