import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useDevices } from '@/core/devices/use-devices';
import { NotFoundScreen } from '@/core/screens/not-found-screen';
import { createRecordId } from '@/core/storage/record-list-store';
import type { Commute } from '@/features/commutes/domain/commute';
import { createCommuteDraft, findOppositeCommute } from '@/features/commutes/domain/commute-draft';
import { useCommuteStore } from '@/features/commutes/presentation/stores/commute-store';
import { useProfile } from '@/features/profile/presentation/use-profile';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { CommuteForm, type EditorMode } from './_commute-form';

/** A repeated route parameter arrives as an array. */
type EditorParameters = Partial<Record<'id' | 'fromId' | 'toId', string | string[]>>;

function CommuteEditor({ id, fromId, toId }: EditorParameters): ReactElement {
  const { stationsById } = useTransitData();
  const { clock } = useDevices();
  const profile = useProfile();
  const store = useCommuteStore();

  function getKnownStationId(stationId: unknown): string {
    return typeof stationId === 'string' && stationsById.has(stationId) ? stationId : '';
  }

  // Read once, so that saving or deleting does not change the screen while it closes.
  const [subject] = useState((): { mode: EditorMode; commute: Commute } | undefined => {
    const commutes = store.getState().records;
    if (id !== undefined) {
      const commute = commutes.find((other) => other.id === id);
      return commute && { mode: 'edit', commute };
    }
    const isFirst = commutes.length === 0;
    const stations = {
      fromId: getKnownStationId(fromId ?? (isFirst ? profile.homeStationId : undefined)),
      toId: getKnownStationId(toId ?? (isFirst ? profile.workStationId : undefined)),
    };
    return {
      mode: findOppositeCommute(commutes, stations) === undefined ? 'new' : 'return',
      commute: createCommuteDraft(createRecordId(clock.now()), stations, commutes),
    };
  });

  return subject === undefined ? <NotFoundScreen /> : <CommuteForm {...subject} />;
}

export function CommuteEditorScreen(): ReactElement {
  const { id, fromId, toId } = useLocalSearchParams<EditorParameters>();
  return <CommuteEditor key={[id, fromId, toId].join('/')} id={id} fromId={fromId} toId={toId} />;
}
