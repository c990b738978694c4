import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/stack';
import { useIsLargeText } from '@/core/theme/use-theme';

import type { NotificationText } from '../../domain/planned-notification';

/** The text of a notification, laid out as the system shows it. */
export function NotificationSummary({ title, body }: NotificationText): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" align="flex-start">
      {!isLargeText && <AppIcon icon={BellRing} />}
      <Column gap="xxs" isFlexible>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="callout" tone="secondaryText">
          {body}
        </AppText>
      </Column>
    </Row>
  );
}
