import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Column, Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { formatRelativeDate } from '@/core/i18n/format-day';
import { useLanguage } from '@/core/i18n/use-messages';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import { formatClockTime } from '@/core/time/time';
import { useToday } from '@/core/time/use-now';
import { ReminderButton } from '@/features/routines/presentation/components/reminder-button';
import { isWalkOnly, type Itinerary } from '@/features/routing/domain/itinerary';
import { getStation } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { findLastWayBack } from '../../domain/plan-trip';
import { toReminderDeparture } from '../../domain/reminder-departure';
import { tripMessages } from '../../messages/trip-messages';
import { openItinerary } from '../open-itinerary';

const useStyles = createStylesHook((colors) => ({
  card: { paddingRight: spacing.xs, borderRadius: radii.lg, backgroundColor: colors.surface },
  summary: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
}));

/** Shows when to leave the destination of `itinerary` in order to get back that day. */
export function LastWayBackCard({
  itinerary,
}: {
  readonly itinerary: Itinerary;
}): ReactElement | null {
  const styles = useStyles();
  const data = useTransitData();
  const language = useLanguage();
  const messages = tripMessages[language];
  const day = formatRelativeDate(itinerary.serviceDate, useToday(), language);
  if (isWalkOnly(itinerary)) return null;

  const wayBack = findLastWayBack(data, itinerary);
  // The last trains are the ones that special hours remove, so their regular time would mislead.
  if ((wayBack ?? itinerary).isEstimate) {
    return (
      <Banner
        icon={Undo2}
        title={messages.unconfirmedWayBackTitle(day)}
        text={messages.unconfirmedWayBackText}
      />
    );
  }
  if (wayBack === undefined) {
    return <Banner icon={Undo2} text={messages.noWayBack(day)} />;
  }

  const heading = messages.lastWayBack(day);
  const time = formatClockTime(wayBack.departure);
  const origin = `, ${messages.fromStation(getStation(data, wayBack.fromId).name)}`;
  const sentence = `${heading} ${time}${origin}`;
  if (wayBack.departure < itinerary.arrival) {
    return <Banner icon={Undo2} text={`${sentence}. ${messages.lastWayBackTooEarly}`} />;
  }
  return (
    <Row gap="xs" style={styles.card}>
      <Touchable label={sentence} onPress={() => openItinerary(wayBack)} style={styles.summary}>
        <AppIcon icon={Undo2} />
        <Column isFlexible>
          <AppText variant="callout">
            {heading} <AppText variant="label">{time}</AppText>
            {origin}
          </AppText>
        </Column>
      </Touchable>
      <ReminderButton {...toReminderDeparture(wayBack)} />
    </Row>
  );
}
