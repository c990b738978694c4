import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';

import { useNoticeStore } from './use-notices';

export function ConfirmationHost(): ReactElement | null {
  const confirmation = useStore(useNoticeStore(), (state) => state.confirmation);
  const { cancel } = useMessages(commonMessages);
  if (confirmation === undefined) return null;

  const { title, description, confirmTitle, cancelTitle, isDestructive, answer } = confirmation;
  return (
    <Dialog title={title} description={description} onClose={() => answer(false)}>
      <Button
        title={confirmTitle}
        variant={isDestructive === true ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button title={cancelTitle ?? cancel} variant="secondary" onPress={() => answer(false)} />
    </Dialog>
  );
}
