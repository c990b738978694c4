import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { illustrationColors } from '@/core/theme/colors';
import { getStrokeColor } from '@/core/theme/contrast';
import { useTheme } from '@/core/theme/use-theme';

import { AppIcon } from './app-icon';

type StrokeName = keyof typeof illustrationColors;

interface RailIllustrationProps {
  readonly icon: LucideIcon;
  readonly strokes?: readonly [StrokeName, StrokeName];
  /** Draws the rails dashed and grey after the centre: something does not run, or went wrong. */
  readonly isInterrupted?: boolean;
}

const HEIGHT = 120;
const ICON_SIZE = 32;
/** On a short phone the picture shrinks, to keep the text and the action in view. */
const SHORT_WINDOW_HEIGHT = 700;
const SHORT_WINDOW_SCALE = 0.6;
const DESCENDING_RAIL = ['M12 24H84C116 24 116 60 148 60', 'M180 60C212 60 212 96 244 96H316'];
const ASCENDING_RAIL = ['M12 96H84C116 96 116 60 148 60', 'M180 60C212 60 212 24 244 24H316'];
const STATION_POINTS = [
  { cx: 40, cy: 24 },
  { cx: 64, cy: 96 },
  { cx: 264, cy: 24 },
  { cx: 288, cy: 96 },
];

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});

/** Two rails that cross at a station, which holds `icon`. */
export function RailIllustration({
  icon,
  strokes = ['blue', 'red'],
  isInterrupted = false,
}: RailIllustrationProps): ReactElement {
  const { colors, isDark } = useTheme();
  const scale = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? SHORT_WINDOW_SCALE : 1;
  const height = HEIGHT * scale;
  const rails = [
    { paths: DESCENDING_RAIL, color: getStrokeColor(illustrationColors[strokes[0]], isDark) },
    { paths: ASCENDING_RAIL, color: getStrokeColor(illustrationColors[strokes[1]], isDark) },
  ];
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg
        viewBox={`0 0 328 ${HEIGHT}`}
        width="100%"
        height={height}
        style={StyleSheet.absoluteFill}
      >
        {rails.map(({ paths: [inboundPath, outboundPath], color }) => (
          <G key={inboundPath} fill="none" strokeWidth={9} strokeLinecap="round">
            <Path d={inboundPath} stroke={color} />
            <Path
              d={outboundPath}
              stroke={isInterrupted ? colors.track : color}
              strokeDasharray={isInterrupted ? '1 16' : undefined}
            />
          </G>
        ))}
        <G fill={colors.background} stroke={colors.text} strokeWidth={3}>
          {STATION_POINTS.slice(0, isInterrupted ? 2 : undefined).map((point) => (
            <Circle key={point.cx} {...point} r={7} />
          ))}
          <Circle cx={164} cy={60} r={34} />
        </G>
      </Svg>
      <AppIcon icon={icon} size={ICON_SIZE * scale} />
    </View>
  );
}
