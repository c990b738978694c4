import { type ErrorBoundaryProps, router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { Page } from '@/core/components/page';
import { Column } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';

import { screenMessages } from './messages';

/** Replaces a screen that threw while rendering. The error is reported to no one. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const messages = useMessages(screenMessages);

  function goHome(): void {
    router.dismissTo(ROUTES.home);
    void retry();
  }

  return (
    <Page leading={null}>
      <Column isFlexible justify="center">
        <EmptyState
          icon={Wrench}
          isInterrupted
          title={messages.errorTitle}
          description={messages.errorDescription}
          action={{ title: messages.goHome, onPress: goHome }}
        />
      </Column>
    </Page>
  );
}
