import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Page } from '@/core/components/page';
import { Column } from '@/core/components/stack';
import { ToggleRow } from '@/core/components/toggle';
import type { AppError } from '@/core/errors/app-error';
import { errorMessages } from '@/core/errors/error-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { getRoutineEditorHref } from '@/core/navigation/routes';
import { useNotices } from '@/core/notices/use-notices';
import { NotificationHint } from '@/core/notifications/notification-hint';
import { SUNDAY_NOTICE_TIME } from '@/features/routines/domain/sunday-notice';
import { routineMessages } from '@/features/routines/messages/routine-messages';
import { DueReminderBanner } from '@/features/routines/presentation/components/due-reminder-banner';
import { useDueReminder } from '@/features/routines/presentation/hooks/use-due-reminder';
import { useReminderStores } from '@/features/routines/presentation/stores/reminder-stores';

import { ReminderList } from './_reminder-list';
import { RoutineList } from './_routine-list';

/** One banner at a time. A due reminder includes the hint. */
function StatusBanner({ readError }: { readonly readError?: AppError }): ReactElement {
  const errorTexts = useMessages(errorMessages);
  if (useDueReminder() !== undefined) return <DueReminderBanner />;
  if (readError !== undefined) return <Banner text={errorTexts[readError.messageKey]} />;
  return <NotificationHint />;
}

function SundayNoticeRow(): ReactElement {
  const messages = useMessages(routineMessages);
  const { showError } = useNotices();
  const { isSundayNoticeEnabled, setSundayNoticeEnabled } = useStore(useReminderStores().planStore);
  return (
    <ToggleRow
      icon={MoonStar}
      title={messages.sundayNotice}
      subtitle={messages.sundayDescription(SUNDAY_NOTICE_TIME)}
      isOn={isSundayNoticeEnabled}
      onChange={(isOn) => void setSundayNoticeEnabled(isOn).orTee(showError)}
    />
  );
}

export function RoutinesScreen(): ReactElement {
  const messages = useMessages(routineMessages);
  const { routineStore, departureReminderStore } = useReminderStores();
  const routines = useStore(routineStore);
  const reminders = useStore(departureReminderStore);
  const isEmpty = routines.records.length === 0;

  return (
    <Page
      title={messages.title}
      subtitle={isEmpty ? undefined : messages.subtitle}
      footer={
        <Button
          title={messages.add}
          icon={Plus}
          onPress={() => router.push(getRoutineEditorHref({}))}
        />
      }
    >
      <StatusBanner readError={routines.readError ?? reminders.readError} />
      {!isEmpty && <RoutineList routines={routines.records} />}
      <ReminderList reminders={reminders.records} />
      {isEmpty && (
        <Column isFlexible justify="center">
          <EmptyState
            icon={AlarmClock}
            title={messages.emptyTitle}
            description={messages.emptyDescription}
          />
        </Column>
      )}
      <SundayNoticeRow />
    </Page>
  );
}
