import { usePermissions } from '@/core/permissions/use-permissions';

/** Returns a function that shows the system's prompt if the rider has never answered it. */
export function useNotificationPrompt(): () => void {
  const permissions = usePermissions();
  return () => {
    if (permissions.notifications === 'undetermined') void permissions.request('notifications');
  };
}
