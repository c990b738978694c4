import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Language } from '@/core/i18n/messages';
import { type Instant, SECOND_MS } from '@/core/time/time';

import type { PermissionState } from './permission';

/** Android drops a trigger date that has just passed, and iOS rejects one under a second ahead. */
export const IMMEDIATE_DELIVERY_WINDOW_MS = 5 * SECOND_MS;

export const NOTIFICATION_CHANNELS = [
  'travel-sound',
  'travel-silent',
  'reminders',
  'announcements',
] as const;

/** Both travel channels vibrate and are exempt from Android's Doze limits. */
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export type NotificationTarget =
  | { readonly type: 'route'; readonly href: string }
  | { readonly type: 'link'; readonly url: string };

export interface LocalNotification {
  /** Scheduling an id that is already pending replaces that notification. */
  readonly id: string;
  readonly title: string;
  readonly body: string;
  readonly channel: NotificationChannel;
  readonly target: NotificationTarget;
  /** An instant in the past, or within the next 5 seconds, is delivered at once. */
  readonly deliverAt: Instant;
}

export interface NotificationScheduler {
  /** Creates Android's channels, named in `language`. Must precede the other calls. */
  readonly configureChannels: (language: Language) => Promise<void>;
  readonly getPermission: () => Promise<PermissionState>;
  readonly requestPermission: () => Promise<PermissionState>;
  /** False on Android without exact-alarm access, where notifications can be late. */
  readonly canScheduleExactly: () => Promise<boolean>;
  readonly openExactAlarmSettings: () => Promise<void>;
  readonly listPending: () => ResultAsync<readonly LocalNotification[], AppError>;
  readonly schedule: (notification: LocalNotification) => ResultAsync<void, AppError>;
  readonly cancel: (id: string) => ResultAsync<void, AppError>;
  /** Cancels every pending notification and dismisses the delivered ones. */
  readonly cancelAll: () => ResultAsync<void, AppError>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
  readonly onTap: (listener: (target: NotificationTarget) => void) => () => void;
}
