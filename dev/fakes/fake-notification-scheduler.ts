import { errAsync, okAsync, type ResultAsync } from 'neverthrow';

import {
  IMMEDIATE_DELIVERY_WINDOW_MS,
  type LocalNotification,
  type NotificationScheduler,
  type NotificationTarget,
} from '@/core/devices/notification-scheduler';
import type { PermissionState } from '@/core/devices/permission';
import { type AppError, createError } from '@/core/errors/app-error';
import type { Language } from '@/core/i18n/messages';
import type { Instant } from '@/core/time/time';

import { createEmitter } from './emitter';
import type { FakeClock } from './fake-clock';
import { createFakePermission, type FakePermission } from './fake-permission';

/** iOS silently drops the pending notifications over this count. */
const MAX_PENDING_COUNT = 64;

export interface DeliveredNotification extends LocalNotification {
  readonly deliveredAt: Instant;
}

export interface FakeNotificationScheduler extends NotificationScheduler, FakePermission {
  /** Sorted by `deliverAt`. */
  readonly getPending: () => readonly LocalNotification[];
  /** Every delivery in order, repeated ids included, since the last `cancelAll`. */
  readonly getDelivered: () => readonly DeliveredNotification[];
  /** Taps a delivered notification. Without an `onTap` listener, the next one receives the tap. */
  readonly tap: (id: string) => void;
  readonly areExactAlarmsAllowed: () => boolean;
  readonly setExactAlarmsAllowed: (isAllowed: boolean) => void;
  /** Returns how often the app opened the exact-alarm setting. */
  readonly getExactAlarmSettingsOpenCount: () => number;
  readonly getChannelLanguage: () => Language | undefined;
  /** When true, `schedule` fails. */
  readonly setScheduleFailing: (isFailing: boolean) => void;
  readonly onDeliver: (listener: (notification: DeliveredNotification) => void) => () => void;
  /** Removes the `onTap` listeners only. */
  readonly removeListeners: () => void;
}

export function createFakeNotificationScheduler(
  clock: FakeClock,
  initialPermission: PermissionState,
): FakeNotificationScheduler {
  const permission = createFakePermission(initialPermission);
  const taps = createEmitter<NotificationTarget>();
  const deliveries = createEmitter<DeliveredNotification>();
  let pending: readonly LocalNotification[] = [];
  let delivered: readonly DeliveredNotification[] = [];
  let launchTarget: NotificationTarget | undefined;
  let areExactAlarmsAllowed = true;
  let exactAlarmSettingsOpenCount = 0;
  let channelLanguage: Language | undefined;
  let isScheduleFailing = false;

  function deliver(notification: LocalNotification, deliveredAt: Instant): void {
    if (permission.getPermissionState() !== 'granted') return;
    const delivery = { ...notification, deliveredAt };
    delivered = [...delivered, delivery];
    deliveries.emit(delivery);
  }

  function cancel(id: string): ResultAsync<void, AppError> {
    pending = pending.filter((notification) => notification.id !== id);
    return okAsync();
  }

  clock.onChange(() => {
    const now = clock.now();
    const due = pending.filter(({ deliverAt }) => deliverAt <= now);
    pending = pending.slice(due.length);
    due.forEach((notification) => deliver(notification, notification.deliverAt));
  });

  return {
    ...permission,
    configureChannels: async (language) => {
      channelLanguage = language;
    },
    canScheduleExactly: async () => areExactAlarmsAllowed,
    openExactAlarmSettings: async () => {
      exactAlarmSettingsOpenCount += 1;
    },
    listPending: () => okAsync(pending),
    schedule: (notification) => {
      if (isScheduleFailing) return errAsync(createError('notificationFailed', 'injected failure'));
      cancel(notification.id);
      if (notification.deliverAt <= clock.now() + IMMEDIATE_DELIVERY_WINDOW_MS) {
        deliver(notification, clock.now());
      } else {
        pending = [...pending, notification]
          .sort((first, second) => first.deliverAt - second.deliverAt)
          .slice(0, MAX_PENDING_COUNT);
      }
      return okAsync();
    },
    cancel,
    cancelAll: () => {
      pending = [];
      delivered = [];
      return okAsync();
    },
    onTap: (listener) => {
      const target = launchTarget;
      launchTarget = undefined;
      if (target !== undefined) listener(target);
      return taps.subscribe(listener);
    },
    getPending: () => pending,
    getDelivered: () => delivered,
    tap: (id) => {
      const notification = delivered.findLast((candidate) => candidate.id === id);
      if (notification === undefined) throw new Error(`No delivered notification has id "${id}"`);
      if (taps.hasListeners()) taps.emit(notification.target);
      else launchTarget = notification.target;
    },
    areExactAlarmsAllowed: () => areExactAlarmsAllowed,
    setExactAlarmsAllowed: (isAllowed) => {
      areExactAlarmsAllowed = isAllowed;
    },
    getExactAlarmSettingsOpenCount: () => exactAlarmSettingsOpenCount,
    getChannelLanguage: () => channelLanguage,
    setScheduleFailing: (isFailing) => {
      isScheduleFailing = isFailing;
    },
    onDeliver: deliveries.subscribe,
    removeListeners: taps.removeListeners,
  };
}
