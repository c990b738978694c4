import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import { Chip } from './chip';
import type { SingleChoiceProps } from './single-choice';
import { Touchable } from './touchable';

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, past the page's margins.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  group: { flexDirection: 'row', gap: spacing.xs + spacing.xxs, paddingHorizontal: spacing.lg },
});

/** A single choice in one scrolling row. `onChange` also fires for the selected chip. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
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
              <Chip title={option.title} isSelected={isSelected} />
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
