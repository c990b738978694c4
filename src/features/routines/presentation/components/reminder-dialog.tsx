import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Row } from '@/core/components/stack';
import type { AppError } from '@/core/errors/app-error';
import { errorMessages } from '@/core/errors/error-messages';
import { commonMessages } from '@/core/i18n/common-messages';
import { capitalizeText, formatDuration, formatSpokenDuration } from '@/core/i18n/format';
import { formatWeekdayDate } from '@/core/i18n/format-day';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { useNotices } from '@/core/notices/use-notices';
import { NotificationHint } from '@/core/notifications/notification-hint';
import { formatInstantTime, getLocalDate, MINUTE_MS } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import {
  createDepartureReminder,
  listReminderOffsets,
  type ReminderDeparture,
} from '../../domain/departure-reminder';
import { formatRoute } from '../../domain/format';
import { reminderMessages } from '../../messages/reminder-messages';
import { useCancelReminder, useFindReminder } from '../hooks/use-departure-reminders';
import { useNotificationPrompt } from '../hooks/use-notification-prompt';
import { useReminderStores } from '../stores/reminder-stores';

interface ReminderDialogProps {
  readonly departure: ReminderDeparture;
  readonly onClose: () => void;
}

/** Sets, changes or cancels the one-off reminder of `departure`. Shown while it is mounted. */
export function ReminderDialog({ departure, onClose }: ReminderDialogProps): ReactElement {
  const language = useLanguage();
  const messages = useMessages(reminderMessages);
  const data = useTransitData();
  const { save } = useReminderStores().departureReminderStore.getState();
  const { showMessage } = useNotices();
  const promptForNotifications = useNotificationPrompt();
  const cancelReminder = useCancelReminder();
  const current = useFindReminder()(departure)?.reminder;
  const offsets = listReminderOffsets(departure.departAt, useNow());
  // A notice would be hidden behind the dialog, so a failed write is shown inside it.
  const [error, setError] = useState<AppError>();

  const formatNotifyTime = (minutes: number): string =>
    formatInstantTime(departure.departAt - minutes * MINUTE_MS);

  function saveReminder(minutes: number): void {
    const reminder = createDepartureReminder(departure, minutes);
    void save({ ...reminder, id: current?.id ?? reminder.id }).match(() => {
      onClose();
      showMessage(messages.saved(formatNotifyTime(minutes)), {
        title: messages.seeAll,
        onPress: () => router.push(ROUTES.routines),
      });
      promptForNotifications();
    }, setError);
  }

  const day = capitalizeText(formatWeekdayDate(getLocalDate(departure.departAt), language));
  return (
    <Dialog
      title={messages.remindMe(formatInstantTime(departure.departAt))}
      description={`${day} · ${formatRoute(data, departure, language)}`}
      onClose={onClose}
    >
      {error === undefined ? (
        <NotificationHint />
      ) : (
        <Banner text={errorMessages[language][error.messageKey]} />
      )}
      {offsets.length === 0 && <AppText>{messages.tooLate}</AppText>}
      <DividedList>
        {offsets.map((minutes) => (
          <ListRow
            key={minutes}
            role="radio"
            aria-checked={minutes === current?.notifyBeforeMin}
            title={messages.offset(formatDuration(minutes))}
            label={`${messages.offset(formatSpokenDuration(minutes, language))}, ${messages.remindAt(formatNotifyTime(minutes))}`}
            trailing={
              <Row>
                {minutes === current?.notifyBeforeMin && <AppIcon icon={Check} />}
                <AppText isNumeric tone="secondaryText">
                  {formatNotifyTime(minutes)}
                </AppText>
              </Row>
            }
            onPress={() => saveReminder(minutes)}
          />
        ))}
      </DividedList>
      {current !== undefined && (
        <Button
          variant="danger"
          title={messages.cancelReminder}
          onPress={() => {
            onClose();
            void cancelReminder(current);
          }}
        />
      )}
      <Button variant="secondary" title={commonMessages[language].close} onPress={onClose} />
    </Dialog>
  );
}
