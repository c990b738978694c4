import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useDevices } from '@/core/devices/use-devices';
import { NotFoundScreen } from '@/core/screens/not-found-screen';
import { createRecordId } from '@/core/storage/record-list-store';
import { createRoutineDraft } from '@/features/routines/domain/routine';
import { useReminderStores } from '@/features/routines/presentation/stores/reminder-stores';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { RoutineForm } from './_routine-form';

/** A repeated route parameter arrives as an array. */
type EditorParameters = Partial<Record<'id' | 'fromId' | 'toId' | 'departTime', string | string[]>>;

function RoutineEditor({ id, ...values }: EditorParameters): ReactElement {
  const data = useTransitData();
  const { clock } = useDevices();
  const { routineStore } = useReminderStores();
  // Read once, so that deleting the routine does not change the screen while it closes.
  const [routine] = useState(() =>
    id === undefined
      ? createRoutineDraft(data, createRecordId(clock.now()), values)
      : routineStore.getState().records.find((other) => other.id === id),
  );
  if (routine === undefined) return <NotFoundScreen />;
  return <RoutineForm routine={routine} isNew={id === undefined} />;
}

export function RoutineEditorScreen(): ReactElement {
  const { id, fromId, toId, departTime } = useLocalSearchParams<EditorParameters>();
  const parameters = { id, fromId, toId, departTime };
  return <RoutineEditor key={JSON.stringify(parameters)} {...parameters} />;
}
