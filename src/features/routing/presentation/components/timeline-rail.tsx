import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { getStrokeColor } from '@/core/theme/contrast';
import { radii } from '@/core/theme/tokens';
import { createStylesHook, useTheme } from '@/core/theme/use-theme';

/** `ride` has the line's colour, `passed` is grey and `walk` is dotted. */
export type RailSegment = 'ride' | 'passed' | 'walk';
/** `major` marks a boarding or transfer station, `minor` a stop on the way. */
export type StopDot = 'major' | 'minor' | 'destination';

export interface TimelineRailProps {
  /** The line's `color`. Without it the dot is neutral, as for a place. */
  readonly color?: string;
  /** Omitted for a row between two stops. */
  readonly dot?: StopDot;
  readonly state?: 'upcoming' | 'passed' | 'current';
  /** Omitted on the first row. */
  readonly above?: RailSegment;
  /** Omitted on the last row. */
  readonly below?: RailSegment;
}

const RAIL_COLUMN_WIDTH = 36;
const RAIL_WIDTH = 6;
const WALK_DOT_SIZE = 4;
const WALK_DASH_ARRAY = '0.1 8';
const CORE_SIZE = 7;
const HALO_OPACITY = 0.22;
const DOT_SHAPES = {
  major: { width: 22, height: 22, borderWidth: 5 },
  minor: { width: 14, height: 14, borderWidth: 3 },
  destination: { width: 22, height: 22, borderWidth: 4 },
} as const;

const useStyles = createStylesHook((colors) => ({
  column: { width: RAIL_COLUMN_WIDTH, alignSelf: 'stretch', alignItems: 'center' },
  segment: { width: RAIL_WIDTH },
  lowerSegment: { flex: 1 },
  walkDots: { position: 'absolute' },
  dotFrame: {
    position: 'absolute',
    width: RAIL_COLUMN_WIDTH,
    height: RAIL_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { top: 0, borderRadius: radii.full, opacity: HALO_OPACITY },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  core: {
    width: CORE_SIZE,
    height: CORE_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));

interface SegmentProps {
  readonly segment: RailSegment | undefined;
  readonly strokeColor: string;
  readonly style: StyleProp<ViewStyle>;
}

function Segment({ segment, strokeColor, style }: SegmentProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fills = { ride: strokeColor, passed: colors.track, walk: undefined };
  return (
    <View style={[styles.segment, style, { backgroundColor: segment && fills[segment] }]}>
      {segment === 'walk' && (
        <Svg width={RAIL_WIDTH} height="100%" style={styles.walkDots}>
          <Line
            x1="50%"
            x2="50%"
            y1={WALK_DOT_SIZE}
            y2="100%"
            stroke={colors.secondaryText}
            strokeWidth={WALK_DOT_SIZE}
            strokeLinecap="round"
            strokeDasharray={WALK_DASH_ARRAY}
          />
        </Svg>
      )}
    </View>
  );
}

/** The drawing of one timeline row. `dotCenter` is measured from the row's top. */
export function TimelineRail({
  color,
  dot,
  state = 'upcoming',
  above,
  below,
  dotCenter,
}: TimelineRailProps & { readonly dotCenter: number }): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const strokeColor = color === undefined ? colors.text : getStrokeColor(color, isDark);
  const borderColor = state === 'passed' ? colors.track : strokeColor;
  const isCurrent = state === 'current';
  return (
    <View aria-hidden style={styles.column}>
      <Segment segment={above} strokeColor={strokeColor} style={{ height: dotCenter }} />
      <Segment segment={below} strokeColor={strokeColor} style={styles.lowerSegment} />
      {dot !== undefined && (
        <View style={[styles.dotFrame, { top: dotCenter - RAIL_COLUMN_WIDTH / 2 }]}>
          {isCurrent && (
            <View style={[styles.dotFrame, styles.halo, { backgroundColor: strokeColor }]} />
          )}
          <View
            style={[
              styles.dot,
              DOT_SHAPES[isCurrent && dot === 'minor' ? 'major' : dot],
              { borderColor },
            ]}
          >
            {dot === 'destination' && <View style={styles.core} />}
          </View>
        </View>
      )}
    </View>
  );
}
