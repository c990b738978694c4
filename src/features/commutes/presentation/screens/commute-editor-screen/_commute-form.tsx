import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Page } from '@/core/components/page';
import { Column, Row } from '@/core/components/stack';
import { TimeField } from '@/core/components/time-field';
import { WeekdayPicker } from '@/core/components/weekday-picker';
import { useRecordEditor } from '@/core/forms/use-record-editor';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { goBack } from '@/core/navigation/go-back';
import { getCommuteEditorHref } from '@/core/navigation/routes';
import { useNotices } from '@/core/notices/use-notices';
import { useIsLargeText } from '@/core/theme/use-theme';
import type { Commute } from '@/features/commutes/domain/commute';
import { findOppositeCommute, validateCommute } from '@/features/commutes/domain/commute-draft';
import { crossesMidnight } from '@/features/commutes/domain/commute-window';
import { commuteMessages } from '@/features/commutes/messages';
import { useCommuteStore } from '@/features/commutes/presentation/stores/commute-store';
import { useRouteFormatter } from '@/features/commutes/presentation/use-route-formatter';
import { StationPairFields } from '@/features/search/presentation/components/station-field';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

export type EditorMode = 'new' | 'return' | 'edit';

interface CommuteFormProps {
  readonly mode: EditorMode;
  readonly commute: Commute;
}

const styles = StyleSheet.create({ halfWidth: { flex: 1 } });

/** Returns a function that leaves the editor, after offering the way back if none is saved. */
function useReturnOffer(): (commute: Commute) => Promise<void> {
  const messages = useMessages(commuteMessages);
  const { requestConfirmation } = useNotices();
  const store = useCommuteStore();
  const formatRoute = useRouteFormatter();

  return async (commute) => {
    const returnRoute = { fromId: commute.toId, toId: commute.fromId };
    const isAccepted =
      findOppositeCommute(store.getState().records, commute) === undefined &&
      (await requestConfirmation({
        title: messages.offerReturn,
        description: formatRoute(returnRoute).text,
        confirmTitle: messages.addReturn,
        cancelTitle: messages.notNow,
      }));
    if (isAccepted) router.replace(getCommuteEditorHref(returnRoute));
    else goBack();
  };
}

export function CommuteForm({ mode, commute }: CommuteFormProps): ReactElement {
  const messages = useMessages(commuteMessages);
  const { save } = useMessages(commonMessages);
  const data = useTransitData();
  const offerReturn = useReturnOffer();
  const timeFieldStyle = !useIsLargeText() && styles.halfWidth;
  const { draft, errors, isSaving, updateDraft, saveDraft, deleteRecord } = useRecordEditor({
    store: useCommuteStore(),
    getInitialRecord: () => commute,
    validate: (candidate) => validateCommute(data, candidate),
    deletedText: messages.deleted,
  });

  return (
    <Page
      title={messages[`${mode}Title`]}
      trailing={
        mode === 'edit' && (
          <IconButton
            icon={Trash}
            label={messages.deleteCommute}
            tone="danger"
            onPress={deleteRecord}
          />
        )
      }
      footer={
        <Button
          title={save}
          isBusy={isSaving}
          onPress={() => saveDraft(mode === 'edit' ? goBack : offerReturn)}
        />
      }
    >
      <Column gap="lg">
        <StationPairFields trip={draft} errors={errors} onChange={updateDraft} />
        <Column gap="sm">
          <Row align="flex-start" gap="md" stacksOnLargeText>
            <View style={timeFieldStyle}>
              <TimeField
                label={messages.windowStart}
                time={draft.windowStart}
                onChange={(windowStart) => updateDraft({ windowStart })}
              />
            </View>
            <View style={timeFieldStyle}>
              <TimeField
                label={messages.windowEnd}
                time={draft.windowEnd}
                error={errors?.windowEnd && messages[errors.windowEnd]}
                onChange={(windowEnd) => updateDraft({ windowEnd })}
              />
            </View>
          </Row>
          <AppText variant="caption" tone="secondaryText">
            {crossesMidnight(draft) ? messages.overnightHint : messages.windowHint}
          </AppText>
        </Column>
        <WeekdayPicker
          weekdays={draft.weekdays}
          error={errors?.weekdays}
          onChange={(weekdays) => updateDraft({ weekdays })}
        />
      </Column>
    </Page>
  );
}
