import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Page } from '@/core/components/page';
import { Column } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';

import { travelMessages } from '../../messages';
import type { EndedTravel } from '../../service/travel-state';

export function EndedTrip({ travel }: { readonly travel: EndedTravel }): ReactElement {
  const messages = useMessages(travelMessages);
  const { reason, exitName, walkDestinationName } = travel;
  const hasArrived = reason === 'arrived';
  const sentences = [
    hasArrived && walkDestinationName !== undefined && messages.walkTo(walkDestinationName),
    reason === 'expired' && messages.expired,
    messages.trackingEnded,
  ];
  return (
    <Page footer={<Button title={messages.done} onPress={() => router.dismissTo(ROUTES.home)} />}>
      <Column isFlexible justify="center">
        <EmptyState
          icon={hasArrived ? Check : Flag}
          title={hasArrived ? messages.arrivedTitle(exitName) : messages.endedTitle}
          description={sentences.filter(Boolean).join(' ')}
        />
      </Column>
    </Page>
  );
}

export function NoTrip(): ReactElement {
  const messages = useMessages(travelMessages);
  return (
    <Page
      footer={<Button title={messages.planTrip} onPress={() => router.replace(ROUTES.search)} />}
    >
      <Column isFlexible justify="center">
        <EmptyState
          icon={BellRing}
          title={messages.idleTitle}
          description={messages.idleDescription}
        />
      </Column>
    </Page>
  );
}
