import type { AppLifecycle } from '@/core/devices/app-lifecycle';

import { createEmitter } from './emitter';

export interface FakeLifecycle extends AppLifecycle {
  /** `false` simulates the background or a locked screen: clock ticks and position updates stop. */
  readonly setActive: (isActive: boolean) => void;
  readonly removeListeners: () => void;
}

export function createFakeLifecycle(isInitiallyActive = true): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isActive = isInitiallyActive;
  return {
    isActive: () => isActive,
    onActiveChange: changes.subscribe,
    setActive: (nextIsActive) => {
      if (nextIsActive === isActive) return;
      isActive = nextIsActive;
      changes.emit(isActive);
    },
    removeListeners: changes.removeListeners,
  };
}
