import { DEFAULT_POSITION } from '@dev/fakes/create-fake-devices';
import { startServices } from '@tests/support/start-services';

import { MINUTE_MS } from '@/core/time/time';

test('the position is known once the services have started', async () => {
  const { services } = await startServices();
  expect(services.positionStore.getState().position).toEqual(DEFAULT_POSITION);
});

test('a background launch does not read the position', async () => {
  const { services } = await startServices({ isActive: false });
  expect(services.positionStore.getState().position).toBeUndefined();
});

test('revoking the permission discards the position', async () => {
  const { devices, services } = await startServices();
  devices.location.setPermission('blocked');
  await services.synchronize();
  expect(services.positionStore.getState().position).toBeUndefined();
});

test('a position from long before the resume is discarded', async () => {
  const { devices, services } = await startServices();
  devices.lifecycle.setActive(false);
  devices.location.setPosition(null);
  devices.clock.advance(30 * MINUTE_MS);
  devices.lifecycle.setActive(true);
  expect(services.positionStore.getState().position).toBeUndefined();
});
