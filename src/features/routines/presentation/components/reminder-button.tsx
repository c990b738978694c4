import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useState } from 'react';

import { IconButton, type IconButtonVariant } from '@/core/components/icon-button';
import { useMessages } from '@/core/i18n/use-messages';
import { formatInstantTime } from '@/core/time/time';

import type { ReminderDeparture } from '../../domain/departure-reminder';
import { reminderMessages } from '../../messages/reminder-messages';
import { useFindReminder } from '../hooks/use-departure-reminders';
import { ReminderDialog } from './reminder-dialog';

interface ReminderButtonProps extends ReminderDeparture {
  readonly variant?: IconButtonVariant;
}

/** A bell that opens `ReminderDialog`, and is filled while the departure has a reminder. */
export function ReminderButton({
  variant = 'plain',
  ...departure
}: ReminderButtonProps): ReactElement {
  const messages = useMessages(reminderMessages);
  const isSet = useFindReminder()(departure) !== undefined;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const time = formatInstantTime(departure.departAt);
  return (
    <>
      <IconButton
        variant={variant}
        icon={isSet ? BellRing : Bell}
        isFilled={isSet}
        label={isSet ? messages.changeReminder(time) : messages.remindMe(time)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ReminderDialog departure={departure} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
