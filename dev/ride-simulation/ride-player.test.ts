import { createFakeDevices } from '@dev/fakes/create-fake-devices';
import { parseTuesdayTime, planTestTrip } from '@tests/support/travel';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { createTravelService } from '@/features/travel/presentation/service/travel-service';

import { getRidePlayer } from './ride-player';

afterEach(() => jest.useRealTimers());

test.each([
  ['on_time', 'arrived'],
  ['adverse', 'arrived'],
  ['no_signal', 'expired'],
])('the %s scenario plays a transfer trip at top speed until it has %s', async (name, reason) => {
  jest.useFakeTimers();
  const devices = createFakeDevices({ now: parseTuesdayTime('09:10') });
  const service = createTravelService({
    devices,
    getData: loadBundledData,
    getPreferences: () => ({ sound: true, voice: false, language: 'en' }),
    reportError: jest.fn(),
  });
  devices.location.defineTrackingTask(service.handleFixes);
  await service.start(planTestTrip('mondubim', 'papicu', '09:10').itinerary);
  const player = getRidePlayer(devices, service);
  player.store.setState({ speed: 120 });

  await Promise.all([player.play(name), jest.runAllTimersAsync()]);

  expect(service.store.getState()).toMatchObject({ status: 'ended', reason });
  const alertIds = devices.notifications.getDelivered().map(({ id }) => id);
  expect(alertIds.filter((id) => id.includes('alert'))).toEqual([
    'travel/alert/0',
    'travel/alert/1',
  ]);
});
