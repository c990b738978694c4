import BellRing from 'lucide-react-native/icons/bell-ring';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { Button } from '@/core/components/button';
import { DividedList } from '@/core/components/divided-list';
import { Section } from '@/core/components/section';
import { ToggleRow } from '@/core/components/toggle';
import { useMessages } from '@/core/i18n/use-messages';
import { useProfile, useUpdateProfile } from '@/features/profile/presentation/use-profile';
import { settingsMessages } from '@/features/settings/messages';
import { useAlertPreview } from '@/features/travel/presentation/use-alert-preview';

export function AlertSection(): ReactElement {
  const messages = useMessages(settingsMessages);
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const previewAlert = useAlertPreview();
  return (
    <Section title={messages.alert}>
      <DividedList>
        <ToggleRow
          icon={Volume2}
          {...messages.sound}
          isOn={profile.sound}
          onChange={(sound) => void updateProfile({ sound })}
        />
        <ToggleRow
          icon={Speech}
          {...messages.voice}
          isOn={profile.voice}
          onChange={(voice) => void updateProfile({ voice })}
        />
      </DividedList>
      <Button
        title={messages.testAlert}
        icon={BellRing}
        variant="secondary"
        onPress={() => void previewAlert()}
      />
    </Section>
  );
}
