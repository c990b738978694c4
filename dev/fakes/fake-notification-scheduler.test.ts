import { MINUTE_MS } from '@/core/time/time';

import { createFakeDevices, DEFAULT_NOW } from './create-fake-devices';

const TARGET = { type: 'route', href: '/' };

function createNotification(id, delayMs) {
  return { id, target: TARGET, deliverAt: DEFAULT_NOW + delayMs };
}

it('delivers while the app is inactive and receives no tick', async () => {
  const { clock, notifications } = createFakeDevices({ isActive: false });
  const onTick = jest.fn();
  clock.onTick(onTick);
  await notifications.schedule(createNotification('alert', MINUTE_MS));

  clock.advance(2 * MINUTE_MS);

  expect(notifications.getDelivered()).toMatchObject([{ deliveredAt: DEFAULT_NOW + MINUTE_MS }]);
  expect(onTick).not.toHaveBeenCalled();
});

it('delivers nothing without the permission', async () => {
  const { notifications } = createFakeDevices({ notificationPermission: 'denied' });

  await notifications.schedule(createNotification('alert', 0));

  expect(notifications.getDelivered()).toEqual([]);
});

it('keeps at most 64 pending', async () => {
  const { notifications } = createFakeDevices();

  for (let count = 1; count <= 65; count += 1) {
    await notifications.schedule(createNotification(`reminder/${count}`, count * MINUTE_MS));
  }

  expect(notifications.getPending()).toHaveLength(64);
});

it('hands a tap without a listener to the first listener only', async () => {
  const { notifications } = createFakeDevices();
  const listener = jest.fn();
  await notifications.schedule(createNotification('alert', 0));

  notifications.tap('alert');
  notifications.onTap(listener);
  notifications.onTap(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
