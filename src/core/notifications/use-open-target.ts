import { useRouter } from 'expo-router';

import type { NotificationTarget } from '@/core/devices/notification-scheduler';
import { useOverlayStore } from '@/core/navigation/overlay-store';
import { useOpenWebPage } from '@/core/navigation/use-open-web-page';

/** Returns a function that opens the screen or the web page that a notification points to. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  // The imported `router` throws during the first render's effects, when a launch tap arrives.
  const router = useRouter();
  const openWebPage = useOpenWebPage();
  const overlayStore = useOverlayStore();
  return (target) => {
    overlayStore.getState().closeModals();
    if (target.type === 'route') router.navigate(target.href);
    else openWebPage(target.url);
  };
}
