import type { ReactElement } from 'react';

import { Chip } from '@/core/components/chip';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';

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
  return (
    <Row wraps gap="xs">
      {Object.entries(values).map(([title, value]) => (
        <Touchable key={title} label={title} onPress={() => onSelect(value)}>
          <Chip title={title} isSelected={value === selectedValue} />
        </Touchable>
      ))}
    </Row>
  );
}
