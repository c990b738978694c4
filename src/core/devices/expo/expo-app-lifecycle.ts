import { AppState, Platform } from 'react-native';

import type { AppLifecycle } from '@/core/devices/app-lifecycle';

/** iOS is `inactive` under a system prompt or the control centre, where the app is still visible. */
function isVisible(state: string | null | undefined): boolean {
  return state === 'active' || state === 'inactive';
}

export const expoAppLifecycle: AppLifecycle = {
  isActive: () => isVisible(AppState.currentState),
  onActiveChange: (listener) => {
    let wasActive = isVisible(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isVisible(state) === wasActive) return;
      wasActive = !wasActive;
      listener(wasActive);
    });
    return () => subscription.remove();
  },
  onFocus: (listener) => {
    // Android's notification shade changes no state, and iOS has no `focus` event.
    const subscription =
      Platform.OS === 'android'
        ? AppState.addEventListener('focus', listener)
        : AppState.addEventListener('change', (state) => {
            if (state === 'active') listener();
          });
    return () => subscription.remove();
  },
};
