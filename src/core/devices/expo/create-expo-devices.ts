import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { Devices } from '@/core/devices/devices';
import type { TimetableSource } from '@/core/devices/timetable-source';

import { expoAppLifecycle } from './expo-app-lifecycle';
import { expoBackgroundScheduler } from './expo-background-scheduler';
import { expoHapticPlayer } from './expo-haptic-player';
import { expoLinkOpener } from './expo-link-opener';
import { createExpoLocationProvider } from './expo-location-provider';
import { createExpoNotificationScheduler } from './expo-notification-scheduler';
import { expoSoundPlayer } from './expo-sound-player';
import { expoSpeechPlayer } from './expo-speech-player';
import { expoFileStore, expoKeyValueStore } from './expo-storage';
import { MaplibreMapView } from './maplibre-map-view';
import { NativeTimePicker } from './native-time-picker';
import { createSystemClock } from './system-clock';

export function createExpoDevices(timetableSource: TimetableSource): Devices {
  const clock = createSystemClock();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
    clock,
    lifecycle: expoAppLifecycle,
    location: createExpoLocationProvider(),
    notifications: createExpoNotificationScheduler(clock),
    background: expoBackgroundScheduler,
    speech: expoSpeechPlayer,
    sound: expoSoundPlayer,
    haptics: expoHapticPlayer,
    files: expoFileStore,
    keyValues: expoKeyValueStore,
    links: expoLinkOpener,
    timetableSource,
    MapView: MaplibreMapView,
    TimePicker: NativeTimePicker,
  };
}
