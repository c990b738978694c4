import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';

import { AppModal } from '@/core/components/app-modal';
import { IconButton } from '@/core/components/icon-button';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';

import { DestinationFinder } from './destination-finder';

/** A picker shows while it is mounted: the parent unmounts it in `onSelect` and in `onClose`. */
export interface PickerProps<Value> {
  readonly title: string;
  readonly onSelect: (value: Value) => void;
  readonly onClose: () => void;
}

type PickerModalProps = Omit<ComponentProps<typeof DestinationFinder>, 'leading'> & {
  readonly title: string;
  readonly onClose: () => void;
};

export function PickerModal({ onClose, ...finderProps }: PickerModalProps): ReactElement {
  const { close } = useMessages(commonMessages);
  return (
    <AppModal label={finderProps.title} onClose={onClose}>
      <DestinationFinder
        {...finderProps}
        leading={<IconButton icon={X} label={close} onPress={onClose} />}
      />
    </AppModal>
  );
}
