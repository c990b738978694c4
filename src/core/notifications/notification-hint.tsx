import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/core/components/banner';
import { useDevices } from '@/core/devices/use-devices';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { usePermissions } from '@/core/permissions/use-permissions';

import { notificationHintMessages } from './messages';

interface NotificationHintProps {
  /** Leaves out the explanation; for use under a reminder that is being shown in the app. */
  readonly isCompact?: boolean;
}

/** Warns that notifications are off or may be late, with the remedy. Renders nothing otherwise. */
export function NotificationHint({
  isCompact = false,
}: NotificationHintProps): ReactElement | null {
  const messages = useMessages(notificationHintMessages);
  const { openSettings } = useMessages(commonMessages);
  const { notifications } = useDevices();
  const permissions = usePermissions();
  if (permissions.notifications === 'granted' && permissions.canScheduleExactly) return null;

  const { title, text, actionTitle, ...bannerProps } =
    permissions.notifications === 'granted'
      ? {
          icon: ClockAlert,
          title: messages.inexactTitle,
          text: messages.inexactText,
          actionTitle: messages.allowExact,
          onPress: () => void notifications.openExactAlarmSettings(),
        }
      : {
          icon: BellOff,
          title: messages.deniedTitle,
          text: messages.deniedText,
          actionTitle: permissions.notifications === 'blocked' ? openSettings : messages.allow,
          onPress: () => void permissions.requestOrOpenSettings('notifications'),
        };
  return isCompact ? (
    <Banner {...bannerProps} text={title} actionTitle={actionTitle} />
  ) : (
    <Banner {...bannerProps} title={title} text={text} actionTitle={actionTitle} />
  );
}
