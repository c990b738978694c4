import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
}));

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}
