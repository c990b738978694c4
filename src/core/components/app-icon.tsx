import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { radii, sizes } from '@/core/theme/tokens';
import { createStylesHook, useTheme } from '@/core/theme/use-theme';

interface AppIconProps {
  readonly icon: LucideIcon;
  readonly size?: number;
  readonly tone?: ColorName;
  /** Overrides `tone`; for an icon on a line's colour. */
  readonly color?: string;
  readonly isFilled?: boolean;
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));

/** Decorative: the control or row that contains it carries the accessibility label. */
export function AppIcon({
  icon: Glyph,
  size = sizes.icon,
  tone = 'text',
  color,
  isFilled = false,
}: AppIconProps): ReactElement {
  const { colors } = useTheme();
  const strokeColor = color ?? colors[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={strokeColor} fill={isFilled ? strokeColor : 'none'} />
    </View>
  );
}

export function IconCircle(props: AppIconProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <AppIcon {...props} />
    </View>
  );
}
