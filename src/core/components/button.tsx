import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type Colors, NEAR_BLACK, WHITE } from '@/core/theme/colors';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { Touchable } from './touchable';

/** `raised` sits on a card, `onColor` on a line's colour. */
type ButtonVariant = 'primary' | 'secondary' | 'raised' | 'onColor' | 'plain' | 'danger';

interface ButtonProps {
  readonly title: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: LucideIcon;
  /** What a screen reader says, when `title` alone is ambiguous. */
  readonly label?: string;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  /** Shares a row's width with other flexible buttons. */
  readonly isFlexible?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  title: { textAlign: 'center' },
});

function getPalette(variant: ButtonVariant, colors: Colors): { fill?: string; content: string } {
  const palettes = {
    primary: { fill: colors.primary, content: colors.onPrimary },
    secondary: { fill: colors.surface, content: colors.text },
    raised: { fill: colors.raised, content: colors.text },
    onColor: { fill: WHITE, content: NEAR_BLACK },
    plain: { content: colors.text },
    danger: { fill: colors.surface, content: colors.danger },
  };
  return palettes[variant];
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  label = title,
  isDisabled = false,
  isBusy = false,
  isFlexible = false,
  style,
}: ButtonProps): ReactElement {
  const { fill, content } = getPalette(variant, useTheme().colors);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: fill }, isFlexible && styles.flexible, style]}
    >
      {isBusy && <ActivityIndicator color={content} aria-hidden />}
      {!isBusy && icon !== undefined && <AppIcon icon={icon} color={content} />}
      <AppText variant="headline" color={content} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}
