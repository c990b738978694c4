import { canPrompt } from '@/core/devices/permission';
import { usePermissions } from '@/core/permissions/use-permissions';

/** Returns a function that shows the system's prompt while the system still offers one. */
export function useNotificationPrompt(): () => void {
  const permissions = usePermissions();
  return () => {
    if (canPrompt(permissions.notifications)) void permissions.request('notifications');
  };
}
