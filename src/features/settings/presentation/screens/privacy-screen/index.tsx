import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { IconCircle } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Page } from '@/core/components/page';
import { Column, Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { aboutMessages } from '@/features/settings/about-messages';

const STATEMENTS = [
  { name: 'tracking', icon: EyeOff },
  { name: 'location', icon: MapPin },
  { name: 'storage', icon: Smartphone },
  { name: 'network', icon: Download },
  { name: 'links', icon: ExternalLink },
] as const;

export function PrivacyScreen(): ReactElement {
  const { privacy, statements } = useMessages(aboutMessages);
  return (
    <Page {...privacy}>
      {STATEMENTS.map(({ name, icon }) => (
        <Row key={name} gap="md" align="flex-start" stacksOnLargeText>
          <IconCircle icon={icon} />
          <Column gap="xxs" isFlexible>
            <AppText variant="headline" role="heading">
              {statements[name].title}
            </AppText>
            <AppText variant="callout" tone="secondaryText">
              {statements[name].text}
            </AppText>
          </Column>
        </Row>
      ))}
    </Page>
  );
}
