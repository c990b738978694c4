import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { NotificationHint } from '@/core/notifications/notification-hint';
import { useOpenTarget } from '@/core/notifications/use-open-target';
import { radii, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { toSpokenText } from '../../domain/format';
import { reminderMessages } from '../../messages/reminder-messages';
import { useDueReminder } from '../hooks/use-due-reminder';
import { NotificationSummary } from './notification-summary';

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: radii.xl, backgroundColor: colors.surface, overflow: 'hidden' },
  content: { flex: 1, padding: spacing.lg, paddingRight: 0 },
}));

/** Shows `useDueReminder`'s result in place of its notification. Renders nothing without one. */
export function DueReminderBanner(): ReactElement | null {
  const styles = useStyles();
  const messages = useMessages(reminderMessages);
  const language = useLanguage();
  const reminder = useDueReminder();
  const openTarget = useOpenTarget();
  if (reminder === undefined) return null;

  const { title, body, target, dismiss } = reminder;
  return (
    <View aria-live="polite" style={styles.card}>
      <Row gap="xxs" align="flex-start">
        <Touchable
          label={toSpokenText(`${title}. ${body}`, language)}
          onPress={() => openTarget(target)}
          style={styles.content}
        >
          <NotificationSummary title={title} body={body} />
        </Touchable>
        <IconButton
          icon={X}
          variant="plain"
          tone="secondaryText"
          label={messages.dismiss}
          onPress={dismiss}
        />
      </Row>
      <NotificationHint isCompact />
    </View>
  );
}
