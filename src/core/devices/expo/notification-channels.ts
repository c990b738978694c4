import * as Notifications from 'expo-notifications';

import type { NotificationChannel } from '@/core/devices/notification-scheduler';
import { defineMessages, type Language } from '@/core/i18n/messages';

export const ALERT_VIBRATION_PATTERN = [0, 600, 250, 600, 250, 600];

interface ChannelSettings {
  /** Android freezes a channel's sound and importance at creation: a change needs a new id. */
  readonly androidId: string;
  readonly importance: Notifications.AndroidImportance;
  /** A file listed in app.config.ts; null for silence, undefined for the system's sound. */
  readonly sound?: string | null;
  readonly isTravelAlert: boolean;
}

const { MAX, HIGH, DEFAULT } = Notifications.AndroidImportance;

export const CHANNEL_SETTINGS: Readonly<Record<NotificationChannel, ChannelSettings>> = {
  'travel-sound': {
    androidId: 'travel-sound-1',
    importance: MAX,
    sound: 'triangle.wav',
    isTravelAlert: true,
  },
  'travel-silent': {
    androidId: 'travel-silent-1',
    importance: MAX,
    sound: null,
    isTravelAlert: true,
  },
  reminders: { androidId: 'reminders-1', importance: HIGH, isTravelAlert: false },
  announcements: { androidId: 'announcements-1', importance: DEFAULT, isTravelAlert: false },
};

const channelNames = defineMessages<Readonly<Record<NotificationChannel, string>>>({
  en: {
    'travel-sound': 'Get-off alert with sound',
    'travel-silent': 'Get-off alert without sound',
    reminders: 'Train reminders',
    announcements: 'Announcements',
  },
  pt: {
    'travel-sound': 'Aviso de descida com som',
    'travel-silent': 'Aviso de descida sem som',
    reminders: 'Lembretes de trem',
    announcements: 'Avisos de operação',
  },
});

/** For an existing channel, Android applies the name only. */
export function createChannel(channel: NotificationChannel, language: Language): Promise<unknown> {
  const { androidId, importance, sound, isTravelAlert } = CHANNEL_SETTINGS[channel];
  return Notifications.setNotificationChannelAsync(androidId, {
    name: channelNames[language][channel],
    importance,
    enableVibrate: true,
    ...(sound !== undefined && { sound }),
    ...(isTravelAlert && { vibrationPattern: ALERT_VIBRATION_PATTERN }),
  });
}
