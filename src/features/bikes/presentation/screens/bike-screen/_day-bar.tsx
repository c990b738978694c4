import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { radii, spacing, textStyles } from '@/core/theme/tokens';
import { createStylesHook, useIsLargeText } from '@/core/theme/use-theme';
import { DAY_SECONDS, type DaySeconds, formatClockTime, HOUR_SECONDS } from '@/core/time/time';
import type { TimeWindow } from '@/features/transit-data/domain/rules';
import { getWindowEnd } from '@/features/transit-data/domain/weekly-hours';

interface DayBarProps {
  readonly windows: readonly TimeWindow[];
  readonly nowSeconds: DaySeconds;
}

const AXIS_START = 5 * HOUR_SECONDS;
const AXIS_END = DAY_SECONDS;
/** Closer labels would overlap on a small phone. */
const MIN_LABEL_GAP_SECONDS = 2.5 * HOUR_SECONDS;
const TRACK_HEIGHT = 12;
const MARKER_WIDTH = 4;
const MARKER_HEIGHT = 24;
const LABEL_WIDTH = 64;

const useStyles = createStylesHook((colors) => ({
  frame: { height: MARKER_HEIGHT, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.track },
  window: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  labels: { height: textStyles.caption.lineHeight, marginTop: spacing.xxs },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
}));

function getAxisFraction(seconds: DaySeconds): number {
  return Math.min(1, Math.max(0, (seconds - AXIS_START) / (AXIS_END - AXIS_START)));
}

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

function listLabelTimes(windows: readonly TimeWindow[]): DaySeconds[] {
  const labelTimes: DaySeconds[] = [];
  for (const seconds of windows.flatMap((window) => [window.from, getWindowEnd(window)])) {
    const hasRoom = seconds - (labelTimes.at(-1) ?? -Infinity) >= MIN_LABEL_GAP_SECONDS;
    if (hasRoom && seconds > AXIS_START && seconds < AXIS_END) labelTimes.push(seconds);
  }
  return labelTimes;
}

/** Decorative: the card also states the hours as text. */
export function DayBar({ windows, nowSeconds }: DayBarProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const getLeft = (seconds: DaySeconds): DimensionValue =>
    formatPercentage(getAxisFraction(seconds));
  return (
    <View aria-hidden>
      <View style={styles.frame}>
        <View style={styles.track}>
          {windows.map((window) => {
            const right = formatPercentage(1 - getAxisFraction(getWindowEnd(window)));
            return (
              <View
                key={window.from}
                style={[styles.window, { left: getLeft(window.from), right }]}
              />
            );
          })}
        </View>
        <View style={[styles.marker, { left: getLeft(nowSeconds) }]} />
      </View>
      {!isLargeText && (
        <View style={styles.labels}>
          {listLabelTimes(windows).map((seconds) => (
            <AppText
              key={seconds}
              variant="caption"
              tone="secondaryText"
              style={[styles.label, { left: getLeft(seconds) }]}
            >
              {formatClockTime(seconds)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}
