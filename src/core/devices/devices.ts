import type { ComponentType } from 'react';

import type { AppLifecycle } from './app-lifecycle';
import type { BackgroundScheduler } from './background-scheduler';
import type { BikeFeed } from './bike-feed';
import type { Clock } from './clock';
import type { HapticPlayer, SoundPlayer, SpeechPlayer } from './feedback';
import type { LinkOpener } from './link-opener';
import type { LocationProvider } from './location-provider';
import type { MapViewProps } from './map-view';
import type { NotificationScheduler } from './notification-scheduler';
import type { FileStore, KeyValueStore } from './storage';
import type { TimePickerProps } from './time-picker';
import type { TimetableSource } from './timetable-source';

/** Everything that the app needs from the phone and the network. The entry point supplies it. */
export interface Devices {
  readonly appVersion: string;
  /** Returns the phone's BCP 47 tags in order of preference. */
  readonly getLanguageTags: () => readonly string[];
  /** Sets the theme of system controls, such as the keyboard and the time picker. */
  readonly setNativeTheme: (theme: 'system' | 'light' | 'dark') => void;
  readonly clock: Clock;
  readonly lifecycle: AppLifecycle;
  readonly location: LocationProvider;
  readonly notifications: NotificationScheduler;
  readonly background: BackgroundScheduler;
  readonly speech: SpeechPlayer;
  readonly sound: SoundPlayer;
  readonly haptics: HapticPlayer;
  readonly files: FileStore;
  readonly keyValues: KeyValueStore;
  readonly links: LinkOpener;
  readonly timetableSource: TimetableSource;
  /** Absent in the release: no bike-share feed is published. */
  readonly bikeFeed?: BikeFeed;
  readonly MapView: ComponentType<MapViewProps>;
  /** Shows the picker while it is mounted. */
  readonly TimePicker: ComponentType<TimePickerProps>;
}
