import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { usePermissions } from '@/core/permissions/use-permissions';
import { MINUTE_MS } from '@/core/time/time';

import { getCurrentDelay } from '../../../domain/travel-progress';
import { hasNoConnectionLeft, hasNoTrainLeft } from '../../../domain/travel-session';
import { travelMessages } from '../../messages';
import type { ActiveTravel } from '../../service/travel-state';

type NoteKey = keyof typeof travelMessages.en.notes;

interface StatusNoteProps {
  readonly travel: ActiveTravel;
  readonly color: string;
}

const ICONS: Readonly<Record<NoteKey, LucideIcon>> = {
  no_connection: TriangleAlert,
  no_alternative: TriangleAlert,
  missed: TriangleAlert,
  opposite: ArrowLeftRight,
  overdue: ClockAlert,
  no_location: LocateOff,
  no_signal: LocateOff,
};

function selectNote(
  { data, session, progress }: ActiveTravel,
  canLocate: boolean,
): NoteKey | undefined {
  const { phase } = session;
  if (hasNoTrainLeft(session)) return 'no_alternative';
  if (hasNoConnectionLeft(session)) return 'no_connection';
  if (phase.status === 'waiting' && !progress.isAboard) {
    if (phase.missedTrain === 'replanned') return 'missed';
    if (phase.isOppositeDirection === true) return 'opposite';
    if (getCurrentDelay(data, session) >= MINUTE_MS) return 'overdue';
  }
  if (!canLocate) return 'no_location';
  return progress.isAboard && progress.source === 'estimate' ? 'no_signal' : undefined;
}

/** Says how the trip departs from the plan, or why the position is an estimate. */
export function StatusNote({ travel, color }: StatusNoteProps): ReactElement | null {
  const { notes } = useMessages(travelMessages);
  const { location, isLocationEnabled } = usePermissions();
  const noteKey = selectNote(travel, location === 'granted' && isLocationEnabled);
  if (noteKey === undefined) return null;
  return (
    <Row aria-live="polite">
      <AppIcon icon={ICONS[noteKey]} color={color} />
      <AppText variant="callout" weight="medium" color={color}>
        {notes[noteKey]}
      </AppText>
    </Row>
  );
}
