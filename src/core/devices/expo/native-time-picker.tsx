import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TimePickerDialog } from '@/core/components/time-picker-dialog';
import type { TimePickerProps } from '@/core/devices/time-picker';
import { useTheme } from '@/core/theme/use-theme';
import { formatInstantTime, parseClockTime, TIME_ZONE_NAME, toInstant } from '@/core/time/time';

/** The picker edits a whole date. Any day does, provided that Ceará had no daylight saving on it. */
const PICKER_DATE = '2026-01-01';
/** iOS has no 24-hour option: the locale decides. */
const TWENTY_FOUR_HOUR_LOCALE = 'pt-BR';

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });

function toPickerDate(time: string): Date {
  return new Date(toInstant(PICKER_DATE, parseClockTime(time)));
}

/** The library's component reopens the dialog whenever a callback changes, which resets the dial. */
function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatInstantTime(date.getTime())));
  const cancelPicker = useEffectEvent(onCancel);
  const [initialDate] = useState(() => toPickerDate(initialTime));

  useEffect(() => {
    let isMounted = true;
    DateTimePickerAndroid.open({
      mode: 'time',
      value: initialDate,
      is24Hour: true,
      timeZoneName: TIME_ZONE_NAME,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => isMounted && cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('time');
    };
  }, [initialDate]);

  return null;
}

function IosTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => toPickerDate(initialTime));
  return (
    <TimePickerDialog
      title={title}
      onConfirm={() => onConfirm(formatInstantTime(date.getTime()))}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        value={date}
        locale={TWENTY_FOUR_HOUR_LOCALE}
        timeZoneName={TIME_ZONE_NAME}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.wheels}
      />
    </TimePickerDialog>
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
