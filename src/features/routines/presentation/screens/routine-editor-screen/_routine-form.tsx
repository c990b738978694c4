import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Page } from '@/core/components/page';
import { Column, Row } from '@/core/components/stack';
import { TextField } from '@/core/components/text-field';
import { TimeField } from '@/core/components/time-field';
import { ToggleRow } from '@/core/components/toggle';
import { WeekdayPicker } from '@/core/components/weekday-picker';
import { useRecordEditor } from '@/core/forms/use-record-editor';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { goBack } from '@/core/navigation/go-back';
import { useNotices } from '@/core/notices/use-notices';
import { NotificationHint } from '@/core/notifications/notification-hint';
import { useIsLargeText } from '@/core/theme/use-theme';
import {
  isValidName,
  isValidOffset,
  MAX_NAME_LENGTH,
  MAX_NOTIFY_BEFORE_MIN,
  parseOffset,
  type Routine,
  validateRoutine,
} from '@/features/routines/domain/routine';
import { routineMessages } from '@/features/routines/messages/routine-messages';
import { useNotificationPrompt } from '@/features/routines/presentation/hooks/use-notification-prompt';
import { useReminderStores } from '@/features/routines/presentation/stores/reminder-stores';
import { StationPairFields } from '@/features/search/presentation/components/station-field';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { NotificationPreview } from './_notification-preview';

interface RoutineFormProps {
  readonly routine: Routine;
  readonly isNew: boolean;
}

const styles = StyleSheet.create({ halfWidth: { flex: 1 } });

export function RoutineForm({ routine, isNew }: RoutineFormProps): ReactElement {
  const messages = useMessages(routineMessages);
  const { save } = useMessages(commonMessages);
  const data = useTransitData();
  const { showMessage } = useNotices();
  const promptForNotifications = useNotificationPrompt();
  const halfWidthStyle = !useIsLargeText() && styles.halfWidth;
  const { draft, errors, isSaving, updateDraft, saveDraft, deleteRecord } = useRecordEditor({
    store: useReminderStores().routineStore,
    getInitialRecord: () => routine,
    validate: (candidate) => validateRoutine(data, candidate),
    deletedText: messages.deleted,
  });

  function leaveEditor(): void {
    goBack();
    showMessage(messages.saved);
    if (draft.enabled) promptForNotifications();
  }

  return (
    <Page
      title={isNew ? messages.add : messages.editTitle}
      trailing={
        !isNew && (
          <IconButton
            icon={Trash}
            label={messages.deleteRoutine}
            tone="danger"
            onPress={deleteRecord}
          />
        )
      }
      footer={<Button title={save} isBusy={isSaving} onPress={() => saveDraft(leaveEditor)} />}
    >
      <Column gap="lg">
        <TextField
          label={messages.name}
          placeholder={messages.namePlaceholder}
          returnKeyType="done"
          value={draft.name}
          error={isValidName(draft.name) ? undefined : messages.nameTooLong(MAX_NAME_LENGTH)}
          onChangeText={(name) => updateDraft({ name })}
        />
        <StationPairFields trip={draft} errors={errors} onChange={updateDraft} />
        <Row align="flex-start" gap="md" stacksOnLargeText>
          <View style={halfWidthStyle}>
            <TimeField
              label={messages.departTime}
              time={draft.departTime}
              onChange={(departTime) => updateDraft({ departTime })}
            />
          </View>
          <View style={halfWidthStyle}>
            <TextField
              label={messages.notifyBefore}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              defaultValue={String(routine.notifyBeforeMin)}
              error={
                isValidOffset(draft.notifyBeforeMin)
                  ? undefined
                  : messages.offsetInvalid(MAX_NOTIFY_BEFORE_MIN)
              }
              onChangeText={(text) => updateDraft({ notifyBeforeMin: parseOffset(text) })}
            />
          </View>
        </Row>
        <WeekdayPicker
          weekdays={draft.weekdays}
          error={errors?.weekdays}
          onChange={(weekdays) => updateDraft({ weekdays })}
        />
        <NotificationPreview routine={draft} />
        <ToggleRow
          title={messages.enabled}
          isOn={draft.enabled}
          onChange={(enabled) => updateDraft({ enabled })}
        />
        {draft.enabled && <NotificationHint />}
      </Column>
    </Page>
  );
}
