import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { useMessages } from '@/core/i18n/use-messages';
import { aboutMessages } from '@/features/settings/about-messages';
import { settingsMessages } from '@/features/settings/messages';
import { SETTINGS_ROUTES } from '@/features/settings/presentation/settings-routes';

import { AlertSection } from './_alert-section';
import { AppearanceSections } from './_appearance-sections';
import { DataSection } from './_data-section';
import { EraseButton } from './_erase-button';
import { PermissionsSection } from './_permissions-section';
import { ProfileSection } from './_profile-section';

export function SettingsScreen(): ReactElement {
  const messages = useMessages(settingsMessages);
  const { disclaimerTitle, privacy } = useMessages(aboutMessages);
  return (
    <Page title={messages.title}>
      <ProfileSection />
      <AlertSection />
      <AppearanceSections />
      <PermissionsSection />
      <DataSection />
      <Section title={messages.app}>
        <DividedList>
          <ListRow
            icon={Info}
            title={messages.about}
            subtitle={disclaimerTitle}
            onPress={() => router.push(SETTINGS_ROUTES.about)}
          />
          <ListRow
            icon={ShieldCheck}
            {...privacy}
            onPress={() => router.push(SETTINGS_ROUTES.privacy)}
          />
        </DividedList>
        <EraseButton />
      </Section>
    </Page>
  );
}
