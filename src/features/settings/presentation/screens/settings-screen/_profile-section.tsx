import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';

import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { ToggleRow } from '@/core/components/toggle';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import {
  AccessNeedChoices,
  accessNeedMessages,
} from '@/features/profile/presentation/components/access-need-choices';
import { useProfile, useUpdateProfile } from '@/features/profile/presentation/use-profile';
import { settingsMessages } from '@/features/settings/messages';

import { SavedStationRow } from './_saved-station-row';

export function ProfileSection(): ReactElement {
  const messages = useMessages(settingsMessages);
  const { cancel } = useMessages(commonMessages);
  const accessNeeds = useMessages(accessNeedMessages);
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [isChoosingAccess, setIsChoosingAccess] = useState(false);
  const closeDialog = (): void => setIsChoosingAccess(false);

  return (
    <Section title={messages.profile}>
      <DividedList>
        <SavedStationRow kind="home" />
        <SavedStationRow kind="work" />
        <ListRow
          icon={Repeat}
          {...messages.commutes}
          onPress={() => router.push(ROUTES.commutes)}
        />
        <ListRow
          icon={Accessibility}
          title={messages.access}
          subtitle={accessNeeds[profile.access].title}
          onPress={() => setIsChoosingAccess(true)}
        />
        <ToggleRow
          icon={Bike}
          {...messages.bike}
          isOn={profile.bike}
          onChange={(bike) => void updateProfile({ bike })}
        />
      </DividedList>
      {isChoosingAccess && (
        <Dialog title={messages.access} onClose={closeDialog}>
          <AccessNeedChoices
            label={messages.access}
            value={profile.access}
            onChange={(access) => {
              closeDialog();
              void updateProfile({ access });
            }}
          />
          <Button title={cancel} variant="plain" onPress={closeDialog} />
        </Dialog>
      )}
    </Section>
  );
}
