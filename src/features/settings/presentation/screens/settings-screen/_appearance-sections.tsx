import type { ReactElement } from 'react';

import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { LANGUAGES } from '@/core/i18n/messages';
import { useMessages } from '@/core/i18n/use-messages';
import { THEME_PREFERENCES } from '@/features/profile/domain/profile';
import { useProfile, useUpdateProfile } from '@/features/profile/presentation/use-profile';
import { LANGUAGE_NAMES, settingsMessages } from '@/features/settings/messages';

export function AppearanceSections(): ReactElement {
  const messages = useMessages(settingsMessages);
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <>
      <Section title={messages.language}>
        <SegmentedControl
          label={messages.language}
          options={[
            { value: 'system', title: messages.followPhone },
            ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
          ]}
          value={profile.language}
          onChange={(language) => void updateProfile({ language })}
        />
      </Section>
      <Section title={messages.theme}>
        <SegmentedControl
          label={messages.theme}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            title: value === 'system' ? messages.followPhone : messages.themes[value],
          }))}
          value={profile.theme}
          onChange={(theme) => void updateProfile({ theme })}
        />
      </Section>
    </>
  );
}
