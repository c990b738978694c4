import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { useDevices } from '@/core/devices/use-devices';
import { useMessages } from '@/core/i18n/use-messages';
import { useProfile, useUpdateProfile } from '@/features/profile/presentation/use-profile';
import type { Station } from '@/features/transit-data/domain/timetable';

import { stationMessages } from '../../messages';

export function StarButton({ station }: { readonly station: Station }): ReactElement {
  const messages = useMessages(stationMessages);
  const { haptics } = useDevices();
  const updateProfile = useUpdateProfile();
  const isStarred = useProfile().starredStationIds.includes(station.id);

  function toggleStar(): void {
    haptics.playSelection();
    void updateProfile(({ starredStationIds }) => {
      const otherIds = starredStationIds.filter((id) => id !== station.id);
      return { starredStationIds: isStarred ? otherIds : [...otherIds, station.id] };
    });
  }

  return (
    <IconButton
      icon={Star}
      label={isStarred ? messages.unstar(station.name) : messages.star(station.name)}
      tone={isStarred ? 'star' : 'text'}
      isFilled={isStarred}
      onPress={toggleStar}
    />
  );
}
