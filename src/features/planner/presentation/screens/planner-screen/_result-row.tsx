import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import { Fragment, type ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { SentenceView } from '@/core/components/sentence-view';
import { Column, Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { formatList } from '@/core/i18n/format';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import type { Instant } from '@/core/time/time';
import { isWalkOnly, type Itinerary, listRides } from '@/features/routing/domain/itinerary';
import { splitItinerary } from '@/features/routing/domain/two-part-trip';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';

import type { FinalWalk } from '../../../domain/plan-request';
import { plannerMessages } from '../../../messages/planner-messages';
import { NoteList } from '../../components/note-list';
import {
  formatTotalFare,
  formatTripCountdown,
  formatTripDuration,
  formatTripTimes,
  joinSentences,
} from '../../format-trip';
import { openItinerary } from '../../open-itinerary';
import { endsOnFoot, type TripContext, useTripContext } from '../../trip-context';
import { listSpokenNotes, listSummaryNotes } from '../../trip-notes';

interface ResultRowProps {
  readonly itinerary: Itinerary;
  readonly finalWalk: FinalWalk | undefined;
  readonly now: Instant;
}

const useStyles = createStylesHook((colors) => ({
  summary: { gap: spacing.sm, paddingVertical: spacing.md },
  twoParts: { gap: spacing.sm, paddingBottom: spacing.lg },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  badges: { flexShrink: 1 },
  fare: { flexShrink: 0 },
}));

function LegBadges({ trip }: { readonly trip: TripContext }): ReactElement {
  const { itinerary } = trip;
  const styles = useStyles();
  const { legs } = itinerary;
  // Undefined stands for a walk. One between two rides is left to that transfer's note.
  const lineIds = [
    ...(legs.length > 1 && legs[0]?.type === 'walk' ? [undefined] : []),
    ...listRides(itinerary).map((ride) => ride.lineId),
    ...(endsOnFoot(trip) ? [undefined] : []),
  ];
  return (
    <Row gap="xs" wraps style={styles.badges}>
      {lineIds.map((lineId, index) => (
        <Fragment key={index}>
          {index > 0 && <AppIcon icon={ChevronRight} size={sizes.iconSmall} tone="secondaryText" />}
          {lineId === undefined ? <AppIcon icon={Footprints} /> : <LineBadge lineId={lineId} />}
        </Fragment>
      ))}
    </Row>
  );
}

function formatSpokenLines({ data, itinerary, language }: TripContext): string | undefined {
  if (isWalkOnly(itinerary)) return undefined;
  const names = listRides(itinerary).map((ride) => getLine(data, ride.lineId).name);
  return formatList(names, language);
}

interface TripSummaryProps {
  readonly trip: TripContext;
  readonly now: Instant;
  readonly onPress?: () => void;
}

function TripSummary({ trip, now, onPress }: TripSummaryProps): ReactElement {
  const styles = useStyles();
  const times = formatTripTimes(trip);
  const duration = formatTripDuration(trip);
  const countdown = formatTripCountdown(trip, now);
  const fare = formatTotalFare(trip);
  const notes = listSummaryNotes(trip);
  const label = joinSentences([
    times.spoken,
    countdown?.spoken,
    duration.spoken,
    formatSpokenLines(trip),
    fare,
    ...listSpokenNotes(notes),
  ]);
  const content = (
    <>
      <Column>
        {countdown !== undefined && (
          <AppText variant="caption" weight="medium" tone="secondaryText">
            {countdown.text}
          </AppText>
        )}
        <Row justify="space-between" align="baseline" wraps>
          <AppText variant="heading" isNumeric>
            {times.text}
          </AppText>
          <AppText variant="label">{duration.text}</AppText>
        </Row>
      </Column>
      <Row justify="space-between" stacksOnLargeText>
        <LegBadges trip={trip} />
        <AppText variant="callout" tone="secondaryText" style={styles.fare}>
          {fare}
        </AppText>
      </Row>
      <NoteList notes={notes} />
    </>
  );
  return onPress === undefined ? (
    <SentenceView label={label} style={styles.summary}>
      {content}
    </SentenceView>
  ) : (
    <Touchable label={label} onPress={onPress} style={styles.summary}>
      {content}
    </Touchable>
  );
}

export function ResultRow({ itinerary, finalWalk, now }: ResultRowProps): ReactElement {
  const trip = useTripContext(itinerary, finalWalk);
  return <TripSummary trip={trip} now={now} onPress={() => openItinerary(itinerary, finalWalk)} />;
}

function PartButton({
  trip,
  partNumber,
}: {
  readonly trip: TripContext;
  readonly partNumber: number;
}): ReactElement {
  const styles = useStyles();
  const { data, itinerary, finalWalk, language } = trip;
  const title = plannerMessages[language].part(
    partNumber,
    getStation(data, itinerary.fromId).name,
    getStation(data, itinerary.toId).name,
  );
  const times = formatTripTimes(trip);
  return (
    <Touchable
      label={joinSentences([title, times.spoken])}
      onPress={() => openItinerary(itinerary, finalWalk)}
      style={styles.part}
    >
      <Column isFlexible gap="xxs">
        <AppText variant="caption" tone="secondaryText">
          {title}
        </AppText>
        <AppText variant="headline" isNumeric>
          {times.text}
        </AppText>
      </Column>
      <AppIcon icon={ChevronRight} tone="secondaryText" />
    </Touchable>
  );
}

/** The whole trip with its notes, then a button for each part. */
export function TwoPartRow({ itinerary, finalWalk, now }: ResultRowProps): ReactElement {
  const styles = useStyles();
  const trip = useTripContext(itinerary, finalWalk);
  const parts = splitItinerary(trip.data, itinerary);
  return (
    <Column style={styles.twoParts}>
      <TripSummary trip={trip} now={now} />
      {parts.map((part, index) => (
        <PartButton
          key={part.fromId}
          partNumber={index + 1}
          trip={{
            ...trip,
            itinerary: part,
            finalWalk: part.toId === itinerary.toId ? finalWalk : undefined,
          }}
        />
      ))}
    </Column>
  );
}
