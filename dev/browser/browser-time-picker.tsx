import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { TextInput } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/stack';
import { TimePickerDialog } from '@/core/components/time-picker-dialog';
import type { TimePickerProps } from '@/core/devices/time-picker';
import { defineMessages } from '@/core/i18n/messages';
import { useMessages } from '@/core/i18n/use-messages';
import { radii, spacing, textStyles, type TextVariant } from '@/core/theme/tokens';
import { createStylesHook, useIsLargeText } from '@/core/theme/use-theme';
import { CLOCK_TIME_PATTERN, padTwoDigits } from '@/core/time/time';

const messages = defineMessages({
  en: {
    hour: 'Hour',
    minute: 'Minute',
    increase: (field: string) => `${field}: increase`,
    decrease: (field: string) => `${field}: decrease`,
  },
  pt: {
    hour: 'Hora',
    minute: 'Minuto',
    increase: (field) => `${field}: aumentar`,
    decrease: (field) => `${field}: diminuir`,
  },
});

const useStyles = createStylesHook((colors) => ({
  field: { flex: 1 },
  input: {
    width: '100%',
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    backgroundColor: colors.surface,
    color: colors.text,
    outlineColor: colors.primary,
  },
  invalidInput: { color: colors.danger },
}));

/** Enlarged `display` digits are wider than a field. */
function useDigitsVariant(): TextVariant {
  return useIsLargeText() ? 'title' : 'display';
}

interface DigitsFieldProps {
  readonly label: string;
  readonly text: string;
  /** The arrows wrap around at this value. */
  readonly modulus: number;
  readonly onChange: (text: string) => void;
}

function DigitsField({ label, text, modulus, onChange }: DigitsFieldProps): ReactElement {
  const styles = useStyles();
  const digitsVariant = useDigitsVariant();
  const { increase, decrease } = useMessages(messages);
  const addToValue = (step: number): void =>
    onChange(padTwoDigits((Number(text) + step + modulus) % modulus));
  return (
    <Column align="center" style={styles.field}>
      <IconButton
        icon={ChevronUp}
        variant="plain"
        label={increase(label)}
        onPress={() => addToValue(1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        value={text}
        onChangeText={(typedText) => onChange(typedText.replace(/\D/g, ''))}
        onBlur={() => onChange(padTwoDigits(Number(text)))}
        style={[
          textStyles[digitsVariant],
          styles.input,
          Number(text) >= modulus && styles.invalidInput,
        ]}
      />
      <IconButton
        icon={ChevronDown}
        variant="plain"
        label={decrease(label)}
        onPress={() => addToValue(-1)}
      />
    </Column>
  );
}

/** Stands in for the system's time picker, which does not render in a browser. */
export function BrowserTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const labels = useMessages(messages);
  const digitsVariant = useDigitsVariant();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3, 5));
  const time = `${padTwoDigits(Number(hour))}:${padTwoDigits(Number(minute))}`;
  return (
    <TimePickerDialog
      title={title}
      canConfirm={CLOCK_TIME_PATTERN.test(time)}
      onConfirm={() => onConfirm(time)}
      onCancel={onCancel}
    >
      <Row>
        <DigitsField label={labels.hour} text={hour} modulus={24} onChange={setHour} />
        <AppText variant={digitsVariant} aria-hidden>
          :
        </AppText>
        <DigitsField label={labels.minute} text={minute} modulus={60} onChange={setMinute} />
      </Row>
    </TimePickerDialog>
  );
}
