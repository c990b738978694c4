import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { AppText } from './app-text';

interface ChipProps {
  readonly title: string;
  readonly isSelected: boolean;
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary },
}));

/** The picture of a chip. Its parent is the control. */
export function Chip({ title, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      <AppText variant="label" tone={isSelected ? 'onPrimary' : 'text'}>
        {title}
      </AppText>
    </View>
  );
}
