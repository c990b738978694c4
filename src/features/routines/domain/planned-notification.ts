import type { LocalNotification } from '@/core/devices/notification-scheduler';
import type { Messages } from '@/core/i18n/messages';
import type { Instant } from '@/core/time/time';

export type NotificationText = Pick<LocalNotification, 'title' | 'body'>;

/** It is due from `deliverAt` until `expiresAt`, and useless afterwards. */
export interface PlannedNotification extends LocalNotification {
  readonly kind: 'routine' | 'reminder' | 'sunday';
  readonly expiresAt: Instant;
}

/** News from a refresh. It is notified at once, or else stored and shown in the app. */
export interface RefreshAlert extends Pick<LocalNotification, 'id' | 'target'> {
  readonly channel: 'announcements' | 'reminders';
  readonly text: Messages<NotificationText>;
  readonly expiresAt: Instant;
}
