import type { AppLifecycle } from '@/core/devices/app-lifecycle';

import { createEmitter } from './emitter';

export interface FakeLifecycle extends AppLifecycle {
  /** `false` simulates the background or a locked screen: clock ticks and position updates stop. */
  readonly setActive: (isActive: boolean) => void;
  /** Simulates closing the notification shade. */
  readonly regainFocus: () => void;
  readonly removeListeners: () => void;
}

export function createFakeLifecycle(isInitiallyActive = true): FakeLifecycle {
  const changes = createEmitter<boolean>();
  const focusEvents = createEmitter();
  let isActive = isInitiallyActive;
  return {
    isActive: () => isActive,
    onActiveChange: changes.subscribe,
    setActive: (nextIsActive) => {
      if (nextIsActive === isActive) return;
      isActive = nextIsActive;
      changes.emit(isActive);
    },
    onFocus: focusEvents.subscribe,
    regainFocus: () => focusEvents.emit(),
    removeListeners: () => {
      changes.removeListeners();
      focusEvents.removeListeners();
    },
  };
}
