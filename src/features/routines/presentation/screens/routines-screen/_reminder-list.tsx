import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { Section } from '@/core/components/section';
import { Row } from '@/core/components/stack';
import { SwipeDeleteList, type SwipeDeleteRow } from '@/core/components/swipe-delete-list';
import { capitalizeText } from '@/core/i18n/format';
import { formatRelativeDate } from '@/core/i18n/format-day';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { formatInstantTime, getLocalDate } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import {
  type CheckedReminder,
  type DepartureReminder,
  listUpcomingReminders,
  type ReminderDeparture,
} from '@/features/routines/domain/departure-reminder';
import { formatRoute, formatSpokenRoute } from '@/features/routines/domain/format';
import { reminderMessages } from '@/features/routines/messages/reminder-messages';
import { routineMessages } from '@/features/routines/messages/routine-messages';
import { ReminderDialog } from '@/features/routines/presentation/components/reminder-dialog';
import { useCancelReminder } from '@/features/routines/presentation/hooks/use-departure-reminders';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

interface ReminderListProps {
  readonly reminders: readonly DepartureReminder[];
}

/** The one-off reminders whose train has not left. Renders nothing without one. */
export function ReminderList({ reminders }: ReminderListProps): ReactElement | null {
  const language = useLanguage();
  const messages = useMessages(reminderMessages);
  const { reminders: title, reminderName } = useMessages(routineMessages);
  const data = useTransitData();
  const now = useNow();
  const cancelReminder = useCancelReminder();
  const [openDeparture, setOpenDeparture] = useState<ReminderDeparture>();
  const upcoming = listUpcomingReminders(data, reminders, now);
  if (upcoming.length === 0) return null;

  function getWarning({ reminder, train }: CheckedReminder): string | undefined {
    if (train === undefined) return messages.removed;
    if (train.departAt !== reminder.departAt)
      return messages.moved(formatInstantTime(reminder.departAt));
    if (train.operation !== undefined) {
      return `${train.operation.title[language]}. ${messages.unconfirmed}`;
    }
    return train.isEstimate ? messages.unconfirmed : undefined;
  }

  function renderRow(checked: CheckedReminder): SwipeDeleteRow {
    const { reminder, departAt, deliverAt } = checked;
    const time = formatInstantTime(departAt);
    const day = capitalizeText(
      formatRelativeDate(getLocalDate(departAt), getLocalDate(now), language),
    );
    const notifyText = capitalizeText(messages.remindAt(formatInstantTime(deliverAt)));
    const warning = getWarning(checked);
    const spokenParts = [
      day,
      messages.trainAt(time),
      formatSpokenRoute(data, reminder, language),
      notifyText,
      warning,
    ];
    return {
      name: reminderName(time),
      label: spokenParts.filter((part) => part !== undefined).join(', '),
      content: (
        <>
          <Row align="baseline" wraps>
            <AppText variant="countdown">{time}</AppText>
            <AppText variant="headline">{day}</AppText>
          </Row>
          <AppText>{formatRoute(data, reminder, language)}</AppText>
          <IconLabel icon={Bell} text={notifyText} />
          {warning !== undefined && (
            <IconLabel icon={TriangleAlert} text={warning} variant="label" tone="warning" />
          )}
        </>
      ),
    };
  }

  return (
    <Section title={title}>
      <SwipeDeleteList
        records={upcoming.map((checked) => ({ ...checked, id: checked.reminder.id }))}
        renderRow={renderRow}
        onOpen={({ reminder, departAt }) => setOpenDeparture({ ...reminder, departAt })}
        onDelete={({ reminder }) => cancelReminder(reminder)}
      />
      {openDeparture !== undefined && (
        <ReminderDialog departure={openDeparture} onClose={() => setOpenDeparture(undefined)} />
      )}
    </Section>
  );
}
