import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacities, PRESSED_SCALE, sizes } from '@/core/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

const styles = StyleSheet.create({
  base: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: opacities.disabled },
});

/** The base of every control: a role, a label, a 48-point target and press feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        pressableProps.disabled === true && styles.disabled,
      ]}
    />
  );
}
