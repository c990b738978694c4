import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMessages } from '@/core/i18n/use-messages';
import { radii, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import { onboardingMessages } from '@/features/onboarding/messages';

interface ProgressBarProps {
  /** From 1 to `stepCount`. */
  readonly stepNumber: number;
  readonly stepCount: number;
}

const useStyles = createStylesHook((colors) => ({
  bar: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  reachedSegment: { backgroundColor: colors.primary },
}));

export function ProgressBar({ stepNumber, stepCount }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { progress } = useMessages(onboardingMessages);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={progress(stepNumber, stepCount)}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
      ))}
    </View>
  );
}
