import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';

import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { goBack } from '@/core/navigation/go-back';

import { IconButton, type IconButtonVariant } from './icon-button';

interface BackButtonProps {
  readonly variant?: IconButtonVariant;
  readonly color?: string;
  readonly onPress?: () => void;
}

export function BackButton({ onPress = goBack, ...buttonProps }: BackButtonProps): ReactElement {
  const { back } = useMessages(commonMessages);
  return <IconButton {...buttonProps} icon={ChevronLeft} label={back} onPress={onPress} />;
}
