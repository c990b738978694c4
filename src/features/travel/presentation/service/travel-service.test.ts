import { createFakeDevices } from '@dev/fakes/create-fake-devices';
import { parseTuesdayTime, planTestTrip, repeatFix } from '@tests/support/travel';
import { okAsync } from 'neverthrow';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { SESSION_KEY } from '../../data/session-schema';
import { createTravelService } from './travel-service';

const commute = planTestTrip('maracanau', 'jose-de-alencar', '07:00');
const APPROACH_FIXES = [
  commute.createFix('07:31', 'padre-cicero-fortaleza'),
  commute.createFix('07:32', 'benfica', { offsetMeters: -200 }),
];

function createService(devices, preferences = {}, data = loadBundledData()) {
  const errors = [];
  const service = createTravelService({
    devices,
    getData: () => data,
    getPreferences: () => ({ sound: true, voice: true, language: 'en', ...preferences }),
    reportError: (error) => errors.push(error),
  });
  devices.location.defineTrackingTask(service.handleFixes);
  return { service, errors };
}

/** Starts the trip and then turns the screen off. */
async function startTrip({ trip = commute, preferences = {}, prepare, ...deviceOptions } = {}) {
  const devices = createFakeDevices({ now: parseTuesdayTime('07:00'), ...deviceOptions });
  prepare?.(devices);
  const { service, errors } = createService(devices, preferences);
  await service.start(trip.itinerary);
  devices.lifecycle.setActive(false);
  return { devices, service, errors };
}

async function deliverFixes(devices, fixes) {
  for (const fix of fixes) {
    devices.clock.setNow(fix.at);
    await devices.location.deliverFixes([fix]);
  }
}

async function restartProcess(devices, data?) {
  devices.terminateApp();
  const { service } = createService(devices, {}, data);
  await service.hydrate();
  return service;
}

describe('the fallback notification', () => {
  test('rings with no fix and no code running, and asks to check the station', async () => {
    const { devices } = await startTrip();
    devices.clock.setNow(parseTuesdayTime('07:40'));
    expect(devices.notifications.getDelivered()).toMatchObject([
      {
        title: 'José de Alencar in 2 stations',
        body: 'Get off after Benfica and São Benedito. This is an estimate: check the station’s name.',
        channel: 'travel-sound',
        deliveredAt: parseTuesdayTime('07:33:30'),
      },
    ]);
  });

  test('is not repeated or spoken when fixes return', async () => {
    const { devices } = await startTrip();
    await deliverFixes(devices, [commute.createFix('07:35', 'benfica')]);
    expect(devices.notifications.getDelivered()).toHaveLength(1);
    expect(devices.speech.getSpoken()).toEqual([]);
  });

  test('is replaced by an alert from a fix', async () => {
    const { devices } = await startTrip();
    await deliverFixes(devices, APPROACH_FIXES);
    devices.clock.setNow(parseTuesdayTime('08:00'));
    expect(devices.notifications.getDelivered()).toMatchObject([
      { deliveredAt: parseTuesdayTime('07:32') },
    ]);
  });

  test('is posted at once when the system is late in delivering it', async () => {
    const { devices, service } = await startTrip();
    const [overdue] = devices.notifications.getPending();
    await devices.notifications.cancel(overdue.id);
    jest.spyOn(devices.notifications, 'listPending').mockReturnValue(okAsync([overdue]));
    devices.clock.setNow(parseTuesdayTime('07:34'));
    await service.dispatch({ type: 'tick' });
    expect(devices.notifications.getDelivered()).toHaveLength(1);
  });

  test('follows a change of the sound and the language', async () => {
    const preferences = {};
    const { devices, service } = await startTrip({ preferences });
    Object.assign(preferences, { sound: false, language: 'pt' });
    await service.dispatch({ type: 'tick' });
    expect(devices.notifications.getPending()).toMatchObject([
      { channel: 'travel-silent', title: 'José de Alencar em 2 estações' },
    ]);
  });

  test('names the next line and train before a transfer', async () => {
    const { devices } = await startTrip({ trip: planTestTrip('mondubim', 'papicu', '09:10') });
    expect(devices.notifications.getPending()[0].body).toContain(
      'Then take Linha Nordeste towards Iate, from Parangaba at 09:45.',
    );
  });

  test('is reported when it cannot be scheduled, and retried', async () => {
    const prepare = ({ notifications }) => notifications.setScheduleFailing(true);
    const { devices, service } = await startTrip({ prepare });
    expect(service.store.getState().isAlertScheduled).toBe(false);

    devices.notifications.setScheduleFailing(false);
    await service.dispatch({ type: 'tick' });
    expect(service.store.getState().isAlertScheduled).toBe(true);
  });
});

describe('an alert from a fix', () => {
  test('only vibrates with sound and voice off', async () => {
    const { devices } = await startTrip({ preferences: { sound: false, voice: false } });
    await deliverFixes(devices, APPROACH_FIXES);
    expect(devices.notifications.getDelivered()).toMatchObject([{ channel: 'travel-silent' }]);
    expect(devices.haptics.getAlertCount()).toBe(1);
    expect(devices.sound.getAlertCount()).toBe(0);
    expect(devices.speech.getSpoken()).toEqual([]);
  });

  test('rings and speaks although notifications are denied', async () => {
    const { devices } = await startTrip({ notificationPermission: 'blocked' });
    await deliverFixes(devices, APPROACH_FIXES);
    expect(devices.sound.getAlertCount()).toBe(1);
    expect(devices.speech.getSpoken()).toHaveLength(1);
  });
});

