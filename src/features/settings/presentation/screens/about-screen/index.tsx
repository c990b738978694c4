import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Code from 'lucide-react-native/icons/code';
import Database from 'lucide-react-native/icons/database';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Page } from '@/core/components/page';
import { RailIllustration } from '@/core/components/rail-illustration';
import { useDevices } from '@/core/devices/use-devices';
import { useMessages } from '@/core/i18n/use-messages';
import { useOpenWebPage } from '@/core/navigation/use-open-web-page';
import { aboutMessages } from '@/features/settings/about-messages';
import { settingsMessages } from '@/features/settings/messages';
import { SETTINGS_ROUTES } from '@/features/settings/presentation/settings-routes';

const LICENCE_URL = 'https://www.gnu.org/licenses/gpl-3.0.html';
const SUB_PAGES = [
  { name: 'privacy', icon: ShieldCheck },
  { name: 'dataSources', icon: Database },
  { name: 'openSource', icon: Code },
] as const;

export function AboutScreen(): ReactElement {
  const messages = useMessages(aboutMessages);
  const { version } = useMessages(settingsMessages);
  const { appVersion } = useDevices();
  const openWebPage = useOpenWebPage();
  return (
    <Page title={messages.appName} subtitle={version(appVersion)}>
      <RailIllustration icon={TramFront} strokes={['red', 'green']} />
      <Card>
        <AppText variant="headline" role="heading">
          {messages.disclaimerTitle}
        </AppText>
        <AppText variant="callout">{messages.disclaimer}</AppText>
        <AppText variant="callout">{messages.scheduledTimes}</AppText>
      </Card>
      <DividedList>
        {SUB_PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            {...messages[name]}
            onPress={() => router.push(SETTINGS_ROUTES[name])}
          />
        ))}
        <ListRow
          role="link"
          icon={Scale}
          {...messages.licence}
          trailing={<AppIcon icon={ArrowUpRight} tone="secondaryText" />}
          onPress={() => openWebPage(LICENCE_URL)}
        />
      </DividedList>
    </Page>
  );
}
