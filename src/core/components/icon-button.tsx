import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/core/theme/colors';
import { radii, sizes } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { AppIcon } from './app-icon';
import { getFloatingStyle } from './floating-style';
import { Touchable } from './touchable';

/** `raised` sits on a card, `floating` over the map. */
export type IconButtonVariant = 'surface' | 'raised' | 'floating' | 'plain';

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: IconButtonVariant;
  readonly tone?: ColorName;
  /** Overrides `tone`; for a button on a line's colour. */
  readonly color?: string;
  readonly isFilled?: boolean;
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
  },
  surface: { backgroundColor: colors.surface },
  raised: { backgroundColor: colors.raised },
  floating: { ...getFloatingStyle(colors), width: sizes.control, height: sizes.control },
  plain: {},
}));

export function IconButton({
  label,
  onPress,
  variant = 'surface',
  ...iconProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <AppIcon {...iconProps} />
    </Touchable>
  );
}
