import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { SentenceView } from '@/core/components/sentence-view';
import { Row } from '@/core/components/stack';
import { capitalizeText } from '@/core/i18n/format';
import { formatRelativeDate } from '@/core/i18n/format-day';
import { getLocalDate } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import { getDepartureInstant, isWalkOnly } from '@/features/routing/domain/itinerary';

import { itineraryMessages } from '../../../messages/itinerary-messages';
import {
  formatTotalFare,
  formatTripCountdown,
  formatTripDuration,
  formatTripTimes,
  joinSentences,
} from '../../format-trip';
import type { TripContext } from '../../trip-context';

export function TripHeader({ trip }: { readonly trip: TripContext }): ReactElement {
  const { itinerary, language } = trip;
  const { transferCount, tripLength } = itineraryMessages[language];
  const now = useNow();
  const times = formatTripTimes(trip);
  const duration = formatTripDuration(trip);
  const fare = formatTotalFare(trip);
  const date = getLocalDate(getDepartureInstant(itinerary));
  const day = capitalizeText(formatRelativeDate(date, getLocalDate(now), language));
  const departure = formatTripCountdown(trip, now) ?? { text: day, spoken: day };
  const transfers = isWalkOnly(itinerary) ? [] : [transferCount(itinerary.transferCount)];

  return (
    <SentenceView
      label={joinSentences([times.spoken, departure.spoken, duration.spoken, ...transfers, fare])}
    >
      <Row justify="space-between" align="baseline" wraps>
        <AppText variant="title" isNumeric>
          {times.text}
        </AppText>
        <AppText variant="headline">{fare}</AppText>
      </Row>
      <AppText variant="callout" tone="secondaryText">
        {[departure.text, tripLength(duration.text), ...transfers].join(' · ')}
      </AppText>
    </SentenceView>
  );
}
