import type { Devices } from '@/core/devices/devices';
import { type Language, resolveLanguage } from '@/core/i18n/messages';
import { createOverlayStore, type OverlayStore } from '@/core/navigation/overlay-store';
import { createNoticeStore, type NoticeStore } from '@/core/notices/notice-store';
import { createPermissionStore, type PermissionStore } from '@/core/permissions/permission-store';
import {
  createProfileStore,
  type ProfileStore,
} from '@/features/profile/presentation/profile-store';
import {
  createPositionStore,
  type PositionStore,
} from '@/features/stations/presentation/position-store';
import { createTransitDataStore } from '@/features/transit-data/presentation/transit-data-store';

/** What every feature module is built from. */
export interface BaseServices {
  readonly devices: Devices;
  readonly noticeStore: NoticeStore;
  readonly overlayStore: OverlayStore;
  readonly permissionStore: PermissionStore;
  readonly profileStore: ProfileStore;
  readonly positionStore: PositionStore;
  readonly transitDataStore: ReturnType<typeof createTransitDataStore>;
  readonly getLanguage: () => Language;
  /** Loads every store once. Code that runs without the UI awaits it before reading any state. */
  readonly waitForHydration: () => Promise<void>;
}

export function createBaseServices(
  devices: Devices,
  waitForHydration: () => Promise<void>,
): BaseServices {
  const permissionStore = createPermissionStore(devices);
  const profileStore = createProfileStore(devices.keyValues);

  return {
    devices,
    noticeStore: createNoticeStore(),
    overlayStore: createOverlayStore(),
    permissionStore,
    profileStore,
    positionStore: createPositionStore(devices, permissionStore),
    transitDataStore: createTransitDataStore(devices),
    getLanguage() {
      const { language } = profileStore.getState().profile;
      return language === 'system' ? resolveLanguage(devices.getLanguageTags()) : language;
    },
    waitForHydration,
  };
}
