import * as Notifications from 'expo-notifications';
import { ResultAsync } from 'neverthrow';
import { Platform } from 'react-native';

import { createTaskQueue } from '@/core/async/task-queue';
import type { Clock } from '@/core/devices/clock';
import {
  IMMEDIATE_DELIVERY_WINDOW_MS,
  type LocalNotification,
  NOTIFICATION_CHANNELS,
  type NotificationScheduler,
  type NotificationTarget,
} from '@/core/devices/notification-scheduler';
import type { AppError } from '@/core/errors/app-error';

import { callNative, callNativeBestEffort } from './native-call';
import { createChannel } from './notification-channels';
import { toLocalNotification, toNotificationRequest } from './notification-request';
import { toPermissionState } from './permission-state';

const getPermission: NotificationScheduler['getPermission'] = () =>
  callNativeBestEffort(Notifications.getPermissionsAsync).then(toPermissionState);

async function canScheduleExactly(): Promise<boolean> {
  const response = await callNativeBestEffort(Notifications.getExactAlarmPermissionsAsync);
  return response?.granted ?? false;
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscription would report this tap again.
    Notifications.clearLastNotificationResponse();
    const notification = toLocalNotification(response.notification.request);
    if (notification !== undefined) listener(notification.target);
  }

  function getTapKey({ notification }: Notifications.NotificationResponse): string {
    return `${notification.request.identifier}@${notification.date}`;
  }

  // The tap that launched the app can be both the stored response and an event still in transit.
  const launchResponse = Notifications.getLastNotificationResponse();
  const launchKey = launchResponse === null ? undefined : getTapKey(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    if (getTapKey(response) !== launchKey) reportTap(response);
  });
  if (launchResponse !== null) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createExpoNotificationScheduler(clock: Clock): NotificationScheduler {
  // The content selects the sound. `shouldPlaySound: false` would also stop Android's vibration.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const queue = createTaskQueue();
  /** Undefined until this process has armed the stored requests. */
  let wereArmedExactly: boolean | undefined;

  /** Operations run in call order, so that re-arming cannot restore a cancelled request. */
  function enqueue<Value>(operation: () => Promise<Value>): ResultAsync<Value, AppError> {
    return new ResultAsync(queue(() => callNative(operation, 'notificationFailed')));
  }

  function isDue({ deliverAt }: LocalNotification): boolean {
    return deliverAt <= clock.now() + IMMEDIATE_DELIVERY_WINDOW_MS;
  }

  /**
   * Android still lists requests whose alarms a force-stop or a revoked exact-alarm access has
   * cancelled, and does not make existing alarms exact when access is granted.
   */
  async function rearmAlarms(pending: readonly LocalNotification[]): Promise<void> {
    const isExact = await canScheduleExactly();
    if (isExact === wereArmedExactly) return;
    await Promise.all(pending.filter((notification) => !isDue(notification)).map(schedule));
    wereArmedExactly = isExact;
  }

  async function listPending(): Promise<readonly LocalNotification[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const pending = requests.flatMap((request) => toLocalNotification(request) ?? []);
    if (Platform.OS === 'android') await rearmAlarms(pending);
    return pending;
  }

  async function schedule(notification: LocalNotification): Promise<void> {
    const isImmediate = isDue(notification);
    // On Android an immediate request leaves the alarm with the same id armed.
    if (isImmediate) await Notifications.cancelScheduledNotificationAsync(notification.id);
    await Notifications.scheduleNotificationAsync(toNotificationRequest(notification, isImmediate));
  }

  return {
    configureChannels: async (language) => {
      if (Platform.OS !== 'android') return;
      await callNativeBestEffort(() =>
        Promise.all(NOTIFICATION_CHANNELS.map((channel) => createChannel(channel, language))),
      );
    },
    getPermission,
    requestPermission: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(
        toPermissionState,
        getPermission,
      ),
    canScheduleExactly,
    openExactAlarmSettings: async () => {
      // Resolves when the rider returns to the app.
      await Notifications.requestExactAlarmPermissionsAsync().catch(() => undefined);
    },
    listPending: () => enqueue(listPending),
    schedule: (notification) => enqueue(() => schedule(notification)),
    cancel: (id) => enqueue(() => Notifications.cancelScheduledNotificationAsync(id)),
    cancelAll: () =>
      enqueue(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
    onTap: subscribeToTaps,
  };
}
