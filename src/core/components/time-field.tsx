import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { useDevices } from '@/core/devices/use-devices';

import { PickerField } from './picker-field';

interface TimeFieldProps {
  readonly label: string;
  /** `HH:MM`. */
  readonly time: string;
  readonly error?: string;
  readonly onChange: (time: string) => void;
}

export function TimeField({ label, time, error, onChange }: TimeFieldProps): ReactElement {
  const { TimePicker } = useDevices();
  const [isPicking, setIsPicking] = useState(false);

  function confirmTime(pickedTime: string): void {
    setIsPicking(false);
    onChange(pickedTime);
  }

  return (
    <>
      <PickerField
        label={label}
        text={time}
        icon={Clock}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TimePicker
          title={label}
          initialTime={time}
          onConfirm={confirmTime}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
