import type { BikeFeed } from '@/core/devices/bike-feed';
import type { Devices } from '@/core/devices/devices';
import type { MapViewProps } from '@/core/devices/map-view';
import type { PermissionState } from '@/core/devices/permission';
import type { TimePickerProps } from '@/core/devices/time-picker';
import type { Coordinates } from '@/core/geo/geo';
import { type Instant, parseClockTime, toInstant } from '@/core/time/time';

import packageJson from '../../package.json';
import {
  createFakeBackgroundScheduler,
  type FakeBackgroundScheduler,
} from './fake-background-scheduler';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeComponent, type FakeComponent } from './fake-component';
import {
  createFakeHapticPlayer,
  createFakeSoundPlayer,
  createFakeSpeechPlayer,
  type FakeHapticPlayer,
  type FakeSoundPlayer,
  type FakeSpeechPlayer,
} from './fake-feedback';
import { createFakeLifecycle, type FakeLifecycle } from './fake-lifecycle';
import { createFakeLinkOpener, type FakeLinkOpener } from './fake-link-opener';
import { createFakeLocationProvider, type FakeLocationProvider } from './fake-location-provider';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fake-notification-scheduler';
import {
  createFakeFileStore,
  createFakeKeyValueStore,
  type FakeFileStore,
  type FakeKeyValueStore,
} from './fake-storage';
import { createFakeTimetableSource, type FakeTimetableSource } from './fake-timetable-source';

/** A Tuesday morning with regular service. */
export const DEFAULT_NOW = toInstant('2027-01-12', parseClockTime('07:19'));
/** A short walk from Parangaba station. */
export const DEFAULT_POSITION: Coordinates = { lat: -3.7745, lon: -38.5622 };

export interface FakeDeviceOptions {
  /** The clock is frozen at this instant. Default: `DEFAULT_NOW`. */
  readonly now?: Instant;
  /** `null` simulates no signal. Default: `DEFAULT_POSITION`. */
  readonly position?: Coordinates | null;
  /** Default: `granted`. */
  readonly locationPermission?: PermissionState;
  /** Default: `granted`. */
  readonly notificationPermission?: PermissionState;
  /** Default: English. */
  readonly languageTags?: readonly string[];
  /** `false` simulates a launch for a background task. */
  readonly isActive?: boolean;
  /** Absent by default, as in the release. See `createFakeBikeFeed`. */
  readonly bikeFeed?: BikeFeed;
}

export interface FakeDevices extends Devices {
  readonly clock: FakeClock;
  readonly lifecycle: FakeLifecycle;
  readonly location: FakeLocationProvider;
  readonly notifications: FakeNotificationScheduler;
  readonly background: FakeBackgroundScheduler;
  readonly speech: FakeSpeechPlayer;
  readonly sound: FakeSoundPlayer;
  readonly haptics: FakeHapticPlayer;
  readonly files: FakeFileStore;
  readonly keyValues: FakeKeyValueStore;
  readonly links: FakeLinkOpener;
  readonly timetableSource: FakeTimetableSource;
  /** Records the props of `MapView`. */
  readonly map: FakeComponent<MapViewProps>;
  /** Records the props of `TimePicker`: `timePicker.getProps().onConfirm('07:30')` picks a time. */
  readonly timePicker: FakeComponent<TimePickerProps>;
  /**
   * Simulates the end of the app's process: removes its listeners and keeps what the operating
   * system keeps (storage, notifications, tracking), so new services can start on these devices.
   */
  readonly terminateApp: () => void;
}

/** Imports neither React Native nor Expo, so it also runs in plain Node. */
export function createFakeDevices(options: FakeDeviceOptions = {}): FakeDevices {
  const {
    now = DEFAULT_NOW,
    position = DEFAULT_POSITION,
    locationPermission = 'granted',
    notificationPermission = 'granted',
    languageTags = ['en-US'],
  } = options;

  const lifecycle = createFakeLifecycle(options.isActive);
  const clock = createFakeClock(now, lifecycle);
  const location = createFakeLocationProvider({
    clock,
    lifecycle,
    position,
    permission: locationPermission,
  });
  const notifications = createFakeNotificationScheduler(clock, notificationPermission);
  const map = createFakeComponent<MapViewProps>('MapView');
  const timePicker = createFakeComponent<TimePickerProps>('TimePicker');

  return {
    appVersion: packageJson.version,
    getLanguageTags: () => languageTags,
    setNativeTheme: () => undefined,
    clock,
    lifecycle,
    location,
    notifications,
    background: createFakeBackgroundScheduler(),
    speech: createFakeSpeechPlayer(),
    sound: createFakeSoundPlayer(),
    haptics: createFakeHapticPlayer(),
    files: createFakeFileStore(),
    keyValues: createFakeKeyValueStore(),
    links: createFakeLinkOpener(),
    timetableSource: createFakeTimetableSource(),
    bikeFeed: options.bikeFeed,
    MapView: map.Component,
    TimePicker: timePicker.Component,
    map,
    timePicker,
    terminateApp: () => {
      for (const fake of [clock, lifecycle, location, notifications]) fake.removeListeners();
    },
  };
}
