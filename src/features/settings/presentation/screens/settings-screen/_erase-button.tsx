import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { Column } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { useNotices } from '@/core/notices/use-notices';
import { settingsMessages } from '@/features/settings/messages';
import { useEraseData } from '@/features/settings/presentation/use-erase-data';

export function EraseButton(): ReactElement {
  const messages = useMessages(settingsMessages);
  const { requestConfirmation, showMessage } = useNotices();
  const eraseData = useEraseData();
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');

  async function confirmAndErase(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: messages.eraseTitle,
      description: messages.eraseDescription,
      confirmTitle: messages.eraseConfirm,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setStatus('erasing');
    const result = await eraseData();
    if (result.isErr()) {
      setStatus('failed');
      AccessibilityInfo.announceForAccessibility(messages.eraseFailed);
      return;
    }
    showMessage(messages.erased);
    router.dismissTo(ROUTES.home);
  }

  return (
    <Column gap="sm">
      {status === 'failed' && <Banner text={messages.eraseFailed} />}
      <Button
        title={messages.erase}
        icon={Trash}
        variant="danger"
        isBusy={status === 'erasing'}
        onPress={() => void confirmAndErase()}
      />
    </Column>
  );
}
