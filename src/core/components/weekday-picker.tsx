import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getItem } from '@/core/collections';
import { formMessages } from '@/core/forms/messages';
import { useFieldErrorText } from '@/core/forms/use-field-error-text';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import type { WeekdayFlags } from '@/core/time/time';
import type { FieldErrorKey } from '@/core/validation/weekly-trip';

import { AppText } from './app-text';
import { FormField } from './text-field';
import { Touchable } from './touchable';

interface WeekdayPickerProps {
  readonly weekdays: WeekdayFlags;
  readonly error?: FieldErrorKey;
  readonly onChange: (weekdays: WeekdayFlags) => void;
}

const useStyles = createStylesHook((colors) => ({
  // Seven touch targets need 8 points more than the margins leave on a 360-point screen.
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  target: { flexGrow: 1, padding: spacing.xxs },
  day: {
    minHeight: sizes.iconCircle,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.primary },
}));

export function WeekdayPicker({ weekdays, error, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const label = useMessages(formMessages).weekdays;
  const { weekdays: names, shortWeekdays: shortNames } = useMessages(commonMessages);

  function toggleWeekday(weekday: number): void {
    onChange(weekdays.map((isSelected, other) => (other === weekday ? !isSelected : isSelected)));
  }

  return (
    <FormField label={label} error={useFieldErrorText(error)}>
      <View role="group" aria-label={label} style={styles.group}>
        {weekdays.map((isSelected, weekday) => (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            label={getItem(names, weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <AppText variant="label" tone={isSelected ? 'onPrimary' : 'text'}>
                {getItem(shortNames, weekday)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </FormField>
  );
}
