import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Page } from '@/core/components/page';
import { Column } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';

import { screenMessages } from './messages';

/** For an unknown route, and for a route whose parameters name nothing in the data. */
export function NotFoundScreen(): ReactElement {
  const messages = useMessages(screenMessages);
  return (
    <Page>
      <Column isFlexible justify="center">
        <EmptyState
          icon={MapPinOff}
          isInterrupted
          title={messages.notFoundTitle}
          description={messages.notFoundDescription}
          action={{ title: messages.goHome, onPress: () => router.dismissTo(ROUTES.home) }}
        />
      </Column>
    </Page>
  );
}
