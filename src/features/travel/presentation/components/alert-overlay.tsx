import { StatusBar } from 'expo-status-bar';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useEffect } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { SentenceView } from '@/core/components/sentence-view';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useOverlayStore } from '@/core/navigation/overlay-store';
import { NotificationHint } from '@/core/notifications/notification-hint';
import { usePermissions } from '@/core/permissions/use-permissions';
import { WHITE } from '@/core/theme/colors';
import { getReadableTextColor } from '@/core/theme/contrast';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-theme';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';

import { describeAlert } from '../../domain/get-off-alert';
import { getCurrentRide } from '../../domain/travel-session';
import { travelMessages } from '../messages';
import { announcementMessages } from '../service/announcement-messages';
import { formatAlert } from '../service/announcement-texts';
import type { ActiveTravel } from '../service/travel-state';
import { useTravelService, useTravelState } from '../use-travel';

const BELL_SIZE = 2 * sizes.iconLarge;

/** A longer word would be split across lines in the display size on a 360-point screen. */
const MAX_DISPLAY_WORD_LENGTH = 10;

const styles = StyleSheet.create({
  overlay: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.lg },
  bell: { alignSelf: 'flex-start', padding: spacing.xl, borderRadius: radii.full },
  texts: { gap: spacing.sm },
});

function useAndroidBackAction(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

function useCoverRoutes(): void {
  const overlayStore = useOverlayStore();
  useEffect(() => {
    Keyboard.dismiss();
    return overlayStore.getState().coverRoutes();
  }, [overlayStore]);
}

function FullScreenAlert({ travel }: { readonly travel: ActiveTravel }): ReactElement {
  const { data, session, progress } = travel;
  const { dispatch } = useTravelService();
  const language = useLanguage();
  const messages = useMessages(travelMessages);
  const { checkStationName } = useMessages(announcementMessages);
  const { notifications } = usePermissions();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  // The estimate has its own banner here, so the text leaves that sentence out.
  const alert = describeAlert(data, session, session.rideIndex, {
    stopIndex: progress.stopIndex,
    isEstimate: false,
  });
  const { title, body } = formatAlert(data, alert, language);
  const exitName = getStation(data, alert.exitStationId).name;
  const isCompact =
    isLargeText || exitName.split(' ').some((word) => word.length > MAX_DISPLAY_WORD_LENGTH);
  const lineColor = getLine(data, getCurrentRide(session).lineId).color;
  const color = getReadableTextColor(lineColor);
  const dismiss = (): void => void dispatch({ type: 'alert_dismissed' });
  useAndroidBackAction(dismiss);
  useCoverRoutes();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const padding = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg };
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.overlay, padding, { backgroundColor: lineColor }]}
    >
      <StatusBar style={color === WHITE ? 'light' : 'dark'} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {!isLargeText && (
          <View style={[styles.bell, { backgroundColor: color }]}>
            <AppIcon icon={BellRing} size={BELL_SIZE} color={lineColor} />
          </View>
        )}
        <SentenceView label={`${title}. ${body}`} style={styles.texts}>
          <AppText variant={isCompact ? 'title' : 'display'} isNumeric={false} color={color}>
            {exitName}
          </AppText>
          <AppText variant={isCompact ? 'heading' : 'title'} weight="semibold" color={color}>
            {messages.remaining(alert.remainingCount)}
          </AppText>
          <AppText color={color}>{body}</AppText>
        </SentenceView>
        {progress.source === 'estimate' && <Banner text={checkStationName} />}
        {notifications !== 'granted' && <NotificationHint />}
      </ScrollView>
      <Button title={messages.dismissAlert} variant="onColor" onPress={dismiss} />
    </View>
  );
}

/**
 * Covers every route from the get-off alert until the rider dismisses it or the ride ends. It is
 * not a `Modal`, which iOS would refuse to present while a dialog is open.
 */
export function AlertOverlay(): ReactElement | null {
  const travel = useTravelState();
  if (travel.status !== 'active') return null;
  const { alert } = getCurrentRide(travel.session);
  return alert.status === 'delivered' && !alert.isDismissed ? (
    <FullScreenAlert travel={travel} />
  ) : null;
}
