import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { commonMessages } from '@/core/i18n/common-messages';
import { formatDuration, formatSpokenDuration } from '@/core/i18n/format';
import { formatRelativeDate } from '@/core/i18n/format-day';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getPlannerHref } from '@/core/navigation/routes';
import { spacing } from '@/core/theme/tokens';
import { formatClockTime, formatInstantTime, getLocalDate, type LocalDate } from '@/core/time/time';
import { useClockValue, useToday } from '@/core/time/use-now';
import { getDepartureInstant, listRides } from '@/features/routing/domain/itinerary';
import { findItineraryOperation } from '@/features/routing/domain/itinerary-operation';
import { formatCountdown } from '@/features/timetable/presentation/format-countdown';
import { LineBadges } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import type {
  CommuteWithoutTrain,
  UpcomingCommute,
  WalkingCommute,
} from '../../domain/commute-status';
import { commuteCardMessages } from '../../messages';
import { formatRides } from '../format-rides';
import { openItinerary } from '../open-itinerary';
import { useRouteFormatter } from '../use-route-formatter';
import { CommuteCardFrame } from './commute-card-frame';

interface SummaryProps {
  readonly heading: string;
  /** Shown at the end of the heading's row. */
  readonly accessory?: ReactNode;
  readonly details: readonly string[];
  readonly spokenParts: readonly string[];
  readonly onPress: () => void;
}

const styles = StyleSheet.create({ summary: { gap: spacing.xxs } });

function Summary({
  heading,
  accessory,
  details,
  spokenParts,
  onPress,
}: SummaryProps): ReactElement {
  return (
    <Touchable label={spokenParts.join(', ')} onPress={onPress} style={styles.summary}>
      <Row justify="space-between" wraps>
        <AppText variant="heading">{heading}</AppText>
        {accessory}
      </Row>
      {details.map((detail) => (
        <AppText key={detail} variant="callout" tone="secondaryText">
          {detail}
        </AppText>
      ))}
    </Touchable>
  );
}

function useDayText(date: LocalDate): string {
  return formatRelativeDate(date, useToday(), useLanguage());
}

export function UpcomingCommuteCard({
  commute: { route, next },
}: {
  readonly commute: UpcomingCommute;
}): ReactElement {
  const messages = useMessages(commuteCardMessages);
  const routeText = useRouteFormatter()(route);
  const data = useTransitData();
  const language = useLanguage();
  const rideText = formatRides(data, next, language);
  const dayText = useDayText(getLocalDate(getDepartureInstant(next)));
  const departureTime = formatClockTime(next.departure);
  const arrivalTime = formatClockTime(next.arrival);
  const notes = [
    findItineraryOperation(data, next)?.title[language],
    next.isEstimate ? messages.unconfirmed : undefined,
  ].filter((note) => note !== undefined);
  return (
    <CommuteCardFrame toId={route.toId} dayText={dayText}>
      <Summary
        heading={`${departureTime} → ${arrivalTime}`}
        accessory={<LineBadges lineIds={listRides(next).map(({ lineId }) => lineId)} />}
        details={[routeText.text, ...notes]}
        spokenParts={[
          dayText,
          departureTime,
          routeText.spoken,
          rideText,
          messages.arrives(arrivalTime),
          ...notes,
        ]}
        onPress={() => openItinerary(next)}
      />
    </CommuteCardFrame>
  );
}

interface NoTrainCardProps {
  readonly commute: CommuteWithoutTrain;
  readonly onReverse?: () => void;
}

export function NoTrainCommuteCard({ commute, onReverse }: NoTrainCardProps): ReactElement {
  const { route, date, reason, resuming } = commute;
  const resumesAt = resuming && getDepartureInstant(resuming);
  const messages = useMessages(commuteCardMessages);
  const { estimate } = useMessages(commonMessages);
  const language = useLanguage();
  const routeText = useRouteFormatter()(route);
  const dayText = useDayText(date);
  const heading = useClockValue((now) => {
    if (reason.type !== 'after_last') return messages[reason.type];
    const lastDepartureAt = getDepartureInstant(reason.last);
    const formatText = lastDepartureAt < now ? messages.lastLeft : messages.lastLeaves;
    return formatText(formatInstantTime(lastDepartureAt));
  });
  const resumeText = useClockValue((now) => {
    if (resuming === undefined) return undefined;
    const { spoken } = formatCountdown(getDepartureInstant(resuming), now, language);
    // On an unpublished day, a train may run before `resuming`.
    const formatText = reason.type === 'unpublished' ? messages.nextKnown : messages.resumes;
    return formatText(resuming.isEstimate ? `${spoken} (${estimate})` : spoken);
  });
  const operation = 'operation' in reason ? reason.operation : undefined;
  const notes = [operation?.title[language], resumeText].filter((note) => note !== undefined);
  return (
    <CommuteCardFrame toId={route.toId} dayText={dayText} onReverse={onReverse}>
      <Summary
        heading={heading}
        details={[routeText.text, ...notes]}
        spokenParts={[dayText, heading, routeText.spoken, ...notes]}
        onPress={() => router.push(getPlannerHref({ ...route, departAt: resumesAt }))}
      />
    </CommuteCardFrame>
  );
}

export function WalkingCommuteCard({
  commute: { route, minutes },
}: {
  readonly commute: WalkingCommute;
}): ReactElement {
  const { walkOnly } = useMessages(commuteCardMessages);
  const language = useLanguage();
  const routeText = useRouteFormatter()(route);
  return (
    <CommuteCardFrame toId={route.toId}>
      <Summary
        heading={walkOnly(formatDuration(minutes))}
        details={[routeText.text]}
        spokenParts={[routeText.spoken, walkOnly(formatSpokenDuration(minutes, language))]}
        onPress={() => router.push(getPlannerHref(route))}
      />
    </CommuteCardFrame>
  );
}
