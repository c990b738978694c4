import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.chegadinho';
const BRAND_BACKGROUND_COLOR = '#14161B';
/** The icon's gold, darkened to stay legible on a light notification. */
const NOTIFICATION_COLOR = '#B7791F';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';

/** A directory on an https host, with no user information, query or fragment. */
const DATA_URL_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d+)?(\/[^\s?#]*)?$/i;

const LOCATION_USAGE = {
  en: 'Your location shows the nearest stations and alerts you before your stop. It never leaves this phone.',
  pt: 'Sua localização mostra as estações mais próximas e avisa antes da sua descida. Ela nunca sai deste celular.',
};

const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's template and expo-file-system declare these.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Firebase Messaging and Install Referrer, which expo-notifications links, declare these.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // So does ShortcutBadger, and the app sets no badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function assertDataUrl(dataUrl: string | undefined): void {
  if (DATA_URL_PATTERN.test(dataUrl ?? '')) return;
  throw new Error(
    'A release build needs EXPO_PUBLIC_DATA_URL: the https address, without a query, of the ' +
      'directory that serves timetable.json and rules.json. ' +
      `It is ${dataUrl === undefined ? 'not set' : `"${dataUrl}"`}. See docs/building.md.`,
  );
}

export default function createConfig(): ExpoConfig {
  // The Expo CLI sets this mode whenever it bundles a release.
  if (process.env.NODE_ENV === 'production') assertDataUrl(process.env.EXPO_PUBLIC_DATA_URL);

  return {
    name: 'Chegadinho',
    slug: 'chegadinho',
    scheme: 'chegadinho',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_USAGE.en } },
      'pt-BR': { ios: { NSLocationWhenInUseUsageDescription: LOCATION_USAGE.pt } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      // expo-audio's option for this mode would also add a media service to Android.
      infoPlist: { UIBackgroundModes: ['audio'] },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      'expo-router',
      'expo-background-task',
      '@maplibre/maplibre-react-native',
      './plugins/with-backup-exclusion',
      ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 160,
          backgroundColor: BRAND_BACKGROUND_COLOR,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_USAGE.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: false,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: NOTIFICATION_ICON,
        },
      ],
      [
        'expo-notifications',
        {
          icon: NOTIFICATION_ICON,
          color: NOTIFICATION_COLOR,
          sounds: ['./assets/sounds/triangle.wav', './assets/sounds/silence.wav'],
          enableRemoteNotifications: false,
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
    ],
  };
}
