import { useEffect, useEffectEvent } from 'react';

import { useDevices } from '@/core/devices/use-devices';

import { useOpenTarget } from './use-open-target';

/**
 * Opens the target of each tapped notification. It is a component so that it subscribes only once
 * the navigator is mounted; the scheduler keeps the tap that launched the app until then.
 */
export function NotificationTapHandler(): null {
  const { notifications } = useDevices();
  const handleTap = useEffectEvent(useOpenTarget());
  useEffect(() => notifications.onTap((target) => handleTap(target)), [notifications]);
  return null;
}
