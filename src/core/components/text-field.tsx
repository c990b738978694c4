import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { radii, sizes, spacing, textStyles } from '@/core/theme/tokens';
import { createStylesHook, useTheme } from '@/core/theme/use-theme';

import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { Column, Row } from './stack';

interface FormFieldProps {
  readonly label: string;
  readonly error?: string;
  readonly children: ReactNode;
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...textStyles.body,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: sizes.outline,
    borderColor: colors.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.danger },
}));

/** A control with its label above and its error beneath. */
export function FormField({ label, error, children }: FormFieldProps): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="label" tone="secondaryText">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <Row gap="xs" accessible role="alert" aria-live="polite">
          <AppIcon icon={CircleAlert} size={sizes.iconSmall} tone="danger" />
          <AppText variant="caption" weight="medium" tone="danger">
            {error}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

export function TextField({
  label,
  error,
  ...inputProps
}: Omit<FormFieldProps, 'children'> & TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} error={error}>
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          error !== undefined && styles.invalidInput,
        ]}
      />
    </FormField>
  );
}
