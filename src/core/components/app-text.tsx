import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { fontFamilies, type FontWeight, textStyles, type TextVariant } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: ColorName;
  /** Overrides `tone`; for text on a line's colour. */
  readonly color?: string;
  /** Overrides the variant's weight. */
  readonly weight?: FontWeight;
  /** Gives digits one width; for times and amounts. It also widens hyphens and colons. */
  readonly isNumeric?: boolean;
}

const styles = StyleSheet.create({
  // In a row, text wraps instead of pushing its neighbours off the screen.
  base: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
});

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  weight,
  isNumeric = variant === 'display' || variant === 'countdown',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        textStyles[variant],
        isNumeric && styles.numeric,
        weight !== undefined && { fontFamily: fontFamilies[weight] },
        { color: color ?? colors[tone] },
        style,
      ]}
    />
  );
}
