import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';

import { Banner } from '@/core/components/banner';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { NotificationHint } from '@/core/notifications/notification-hint';
import { usePermissions } from '@/core/permissions/use-permissions';

import { travelMessages } from '../../messages';
import type { ActiveTravel } from '../../service/travel-state';

/** Shows the one limitation that most endangers the alert, with its remedy. */
export function TrackingBanner({ travel }: { readonly travel: ActiveTravel }): ReactElement | null {
  const messages = useMessages(travelMessages);
  const { openSettings } = useMessages(commonMessages);
  const permissions = usePermissions();

  if (permissions.notifications !== 'granted' || !permissions.canScheduleExactly) {
    return <NotificationHint />;
  }
  if (!travel.isAlertScheduled) {
    return <Banner title={messages.scheduleFailedTitle} text={messages.scheduleFailed} />;
  }
  if (permissions.location !== 'granted') {
    return (
      <Banner
        icon={LocateOff}
        title={messages.locationDeniedTitle}
        text={messages.timetableOnly}
        actionTitle={permissions.location === 'blocked' ? openSettings : messages.allowLocation}
        onPress={() => void permissions.requestOrOpenSettings('location')}
      />
    );
  }
  if (!permissions.isLocationEnabled) {
    return (
      <Banner
        icon={LocateOff}
        title={messages.locationDisabledTitle}
        text={messages.timetableOnly}
      />
    );
  }
  if (travel.trackingMode === 'foreground') {
    return <Banner title={messages.foregroundOnlyTitle} text={messages.foregroundOnly} />;
  }
  return null;
}
