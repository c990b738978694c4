import type { ReactElement } from 'react';

import { radii, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { AppText } from './app-text';
import type { SingleChoiceProps } from './single-choice';
import { Row } from './stack';
import { Touchable } from './touchable';

const useStyles = createStylesHook((colors) => ({
  group: { padding: spacing.xxs, borderRadius: radii.lg, backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg - spacing.xxs,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
  title: { textAlign: 'center' },
}));

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="xxs"
      align="stretch"
      stacksOnLargeText
      style={styles.group}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label ?? option.title}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selectedSegment]}
        >
          <AppText
            variant="label"
            tone={option.value === value ? 'text' : 'secondaryText'}
            style={styles.title}
          >
            {option.title}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}
