import { type ReactElement, useEffect } from 'react';
import { Modal, type ModalProps } from 'react-native';

import { useOverlayStore } from '@/core/navigation/overlay-store';

interface AppModalProps extends Pick<ModalProps, 'transparent' | 'animationType' | 'children'> {
  readonly label: string;
  /** Called for Android's back action, a get-off alert and a tap on a notification. */
  readonly onClose: () => void;
}

/** An edge-to-edge native modal, shown while it is mounted. */
export function AppModal({ label, onClose, ...modalProps }: AppModalProps): ReactElement {
  const overlayStore = useOverlayStore();
  useEffect(() => overlayStore.getState().registerModal(onClose), [overlayStore, onClose]);
  return (
    <Modal
      animationType="slide"
      {...modalProps}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    />
  );
}
