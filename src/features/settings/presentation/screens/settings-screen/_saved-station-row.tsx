import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { Column, Row } from '@/core/components/stack';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { useUpdateProfile } from '@/features/profile/presentation/use-profile';
import { searchMessages } from '@/features/search/messages';
import {
  SAVED_STATION_ICONS,
  type SavedStationKind,
  useSavedStation,
} from '@/features/search/presentation/components/saved-station-button';
import { StationPickerModal } from '@/features/search/presentation/components/station-picker-modal';
import { settingsMessages } from '@/features/settings/messages';

export function SavedStationRow({ kind }: { readonly kind: SavedStationKind }): ReactElement {
  const messages = useMessages(settingsMessages);
  const title = useMessages(commonMessages)[kind];
  const pickerTitle = useMessages(searchMessages)[`${kind}Station`];
  const station = useSavedStation(kind);
  const updateProfile = useUpdateProfile();
  const [isPicking, setIsPicking] = useState(false);

  function saveStation(stationId: string | undefined): void {
    setIsPicking(false);
    void updateProfile({ [`${kind}StationId`]: stationId });
  }

  return (
    <Row>
      <Column isFlexible>
        <ListRow
          icon={SAVED_STATION_ICONS[kind]}
          title={title}
          subtitle={station ? `${station.name} · ${station.city}` : messages.stationNotSet}
          // The remove button takes the chevron's position.
          trailing={station && false}
          onPress={() => setIsPicking(true)}
        />
      </Column>
      {station && (
        <IconButton
          icon={X}
          label={messages.removeStation(title)}
          variant="plain"
          tone="secondaryText"
          onPress={() => saveStation(undefined)}
        />
      )}
      {isPicking && (
        <StationPickerModal
          title={pickerTitle}
          onSelect={saveStation}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
