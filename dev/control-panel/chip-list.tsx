import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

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

interface ChipListProps<Value> {
  /** By chip title. */
  readonly values: Readonly<Record<string, Value>>;
  readonly selectedValue?: Value;
  readonly onSelect: (value: Value) => void;
}

/** Unlike the app's `ChipGroup` it wraps, because a mouse cannot drag a horizontal list. */
export function ChipList<Value>({
  values,
  selectedValue,
  onSelect,
}: ChipListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps gap="xs">
      {Object.entries(values).map(([title, value]) => (
        <Touchable key={title} label={title} onPress={() => onSelect(value)}>
          <View style={[styles.chip, value === selectedValue && styles.selectedChip]}>
            <AppText variant="label" tone={value === selectedValue ? 'onPrimary' : 'text'}>
              {title}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}
