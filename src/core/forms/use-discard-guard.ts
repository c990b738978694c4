import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useMessages } from '@/core/i18n/use-messages';
import { useNotices } from '@/core/notices/use-notices';

import { formMessages } from './messages';

/**
 * Asks before any navigation discards a form's changes. Returns a function that lifts the guard,
 * to call before navigating away from a saved form.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const messages = useMessages(formMessages);
  const { requestConfirmation } = useNotices();
  const [isLifted, setIsLifted] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: messages.discardTitle,
      description: messages.discardDescription,
      confirmTitle: messages.discard,
      cancelTitle: messages.keepEditing,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsLifted(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(
    hasChanges && !isLifted,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  return () => {
    setIsLifted(true);
    disablePrevention();
  };
}
