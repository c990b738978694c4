import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/core/components/app-text';
import { useMessages } from '@/core/i18n/use-messages';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { mapMessages } from '../../messages';
import { getMapColors } from '../style/map-colors';

interface MapAttributionProps {
  /** The sheet's top edge, from the top of the screen. */
  readonly sheetPosition: SharedValue<number>;
  /** Where the expanded sheet stops. No map is left to credit there. */
  readonly expandedPosition: number;
}

export const ATTRIBUTION_HEIGHT = 16;
const FADE_DISTANCE = 32;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: spacing.xxs,
    right: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    pointerEvents: 'none',
  },
  // A legal notice on the map's own scale. About repeats it at the rider's text size.
  text: { fontSize: 10, lineHeight: ATTRIBUTION_HEIGHT },
});

/** Credits the map's data, just above the sheet wherever it is dragged. */
export function MapAttribution({
  sheetPosition,
  expandedPosition,
}: MapAttributionProps): ReactElement {
  const { attribution } = useMessages(mapMessages);
  const backgroundColor = getMapColors(useTheme()).attributionSurface;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      sheetPosition.get() - expandedPosition,
      [0, FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
    transform: [{ translateY: sheetPosition.get() }],
  }));
  return (
    <Animated.View style={[styles.frame, { backgroundColor }, animatedStyle]}>
      <AppText variant="caption" tone="secondaryText" allowFontScaling={false} style={styles.text}>
        {attribution}
      </AppText>
    </Animated.View>
  );
}
