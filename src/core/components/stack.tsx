import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-theme';

interface StackProps extends ViewProps {
  readonly gap?: keyof typeof spacing;
  readonly align?: ViewStyle['alignItems'];
  readonly justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  readonly isFlexible?: boolean;
}

interface RowProps extends StackProps {
  readonly wraps?: boolean;
  /** Becomes a column when the system text is large. */
  readonly stacksOnLargeText?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap === undefined ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  // `flexGrow` with an automatic basis also keeps its height when a row stacks.
  const flexibility = isFlexible && { flexGrow: 1, flexShrink: 1 };
  return <View {...viewProps} style={[layout, flexibility, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps = false,
  stacksOnLargeText = false,
  style,
  ...stackProps
}: RowProps): ReactElement {
  const isStacked = useIsLargeText() && stacksOnLargeText;
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return (
    <Column
      {...stackProps}
      gap={gap}
      align={isStacked ? 'stretch' : align}
      style={[!isStacked && direction, style]}
    />
  );
}
