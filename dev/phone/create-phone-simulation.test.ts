import { HOUR_MS, MINUTE_MS } from '@/core/time/time';

import { createFakeDevices } from '../fakes/create-fake-devices';
import { createPhoneSimulation } from './create-phone-simulation';

const REAL_FIX = { lat: -3.7, lon: -38.5, accuracy: 10 };

let real;
let appDevices;
let controls;

beforeEach(() => {
  real = createFakeDevices({ position: null });
  ({ appDevices, devices: controls } = createPhoneSimulation(real, real.timetableSource));
  controls.clock.setRunning(false);
  controls.clock.setNow(real.clock.now() + HOUR_MS);
});

async function trackRealFix() {
  const handler = jest.fn();
  appDevices.location.defineTrackingTask(handler);
  await appDevices.location.startTracking({ title: 'Title', body: 'Body' });
  await real.location.deliverFixes([{ ...REAL_FIX, at: real.clock.now() }]);
  return handler.mock.lastCall[0];
}

it('stamps a real fix with the simulated time', async () => {
  expect(await trackRealFix()).toEqual([{ ...REAL_FIX, at: controls.clock.now() }]);
});

it('drops real fixes while a position is simulated', async () => {
  controls.location.setPosition({ lat: -3.9, lon: -38.6 });

  expect(await trackRealFix()).toEqual([]);
});

it('schedules a notification by the real time and lists it by the simulated time', async () => {
  const notification = { id: 'reminder', deliverAt: controls.clock.now() + MINUTE_MS };

  await appDevices.notifications.schedule(notification);

  expect(real.notifications.getPending()[0].deliverAt).toBe(real.clock.now() + MINUTE_MS);
  expect((await appDevices.notifications.listPending()).value).toEqual([notification]);
});
