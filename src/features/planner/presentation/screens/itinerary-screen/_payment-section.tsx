import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { SentenceView } from '@/core/components/sentence-view';
import { Row } from '@/core/components/stack';
import { capitalizeText } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { ROUTES } from '@/core/navigation/routes';
import { spacing } from '@/core/theme/tokens';
import { formatPaymentMethods } from '@/features/fares/presentation/format-payment-methods';
import { getItineraryFare, type RideCharge } from '@/features/routing/domain/itinerary-fare';
import { getLine } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';

import { itineraryMessages } from '../../../messages/itinerary-messages';
import { formatFare, joinSentences } from '../../format-trip';
import type { TripContext } from '../../trip-context';

const styles = StyleSheet.create({ charge: { gap: spacing.xs, paddingVertical: spacing.md } });

function listChargeDetails({ cents, isWaived, fare }: RideCharge, language: Language): string[] {
  if (isWaived) return [itineraryMessages[language].fareWaived];
  // After a free transfer to a paid line, that line's ways to pay do not matter.
  if (fare === undefined || (cents === 0 && fare.fullCents > 0)) return [];
  return [capitalizeText(formatPaymentMethods(fare, language)), fare.note?.[language] ?? ''].filter(
    (text) => text !== '',
  );
}

export function PaymentSection({ trip }: { readonly trip: TripContext }): ReactElement {
  const { data, itinerary, language } = trip;
  const messages = itineraryMessages[language];
  return (
    <Section title={messages.howToPay}>
      <DividedList>
        {getItineraryFare(data, itinerary).charges.map((charge, rideIndex) => {
          const price = formatFare(charge.cents, language);
          const details = listChargeDetails(charge, language);
          return (
            <SentenceView
              key={rideIndex}
              label={joinSentences([`${getLine(data, charge.lineId).name}: ${price}`, ...details])}
              style={styles.charge}
            >
              <Row justify="space-between" wraps>
                <LineBadge lineId={charge.lineId} />
                <AppText variant="headline">{price}</AppText>
              </Row>
              {details.map((text) => (
                <AppText key={text} variant="callout" tone="secondaryText">
                  {text}
                </AppText>
              ))}
            </SentenceView>
          );
        })}
        <ListRow title={messages.halfFare} onPress={() => router.push(ROUTES.fares)} />
      </DividedList>
    </Section>
  );
}