test('with the app open and location denied, the timetable alert is spoken once', async () => {
  const { devices, service } = await startTrip({ locationPermission: 'denied' });
  devices.lifecycle.setActive(true);
  for (let time = parseTuesdayTime('07:33'); time <= parseTuesdayTime('07:34'); time += 1000) {
    devices.clock.setNow(time);
    await service.dispatch({ type: 'tick' });
  }
  expect(devices.notifications.getDelivered()).toHaveLength(1);
  expect(devices.speech.getSpoken()).toHaveLength(1);
});

test('a missed connection is announced with the new times', async () => {
  const trip = planTestTrip('mondubim', 'papicu', '09:10');
  const { devices, service } = await startTrip({ trip, now: parseTuesdayTime('09:17') });
  await service.dispatch({ type: 'correction', stop: { rideIndex: 1, stopIndex: 0 } });
  await deliverFixes(devices, [trip.createFix('09:48', 'parangaba', { rideIndex: 1 })]);
  expect(devices.notifications.getDelivered()).toMatchObject([
    {
      title: 'Missed connection: new times',
      body: 'Take Linha Nordeste towards Iate, from Parangaba at 10:25. You reach Papicu at 10:55.',
    },
  ]);
});

describe('the end of a session', () => {
  test.each([
    ['stopped', (_, service) => service.dispatch({ type: 'stop' })],
    [
      'arrived',
      (devices) => deliverFixes(devices, [commute.createFix('07:37', 'jose-de-alencar')]),
    ],
    ['expired', (devices) => deliverFixes(devices, [commute.createFix('08:07', 'maracanau')])],
  ])('when %s leaves no tracking, notification or position', async (reason, endTrip) => {
    const { devices, service } = await startTrip();
    await endTrip(devices, service);
    expect(service.store.getState()).toEqual({
      status: 'ended',
      reason,
      exitName: 'José de Alencar',
    });
    expect(devices.location.getTracking()).toBeUndefined();
    expect(devices.notifications.getPending()).toEqual([]);
    expect(devices.keyValues.entries.size).toBe(0);
  });

  test('by a new trip cancels every alert of the first', async () => {
    const { devices, service } = await startTrip({
      trip: planTestTrip('mondubim', 'papicu', '09:10'),
    });
    await service.start(commute.itinerary);
    expect(devices.notifications.getPending()).toMatchObject([
      { title: 'José de Alencar in 2 stations' },
    ]);
  });
});

describe('after a process restart', () => {
  test('the session continues where it was', async () => {
    const { devices, service } = await startTrip();
    await deliverFixes(devices, [commute.createFix('07:24', 'parangaba')]);
    const restarted = await restartProcess(devices);
    expect(restarted.store.getState().session).toEqual(service.store.getState().session);
  });

  test('a delivered alert is not repeated', async () => {
    const { devices } = await startTrip();
    await deliverFixes(devices, APPROACH_FIXES);
    await restartProcess(devices);
    await deliverFixes(devices, [commute.createFix('07:32:30', 'benfica')]);
    expect(devices.notifications.getDelivered()).toHaveLength(1);
  });

  test('an expired session stops tracking', async () => {
    const { devices } = await startTrip();
    devices.clock.setNow(parseTuesdayTime('09:00'));
    await restartProcess(devices);
    expect(devices.location.getTracking()).toBeUndefined();
  });

  test('an unreadable session is discarded with its notification and tracking', async () => {
    const { devices } = await startTrip();
    devices.keyValues.entries.set(SESSION_KEY, '{"formatVersion":1,"value":{"rides":[]}}');
    await restartProcess(devices);
    expect(devices.notifications.getPending()).toEqual([]);
    expect(devices.location.getTracking()).toBeUndefined();
  });

  test('a session whose station has left the data is discarded', async () => {
    const { devices } = await startTrip();
    const stationsById = new Map(loadBundledData().stationsById);
    stationsById.delete('benfica');
    const service = await restartProcess(devices, { ...loadBundledData(), stationsById });
    expect(service.store.getState()).toEqual({ status: 'idle' });
  });

  test('a fix without a session stops tracking', async () => {
    const { devices } = await startTrip();
    devices.keyValues.entries.clear();
    await restartProcess(devices);
    await deliverFixes(devices, APPROACH_FIXES);
    expect(devices.location.getTracking()).toBeUndefined();
  });
});

describe('the stored session', () => {
  test('does not grow with the number of fixes', async () => {
    const { devices } = await startTrip();
    const [firstFix, ...laterFixes] = repeatFix(
      commute.createFix('07:24', 'parangaba'),
      '07:50',
      3,
    );
    await deliverFixes(devices, [firstFix]);
    const initialLength = devices.keyValues.entries.get(SESSION_KEY).length;
    await deliverFixes(devices, laterFixes);
    expect(devices.keyValues.entries.get(SESSION_KEY)).toHaveLength(initialLength);
  });

  test('that cannot be written is reported once, and the alert still fires', async () => {
    const prepare = ({ keyValues }) => keyValues.setFailing('setItem');
    const { devices, errors } = await startTrip({ prepare });
    await deliverFixes(devices, APPROACH_FIXES);
    expect(errors).toMatchObject([{ messageKey: 'storageWriteFailed' }]);
    expect(devices.notifications.getDelivered()).toHaveLength(1);
  });
});
