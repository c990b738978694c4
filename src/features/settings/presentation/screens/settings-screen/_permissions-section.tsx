import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { useDevices } from '@/core/devices/use-devices';
import { useMessages } from '@/core/i18n/use-messages';
import { usePermissions } from '@/core/permissions/use-permissions';
import { settingsMessages } from '@/features/settings/messages';

export function PermissionsSection(): ReactElement {
  const messages = useMessages(settingsMessages);
  const { notifications } = useDevices();
  const permissions = usePermissions();
  const states = messages.permissionStates;
  const isLocationOff = permissions.location === 'granted' && !permissions.isLocationEnabled;
  const hasAlarmSetting = Platform.OS === 'android' || !permissions.canScheduleExactly;
  return (
    <Section title={messages.permissions}>
      <DividedList>
        <ListRow
          icon={MapPin}
          title={messages.location}
          subtitle={isLocationOff ? messages.locationOff : states[permissions.location]}
          onPress={() => void permissions.requestOrOpenSettings('location')}
        />
        <ListRow
          icon={Bell}
          title={messages.notifications}
          subtitle={states[permissions.notifications]}
          onPress={() => void permissions.requestOrOpenSettings('notifications')}
        />
        {hasAlarmSetting && (
          <ListRow
            icon={AlarmClock}
            title={messages.exactAlarms}
            subtitle={permissions.canScheduleExactly ? states.granted : messages.inexactAlarms}
            onPress={() => void notifications.openExactAlarmSettings()}
          />
        )}
      </DividedList>
    </Section>
  );
}
