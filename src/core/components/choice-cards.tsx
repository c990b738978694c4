import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook, useIsLargeText } from '@/core/theme/use-theme';

import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import type { ChoiceOption, SingleChoiceProps } from './single-choice';
import { Column } from './stack';
import { Touchable } from './touchable';

interface CardOption<Value extends string> extends ChoiceOption<Value> {
  readonly description: string;
  readonly icon: LucideIcon;
}

interface ChoiceCardsProps<Value extends string> extends SingleChoiceProps<Value> {
  readonly options: readonly CardOption<Value>[];
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: sizes.outline,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.background },
}));

/** A single choice whose options need a description. `onChange` also fires for the selected one. */
export function ChoiceCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceCardsProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label ?? `${option.title}, ${option.description}`}
          onPress={() => onChange(option.value)}
          style={[styles.card, option.value === value && styles.selectedCard]}
        >
          {!isLargeText && <AppIcon icon={option.icon} size={sizes.iconLarge} />}
          <Column isFlexible>
            <AppText variant="headline">{option.title}</AppText>
            <AppText variant="callout" tone="secondaryText">
              {option.description}
            </AppText>
          </Column>
          {option.value === value && <AppIcon icon={CircleCheck} size={sizes.iconLarge} />}
        </Touchable>
      ))}
    </Column>
  );
}
