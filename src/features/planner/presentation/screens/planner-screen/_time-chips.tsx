import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/core/components/chip-group';
import { IconLabel } from '@/core/components/icon-label';
import { useDevices } from '@/core/devices/use-devices';
import { formatRelativeDate } from '@/core/i18n/format-day';
import { useLanguage } from '@/core/i18n/use-messages';
import { formatInstantTime, getLocalDate } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';

import type { PlanTime } from '../../../domain/plan-request';
import {
  applyPickedTime,
  getTimeOption,
  type PickedTimeOption,
  TIME_OPTIONS,
} from '../../../domain/time-choice';
import { plannerMessages } from '../../../messages/planner-messages';

interface TimeChipsProps {
  /** Undefined means now. */
  readonly time: PlanTime | undefined;
  readonly onChange: (time: PlanTime | undefined) => void;
}

export function TimeChips({ time, onChange }: TimeChipsProps): ReactElement {
  const { TimePicker } = useDevices();
  const language = useLanguage();
  const messages = plannerMessages[language];
  const now = useNow();
  const [picker, setPicker] = useState<{ option: PickedTimeOption; initialTime: string }>();

  return (
    <>
      <ChipGroup
        label={messages.when}
        options={TIME_OPTIONS.map((value) => ({ value, title: messages.timeOptions[value] }))}
        value={getTimeOption(time, now)}
        onChange={(option) =>
          option === 'now'
            ? onChange(undefined)
            : // The initial time is fixed here, so that a clock tick cannot move an open picker.
              setPicker({ option, initialTime: formatInstantTime(time?.at ?? now) })
        }
      />
      {time !== undefined && (
        <IconLabel
          icon={Clock}
          variant="label"
          text={messages.chosenTimes[time.type](
            formatRelativeDate(getLocalDate(time.at), getLocalDate(now), language),
            formatInstantTime(time.at),
          )}
        />
      )}
      {picker !== undefined && (
        <TimePicker
          title={messages.pickerTitles[picker.option]}
          initialTime={picker.initialTime}
          onConfirm={(clockTime) => {
            setPicker(undefined);
            onChange(applyPickedTime(time, picker.option, clockTime, now));
          }}
          onCancel={() => setPicker(undefined)}
        />
      )}
    </>
  );
}
