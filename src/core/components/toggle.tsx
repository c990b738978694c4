import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { WHITE } from '@/core/theme/colors';
import { radii, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { ListRow, type ListRowProps } from './list-row';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: WHITE,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));

/** The picture of a switch. Its parent is the control, with role `switch` and `aria-checked`. */
export function ToggleIndicator({ isOn }: { readonly isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'label' | 'icon'> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleIndicator isOn={isOn} />}
    />
  );
}
