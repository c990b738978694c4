import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getReadableTextColor } from '@/core/theme/contrast';
import { spacing } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-theme';
import { formatClockTime, formatInstantTime } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import {
  getDepartureInstant,
  type Itinerary,
  listRides,
} from '@/features/routing/domain/itinerary';
import { findItineraryOperation } from '@/features/routing/domain/itinerary-operation';
import { Countdown } from '@/features/timetable/presentation/components/countdown';
import { formatCountdown } from '@/features/timetable/presentation/format-countdown';
import { getLine } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import type { ActiveCommute } from '../../domain/commute-status';
import { commuteCardMessages } from '../../messages';
import { formatRides } from '../format-rides';
import { openItinerary } from '../open-itinerary';
import { useRouteFormatter } from '../use-route-formatter';
import { CommuteCardFrame } from './commute-card-frame';

interface ActiveCommuteCardProps {
  readonly commute: ActiveCommute;
  readonly onReverse: () => void;
  readonly onStartTravel: (itinerary: Itinerary) => void;
}

interface ItineraryButtonProps {
  readonly itinerary: Itinerary;
  /** Completes the spoken countdown. */
  readonly spokenDetails: readonly (string | undefined)[];
  readonly children: ReactNode;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  action: { marginTop: spacing.xs },
});

/** Its label counts down, so it re-renders every minute; `children` do not. */
function ItineraryButton({
  itinerary,
  spokenDetails,
  children,
}: ItineraryButtonProps): ReactElement {
  const { spoken } = formatCountdown(getDepartureInstant(itinerary), useNow(), useLanguage());
  const label = [spoken, ...spokenDetails].filter((part) => part !== undefined).join(', ');
  return (
    <Touchable label={label} onPress={() => openItinerary(itinerary)} style={styles.summary}>
      {children}
    </Touchable>
  );
}

function useWarningText({ next, following, lastDepartureAt }: ActiveCommute): string | undefined {
  const messages = useMessages(commuteCardMessages);
  if (next.isEstimate) return messages.unconfirmed;
  if (lastDepartureAt === undefined) return undefined;
  return following === undefined
    ? messages.isLast
    : messages.lastAt(formatInstantTime(lastDepartureAt));
}

export function ActiveCommuteCard({
  commute,
  onReverse,
  onStartTravel,
}: ActiveCommuteCardProps): ReactElement {
  const { route, next, following } = commute;
  const data = useTransitData();
  const messages = useMessages(commuteCardMessages);
  const isLargeText = useIsLargeText();
  const routeText = useRouteFormatter()(route);
  const language = useLanguage();
  const rideText = formatRides(data, next, language);
  const operationTitle = findItineraryOperation(data, next)?.title[language];
  const warningText = useWarningText(commute);
  const lineColor = getLine(data, getItem(listRides(next), 0).lineId).color;
  const color = getReadableTextColor(lineColor);
  const arrivalTime = formatClockTime(next.arrival);
  const followingText = following && messages.following(formatClockTime(following.departure));

  return (
    <CommuteCardFrame toId={route.toId} lineColor={lineColor} onReverse={onReverse}>
      <ItineraryButton
        itinerary={next}
        spokenDetails={[routeText.spoken, rideText, messages.arrives(arrivalTime), followingText]}
      >
        <Row justify="space-between" wraps stacksOnLargeText>
          <Countdown at={getDepartureInstant(next)} variant="display" color={color} />
          <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
            <AppText variant="headline" color={color} isNumeric>
              {`${formatClockTime(next.departure)} → ${arrivalTime}`}
            </AppText>
            {followingText !== undefined && (
              <AppText variant="callout" color={color} isNumeric>
                {followingText}
              </AppText>
            )}
          </Column>
        </Row>
        <AppText variant="label" color={color}>
          {routeText.text}
        </AppText>
        <AppText variant="callout" color={color}>
          {rideText}
        </AppText>
      </ItineraryButton>
      {warningText !== undefined && (
        <Banner title={operationTitle && `${operationTitle}.`} text={warningText} />
      )}
      <Button
        title={messages.startTravel}
        icon={BellRing}
        variant="onColor"
        onPress={() => onStartTravel(next)}
        style={styles.action}
      />
    </CommuteCardFrame>
  );
}
