import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Devices } from '@/core/devices/devices';
import { canPrompt, type PermissionState } from '@/core/devices/permission';

export type PermissionName = 'location' | 'notifications';

export interface PermissionsState {
  readonly location: PermissionState;
  /** The phone's location switch. */
  readonly isLocationEnabled: boolean;
  readonly notifications: PermissionState;
  readonly canScheduleExactly: boolean;
  /** Reads every state again: the rider can change them while the app is in the background. */
  readonly reload: () => Promise<void>;
  /** Shows the system's prompt where the system still allows one. */
  readonly request: (name: PermissionName) => Promise<PermissionState>;
  /** For an "allow" button: the prompt, or the system's settings when there can be no prompt. */
  readonly requestOrOpenSettings: (name: PermissionName) => Promise<void>;
}

export type PermissionStore = StoreApi<PermissionsState>;

export function createPermissionStore(
  devices: Pick<Devices, 'location' | 'notifications' | 'links'>,
): PermissionStore {
  return createStore<PermissionsState>()((set, get) => ({
    location: 'undetermined',
    isLocationEnabled: true,
    notifications: 'undetermined',
    canScheduleExactly: true,

    async reload() {
      const [location, isLocationEnabled, notifications, canScheduleExactly] = await Promise.all([
        devices.location.getPermission(),
        devices.location.isEnabled(),
        devices.notifications.getPermission(),
        devices.notifications.canScheduleExactly(),
      ]);
      set({ location, isLocationEnabled, notifications, canScheduleExactly });
    },

    async request(name) {
      const permission = await devices[name].requestPermission();
      await get().reload();
      return permission;
    },

    async requestOrOpenSettings(name) {
      await (canPrompt(get()[name]) ? get().request(name) : devices.links.openAppSettings());
    },
  }));
}
