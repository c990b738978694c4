import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Devices } from '@/core/devices/devices';
import type { Coordinates } from '@/core/geo/geo';
import type { PermissionStore } from '@/core/permissions/permission-store';
import { type Instant, MINUTE_MS } from '@/core/time/time';

export interface PositionState {
  /** Held in memory only. */
  readonly position?: Coordinates;
}

export type PositionStore = StoreApi<PositionState>;

/** After this long in the background the rider may be at another station. */
const MAX_UNWATCHED_MS = 2 * MINUTE_MS;

/** Watches the position while the app is open and location is allowed. */
export function createPositionStore(
  { clock, lifecycle, location }: Pick<Devices, 'clock' | 'lifecycle' | 'location'>,
  permissionStore: PermissionStore,
): PositionStore {
  const store = createStore<PositionState>()(() => ({}));
  let stopWatching: (() => void) | undefined;
  let stoppedAt: Instant = 0;

  function updateWatch(): void {
    const permissions = permissionStore.getState();
    const isAllowed = permissions.location === 'granted' && permissions.isLocationEnabled;
    const shouldWatch = isAllowed && lifecycle.isActive();

    if (shouldWatch && stopWatching === undefined) {
      if (clock.now() - stoppedAt > MAX_UNWATCHED_MS) store.setState({ position: undefined });
      stopWatching = location.watchPosition(({ lat, lon }) =>
        store.setState({ position: { lat, lon } }),
      );
    } else if (!shouldWatch && stopWatching !== undefined) {
      stopWatching();
      stopWatching = undefined;
      stoppedAt = clock.now();
    }
    if (!isAllowed) store.setState({ position: undefined });
  }

  permissionStore.subscribe(updateWatch);
  lifecycle.onActiveChange(updateWatch);
  return store;
}
