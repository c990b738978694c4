import { createNewOperationFiles } from '@dev/data-server/published-files';
import { startServices } from '@tests/support/start-services';

import { createRecentDestinationStore } from '@/features/search/presentation/stores/recent-destination-store';
import { createStoredVersions } from '@/features/transit-data/data/stored-versions';

import { loadVersion1Devices } from './fixture';
import version1 from './version-1.json';

function openVersion1() {
  return startServices({ devices: loadVersion1Devices() });
}

describe('stored format version 1', () => {
  test('the profile opens', async () => {
    const { services } = await openVersion1();
    expect(services.profileStore.getState().profile).toEqual(version1.profile.value);
  });

  test('a commute opens', async () => {
    const { services } = await openVersion1();
    expect(services.commutes.store.getState().records).toEqual([version1['commute/work'].value]);
  });

  test.each([
    ['routineStore', 'routine/class'],
    ['departureReminderStore', 'reminder/last-train'],
    ['alertStore', 'alert/operation/simulated-2027-01-17'],
  ] as const)('%s opens "%s"', async (storeName, key) => {
    const { services } = await openVersion1();
    expect(services.reminders[storeName].getState().records).toEqual([version1[key].value]);
  });

  test('the Sunday notice stays off', async () => {
    const { services } = await openVersion1();
    expect(services.reminders.planStore.getState().isSundayNoticeEnabled).toBe(false);
  });

  test('the running trip resumes', async () => {
    const { services } = await openVersion1();
    expect(services.travel.service.store.getState()).toMatchObject({
      status: 'active',
      session: { destinationId: 'benfica' },
    });
  });

  test('a notified operation does not notify again', async () => {
    const { devices, services } = await openVersion1();
    const rulesText = createNewOperationFiles('2027-01-12')['rules.json'];
    devices.timetableSource.setResponse('rules.json', rulesText);
    await services.synchronize();
    await services.synchronize();
    expect(services.transitDataStore.getState().versions.rules.status).toBe('fresh');
    expect(devices.notifications.getDelivered()).toEqual([]);
  });

  test('the recent destinations open', async () => {
    const store = createRecentDestinationStore(loadVersion1Devices().keyValues);
    await store.getState().hydrate();
    expect(store.getState().refs).toEqual(version1['recent-destinations'].value);
  });

  test('the data versions open', async () => {
    const versions = await createStoredVersions(loadVersion1Devices().keyValues).read();
    expect(versions._unsafeUnwrap()).toEqual(version1['data-versions'].value);
  });

  test('a launch reports no error, and neither drops nor sets aside a key', async () => {
    const { devices, services } = await openVersion1();
    await services.synchronize();
    expect(services.noticeStore.getState().notice).toBeUndefined();
    expect([...devices.keyValues.entries.keys()].sort()).toEqual(Object.keys(version1).sort());
  });
});

describe('a restart', () => {
  const commute = version1['commute/work'].value;
  const routine = version1['routine/class'].value;

  async function saveAndRestart() {
    const { devices, services } = await startServices();
    await services.profileStore.getState().update({ bike: true, homeStationId: 'benfica' });
    await services.commutes.store.getState().save(commute);
    await services.reminders.routineStore.getState().save(routine);
    devices.terminateApp();
    return (await startServices({ devices })).services;
  }

  test('keeps the profile', async () => {
    const { profile } = (await saveAndRestart()).profileStore.getState();
    expect(profile).toMatchObject({ bike: true, homeStationId: 'benfica' });
  });

  test('keeps the commutes', async () => {
    expect((await saveAndRestart()).commutes.store.getState().records).toEqual([commute]);
  });

  test('keeps the routines', async () => {
    expect((await saveAndRestart()).reminders.routineStore.getState().records).toEqual([routine]);
  });
});
