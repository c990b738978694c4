import { createFakeDevices, DEFAULT_NOW } from '@dev/fakes/create-fake-devices';

import type { LocalNotification } from '@/core/devices/notification-scheduler';
import { MINUTE_MS } from '@/core/time/time';

import { syncNotifications } from './sync-notifications';

function createNotification(id, minutesAhead, body = 'Body'): LocalNotification {
  const deliverAt = DEFAULT_NOW + minutesAhead * MINUTE_MS;
  return {
    id,
    title: 'Title',
    body,
    channel: 'reminders',
    target: { type: 'route', href: '/' },
    deliverAt,
  };
}

async function startWithPending(...pending: LocalNotification[]) {
  const devices = createFakeDevices();
  for (const notification of pending) await devices.notifications.schedule(notification);
  return devices;
}

test('schedules what is planned and cancels what is not', async () => {
  const devices = await startWithPending(createNotification('old', 10));
  const plan = [createNotification('new', 20)];
  await syncNotifications(devices, plan);
  expect(devices.notifications.getPending()).toEqual(plan);
});

test('replaces a notification whose text changed', async () => {
  const devices = await startWithPending(createNotification('a', 10));
  const plan = [createNotification('a', 10, 'Changed')];
  await syncNotifications(devices, plan);
  expect(devices.notifications.getPending()).toEqual(plan);
});

test('does not schedule an unchanged notification again', async () => {
  const devices = await startWithPending(createNotification('a', 10));
  const schedule = jest.spyOn(devices.notifications, 'schedule');
  await syncNotifications(devices, [createNotification('a', 10)]);
  expect(schedule).not.toHaveBeenCalled();
});

test("leaves travel mode's notifications", async () => {
  const alert = createNotification('travel/alert', 10);
  const devices = await startWithPending(alert);
  await syncNotifications(devices, []);
  expect(devices.notifications.getPending()).toEqual([alert]);
});

test('does not deliver a delivered notification again', async () => {
  const devices = await startWithPending(createNotification('a', 10));
  devices.clock.advance(10 * MINUTE_MS);
  await syncNotifications(devices, [createNotification('a', 10, 'Changed')]);
  expect(devices.notifications.getDelivered()).toHaveLength(1);
});

test('keeps an overdue alarm that the system has yet to deliver', async () => {
  const notification = createNotification('a', 10);
  const { notifications } = await startWithPending(notification);
  const clock = { now: () => DEFAULT_NOW + 12 * MINUTE_MS, onTick: jest.fn() };
  await syncNotifications({ notifications, clock }, [notification]);
  expect(notifications.getPending()).toEqual([notification]);
});

test('cancels a notification whose time was edited into the past', async () => {
  const devices = await startWithPending(createNotification('a', 10));
  await syncNotifications(devices, [createNotification('a', -5)]);
  expect([...devices.notifications.getPending(), ...devices.notifications.getDelivered()]).toEqual(
    [],
  );
});

test("replaces a full plan without exceeding iOS's limit", async () => {
  const createPlan = (prefix, firstMinute) =>
    Array.from({ length: 60 }, (_, index) =>
      createNotification(`${prefix}${index}`, firstMinute + index),
    );
  const devices = await startWithPending(...createPlan('old', 1));
  await syncNotifications(devices, createPlan('new', 100));
  expect(devices.notifications.getPending()).toEqual(createPlan('new', 100));
});

test('returns the error of a failed schedule', async () => {
  const devices = createFakeDevices();
  devices.notifications.setScheduleFailing(true);
  const result = await syncNotifications(devices, [createNotification('a', 10)]);
  expect(result._unsafeUnwrapErr().messageKey).toBe('notificationFailed');
});
