import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import { SwipeDeleteList, type SwipeDeleteRow } from '@/core/components/swipe-delete-list';
import { ToggleIndicator } from '@/core/components/toggle';
import { Touchable } from '@/core/components/touchable';
import { formatSpokenWeekdays, formatWeekdays } from '@/core/forms/format-weekdays';
import { useDeleteRecord } from '@/core/forms/use-delete-record';
import { capitalizeText, formatDuration, formatSpokenDuration } from '@/core/i18n/format';
import { formatRelativeDate } from '@/core/i18n/format-day';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getRoutineEditorHref } from '@/core/navigation/routes';
import { useNotices } from '@/core/notices/use-notices';
import { getLocalDate } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import { formatRoute, formatSpokenRoute } from '@/features/routines/domain/format';
import { findNextRoutineNotification } from '@/features/routines/domain/notification-plan';
import type { Routine } from '@/features/routines/domain/routine';
import { hasRouteStations } from '@/features/routines/domain/trains';
import { routineMessages } from '@/features/routines/messages/routine-messages';
import { useReminderStores } from '@/features/routines/presentation/stores/reminder-stores';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

export function RoutineList({ routines }: { readonly routines: readonly Routine[] }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(routineMessages);
  const data = useTransitData();
  const now = useNow();
  const { showError } = useNotices();
  const { routineStore } = useReminderStores();
  const deleteRoutine = useDeleteRecord(routineStore, messages.deleted);

  function getStatus(routine: Routine): ComponentProps<typeof IconLabel> {
    if (!hasRouteStations(data, routine)) {
      return { icon: TriangleAlert, text: messages.pickAgain, tone: 'warning' };
    }
    const next = routine.enabled
      ? findNextRoutineNotification(data, routine, now, language)
      : undefined;
    if (next === undefined) return { icon: BellOff, text: messages.off };
    const day = capitalizeText(
      formatRelativeDate(getLocalDate(next.departAt), getLocalDate(now), language),
    );
    return { icon: TrainFront, text: `${day}: ${next.summary}`, tone: 'text' };
  }

  function toggleRoutine(routine: Routine): void {
    void routineStore
      .getState()
      .save({ ...routine, enabled: !routine.enabled })
      .orTee(showError);
  }

  function renderRow(routine: Routine): SwipeDeleteRow {
    const { departTime, weekdays, notifyBeforeMin, enabled } = routine;
    const name = routine.name.trim();
    const spokenRoute = formatSpokenRoute(data, routine, language);
    const status = getStatus(routine);
    const tone = enabled ? 'text' : 'secondaryText';
    const describeOffset = (duration: string): string =>
      notifyBeforeMin === 0 ? messages.noOffset : messages.offset(duration);
    const spokenParts = [
      name,
      departTime,
      spokenRoute,
      formatSpokenWeekdays(weekdays, language),
      describeOffset(formatSpokenDuration(notifyBeforeMin, language)),
      status.text,
    ];
    return {
      name: name || spokenRoute,
      label: spokenParts.filter((part) => part !== '').join(', '),
      content: (
        <>
          <Row align="baseline" wraps>
            <AppText variant="countdown" tone={tone}>
              {departTime}
            </AppText>
            {name !== '' && (
              <AppText variant="headline" tone={tone}>
                {name}
              </AppText>
            )}
          </Row>
          <AppText tone={tone}>{formatRoute(data, routine, language)}</AppText>
          <AppText variant="caption" tone="secondaryText">
            {`${formatWeekdays(weekdays, language)} · ${describeOffset(formatDuration(notifyBeforeMin))}`}
          </AppText>
          <IconLabel {...status} variant="label" />
        </>
      ),
      accessory: (
        <Touchable
          role="switch"
          aria-checked={enabled}
          label={messages.toggle(name || spokenRoute)}
          onPress={() => toggleRoutine(routine)}
        >
          <ToggleIndicator isOn={enabled} />
        </Touchable>
      ),
    };
  }

  return (
    <SwipeDeleteList
      records={[...routines].sort((a, b) => a.departTime.localeCompare(b.departTime))}
      renderRow={renderRow}
      onOpen={({ id }) => router.push(getRoutineEditorHref({ id }))}
      onDelete={deleteRoutine}
    />
  );
}
