import type { ReactElement, ReactNode } from 'react';

import { commonMessages } from '@/core/i18n/common-messages';
import { defineMessages } from '@/core/i18n/messages';
import { useMessages } from '@/core/i18n/use-messages';

import { Button } from './button';
import { Dialog } from './dialog';

const messages = defineMessages({ en: { confirm: 'Confirm' }, pt: { confirm: 'Confirmar' } });

interface TimePickerDialogProps {
  readonly title: string;
  readonly canConfirm?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly children: ReactNode;
}

/** The title and buttons around a time picker that has no dialog of its own. */
export function TimePickerDialog({
  title,
  canConfirm = true,
  onConfirm,
  onCancel,
  children,
}: TimePickerDialogProps): ReactElement {
  const { confirm } = useMessages(messages);
  const { cancel } = useMessages(commonMessages);
  return (
    <Dialog title={title} onClose={onCancel}>
      {children}
      <Button title={confirm} isDisabled={!canConfirm} onPress={onConfirm} />
      <Button title={cancel} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
