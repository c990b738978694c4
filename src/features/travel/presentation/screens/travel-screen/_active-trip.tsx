import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { BackButton } from '@/core/components/back-button';
import { Button } from '@/core/components/button';
import { SentenceView } from '@/core/components/sentence-view';
import { Row } from '@/core/components/stack';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { WHITE } from '@/core/theme/colors';
import { getReadableTextColor } from '@/core/theme/contrast';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook, useIsLargeText } from '@/core/theme/use-theme';

import { SourcePill } from '../../components/source-pill';
import { TripHeadline } from '../../components/trip-headline';
import { travelMessages } from '../../messages';
import type { ActiveTravel } from '../../service/travel-state';
import { summarizeTrip } from '../../trip-summary';
import { useTravelService } from '../../use-travel';
import { AlertToggles } from './_alert-toggles';
import { StatusNote } from './_status-note';
import { TrackingBanner } from './_tracking-banner';
import { TripTimeline } from './_trip-timeline';

/** On a shorter screen the toggles scroll, so that the next station stays in view. */
const MIN_HEIGHT_FOR_FIXED_TOGGLES = 740;

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { paddingLeft: spacing.xs, paddingRight: spacing.lg, paddingBottom: spacing.xs },
  hero: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + radii.sheet,
  },
  headline: { gap: spacing.md },
  sheet: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: sizes.divider,
    borderTopColor: colors.divider,
  },
}));

export function ActiveTrip({ travel }: { readonly travel: ActiveTravel }): ReactElement {
  const styles = useStyles();
  const messages = useMessages(travelMessages);
  const { dispatch } = useTravelService();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const areTogglesFixed = !useIsLargeText() && height >= MIN_HEIGHT_FOR_FIXED_TOGGLES;
  const summary = summarizeTrip(travel, useLanguage());
  const color = getReadableTextColor(summary.lineColor);
  const lineFill = { backgroundColor: summary.lineColor };

  return (
    <View style={styles.screen}>
      <StatusBar style={color === WHITE ? 'light' : 'dark'} />
      <Row
        justify="space-between"
        style={[styles.bar, lineFill, { paddingTop: insets.top + spacing.xs }]}
      >
        <BackButton variant="plain" color={color} />
        <SourcePill source={travel.progress.source} color={color} />
      </Row>
      <ScrollView bounces={false}>
        <View style={[styles.hero, lineFill]}>
          <SentenceView
            label={`${summary.spokenText}. ${summary.direction}`}
            style={styles.headline}
          >
            <AppText variant="label" color={color}>
              {summary.direction}
            </AppText>
            <TripHeadline summary={summary} />
          </SentenceView>
          <StatusNote travel={travel} color={color} />
        </View>
        <View style={styles.sheet}>
          <TrackingBanner travel={travel} />
          <TripTimeline travel={travel} />
          {!areTogglesFixed && <AlertToggles />}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        {areTogglesFixed && <AlertToggles />}
        <Button
          title={messages.stop}
          variant="secondary"
          onPress={() => void dispatch({ type: 'stop' })}
        />
      </View>
    </View>
  );
}
