import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  type LocalNotification,
  NOTIFICATION_CHANNELS,
  type NotificationChannel,
} from '@/core/devices/notification-scheduler';
import { notificationTargetSchema } from '@/core/notifications/notification-target-schema';
import { z } from '@/core/validation/zod';

import { ALERT_VIBRATION_PATTERN, CHANNEL_SETTINGS } from './notification-channels';

/** iOS returns a date trigger as a relative interval, so `deliverAt` is kept in the payload. */
const payloadSchema = z.object({
  channel: z.enum(NOTIFICATION_CHANNELS),
  deliverAt: z.number(),
  target: notificationTargetSchema,
});

function getContentSound(channel: NotificationChannel): string | boolean {
  const { sound } = CHANNEL_SETTINGS[channel];
  if (sound !== null) return sound ?? true;
  // iOS vibrates only for a notification that has a sound.
  return Platform.OS === 'ios' ? 'silence.wav' : false;
}

export function toNotificationRequest(
  { id, title, body, channel, target, deliverAt }: LocalNotification,
  isImmediate: boolean,
): Notifications.NotificationRequestInput {
  const { androidId: channelId, isTravelAlert } = CHANNEL_SETTINGS[channel];
  return {
    identifier: id,
    content: {
      title,
      body,
      data: { channel, deliverAt, target },
      sound: getContentSound(channel),
      // A train leaves on time whatever Focus is on; an announcement can wait.
      interruptionLevel: channel === 'announcements' ? 'active' : 'timeSensitive',
      // Android mutes content with neither a sound nor a pattern, whatever its channel says.
      ...(isTravelAlert && { vibrate: ALERT_VIBRATION_PATTERN }),
    },
    trigger: isImmediate
      ? { channelId }
      : {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId,
          // Doze delays any other alarm by up to 9 minutes.
          ...(isTravelAlert && { delivery: 'alarmClock' }),
        },
  };
}

/** Returns undefined for a request whose payload this version cannot read. */
export function toLocalNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): LocalNotification | undefined {
  const payload = payloadSchema.safeParse(content.data);
  if (!payload.success) return undefined;
  return { id: identifier, title: content.title ?? '', body: content.body ?? '', ...payload.data };
}
