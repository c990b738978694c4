import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { AppText } from './app-text';
import type { SingleChoiceProps } from './single-choice';
import { Touchable } from './touchable';

const useStyles = createStylesHook((colors) => ({
  // The chips scroll to the screen's edges, past the page's margins.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  group: { flexDirection: 'row', gap: spacing.xs + spacing.xxs, paddingHorizontal: spacing.lg },
  chip: {
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary },
}));

/** A single choice in one scrolling row. `onChange` also fires for the selected chip. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              label={option.label ?? option.title}
              onPress={() => onChange(option.value)}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText variant="label" tone={isSelected ? 'onPrimary' : 'text'}>
                  {option.title}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
