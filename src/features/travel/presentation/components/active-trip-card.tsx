import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { getReadableTextColor } from '@/core/theme/contrast';
import { radii, spacing } from '@/core/theme/tokens';

import { travelMessages } from '../messages';
import { summarizeTrip } from '../trip-summary';
import { useTravelState } from '../use-travel';
import { TripHeadline } from './trip-headline';

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.xl },
});

/** Shows the running trip and opens its screen. Renders nothing without one. */
export function ActiveTripCard(): ReactElement | null {
  const travel = useTravelState();
  const language = useLanguage();
  const messages = useMessages(travelMessages);
  const { estimate } = useMessages(commonMessages);
  if (travel.status !== 'active') return null;

  const summary = summarizeTrip(travel, language);
  const color = getReadableTextColor(summary.lineColor);
  const isGps = travel.progress.source === 'gps';
  const spokenSource = isGps ? messages.spokenGps : messages.spokenEstimate;
  const title = `${messages.tripInProgress} · ${isGps ? messages.gps : estimate}`;
  return (
    <Touchable
      label={[messages.tripInProgress, summary.spokenText, spokenSource].join('. ')}
      accessibilityHint={messages.openTrip}
      onPress={() => router.navigate(ROUTES.travel)}
      style={[styles.card, { backgroundColor: summary.lineColor }]}
    >
      <Row justify="space-between">
        <IconLabel icon={Navigation} text={title} variant="label" color={color} />
        <AppIcon icon={ChevronRight} color={color} />
      </Row>
      <TripHeadline summary={summary} />
      <AppText variant="callout" color={color}>
        {summary.direction}
      </AppText>
    </Touchable>
  );
}
