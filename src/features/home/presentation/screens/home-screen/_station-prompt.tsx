import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { usePermissions } from '@/core/permissions/use-permissions';
import { useUpdateProfile } from '@/features/profile/presentation/use-profile';
import { StationPickerModal } from '@/features/search/presentation/components/station-picker-modal';
import { usePosition } from '@/features/stations/presentation/use-rider-station';

import { homeMessages } from '../../../messages';

/** Offers a manual pick, and location, while no station is known to be nearby. */
export function StationPrompt({ hasStation }: { readonly hasStation: boolean }): ReactElement {
  const messages = useMessages(homeMessages);
  const permissions = usePermissions();
  const position = usePosition();
  const updateProfile = useUpdateProfile();
  const [isPicking, setIsPicking] = useState(false);
  const isLocationOn = permissions.location === 'granted' && permissions.isLocationEnabled;

  function getDescription(): string {
    if (!isLocationOn) return messages.locationOffDescription;
    return position === undefined ? messages.locatingDescription : messages.farDescription;
  }

  const buttons = (
    <Column gap="sm">
      <Button
        title={hasStation ? messages.pickOtherStation : messages.pickStation}
        variant={hasStation ? 'secondary' : 'primary'}
        onPress={() => setIsPicking(true)}
      />
      {!isLocationOn && (
        <Button
          title={messages.useLocation}
          icon={LocateFixed}
          variant="secondary"
          onPress={() => void permissions.requestOrOpenSettings('location')}
        />
      )}
    </Column>
  );

  return (
    <>
      {hasStation ? (
        buttons
      ) : (
        <EmptyState icon={MapPin} title={messages.pickTitle} description={getDescription()}>
          {buttons}
        </EmptyState>
      )}
      {isPicking && (
        <StationPickerModal
          title={messages.pickStation}
          onSelect={(pickedStationId) => {
            setIsPicking(false);
            void updateProfile({ pickedStationId });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
