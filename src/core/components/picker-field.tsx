import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { AppIcon } from './app-icon';
import { PickedValue } from './picked-value';
import { FormField } from './text-field';
import { Touchable } from './touchable';

interface PickerFieldProps {
  readonly label: string;
  /** The chosen value, or a prompt when `isEmpty`. */
  readonly text: string;
  readonly isEmpty?: boolean;
  readonly detail?: string;
  readonly icon: LucideIcon;
  readonly error?: string;
  readonly onPress: () => void;
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: sizes.outline,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.danger },
}));

/** A form field whose value is chosen in a picker. */
export function PickerField({
  label,
  text,
  isEmpty = false,
  detail,
  icon,
  error,
  onPress,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <FormField label={label} error={error}>
      <Touchable
        label={[label, text, detail].filter((part) => part !== undefined).join(', ')}
        onPress={onPress}
        style={[styles.field, error !== undefined && styles.invalidField]}
      >
        <PickedValue text={text} detail={detail} isEmpty={isEmpty} />
        <AppIcon icon={icon} tone="secondaryText" />
      </Touchable>
    </FormField>
  );
}
