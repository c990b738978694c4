import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';

import { Button } from '@/core/components/button';
import { useDevices } from '@/core/devices/use-devices';
import type { Coordinates } from '@/core/geo/geo';
import { useMessages } from '@/core/i18n/use-messages';
import { useNotices } from '@/core/notices/use-notices';

import { tripMessages } from '../../messages/trip-messages';

interface WalkingDirectionsButtonProps {
  readonly destination: Coordinates & { readonly name: string };
}

export function WalkingDirectionsButton({
  destination: { name, lat, lon },
}: WalkingDirectionsButtonProps): ReactElement {
  const { links } = useDevices();
  const { showError } = useNotices();
  const { walkingDirections } = useMessages(tripMessages);
  return (
    <Button
      variant="secondary"
      icon={MapPinned}
      title={walkingDirections}
      label={`${walkingDirections}: ${name}`}
      onPress={() => void links.openWalkingDirections({ lat, lon }).orTee(showError)}
    />
  );
}
