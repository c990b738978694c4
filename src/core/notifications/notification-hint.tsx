import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/core/components/banner';
import { useDevices } from '@/core/devices/use-devices';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { usePermissions } from '@/core/permissions/use-permissions';

import { notificationHintMessages } from './messages';

/** Warns that notifications are off or may be late, with the remedy. Renders nothing otherwise. */
export function NotificationHint(): ReactElement | null {
  const messages = useMessages(notificationHintMessages);
  const { openSettings } = useMessages(commonMessages);
  const { notifications } = useDevices();
  const permissions = usePermissions();

  if (permissions.notifications !== 'granted') {
    return (
      <Banner
        icon={BellOff}
        title={messages.deniedTitle}
        text={messages.deniedText}
        actionTitle={permissions.notifications === 'blocked' ? openSettings : messages.allow}
        onPress={() => void permissions.requestOrOpenSettings('notifications')}
      />
    );
  }
  if (permissions.canScheduleExactly) return null;
  return (
    <Banner
      icon={ClockAlert}
      title={messages.inexactTitle}
      text={messages.inexactText}
      actionTitle={messages.allowExact}
      onPress={() => void notifications.openExactAlarmSettings()}
    />
  );
}
