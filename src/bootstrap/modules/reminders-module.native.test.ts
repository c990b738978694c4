import {
  createNewOperationFiles,
  createRetimedFiles,
  createValidFiles,
} from '@dev/data-server/published-files';
import { parseInstant } from '@tests/support/instants';
import { publishFiles } from '@tests/support/publish-files';
import { createReminder, createRoutine } from '@tests/support/routines';
import { type AppOptions, type StartedApp, startServices } from '@tests/support/start-services';

import { createServices } from '@/bootstrap/create-services';

const routine = createRoutine();

/** Lets the updates that a store's change has started run to their end. */
function flushUpdates() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function launchApp(options: AppOptions = {}) {
  const app = await startServices({
    now: parseInstant('2027-01-12 05:00'),
    records: { 'routine/work': routine },
    ...options,
  });
  await app.services.synchronize();
  await flushUpdates();
  return app;
}

/** Runs the refresh task in a new process that mounts nothing and has not hydrated. */
function runHeadlessTask({ devices }: StartedApp) {
  devices.terminateApp();
  devices.lifecycle.setActive(false);
  createServices(devices);
  return devices.background.runRefreshTask();
}

function listPending({ devices }: StartedApp, prefix = 'routine/') {
  return devices.notifications.getPending().filter(({ id }) => id.startsWith(prefix));
}

function listDeliveredTitles({ devices }: StartedApp) {
  return devices.notifications.getDelivered().map(({ title }) => title);
}

test('registers the refresh task on launch', async () => {
  expect((await launchApp()).devices.background.isRegistered()).toBe(true);
});

test("next week's reminders arrive with clock times although no app code runs", async () => {
  const app = await launchApp();
  app.devices.terminateApp();
  app.devices.clock.setNow(parseInstant('2027-01-19 06:45'));
  expect(app.devices.notifications.getDelivered().at(-1)).toMatchObject({
    title: 'Train at 07:03 · Work',
    deliveredAt: parseInstant('2027-01-19 06:45'),
  });
});

test('a relaunch does not repeat a delivered reminder', async () => {
  const app = await launchApp();
  app.devices.clock.setNow(parseInstant('2027-01-12 06:45'));
  app.devices.terminateApp();
  await launchApp({ devices: app.devices });
  expect(listDeliveredTitles(app)).toEqual(['Train at 07:03 · Work']);
});

test('disabling a routine cancels its notifications', async () => {
  const app = await launchApp();
  await app.services.reminders.routineStore.getState().save({ ...routine, enabled: false });
  await flushUpdates();
  expect(listPending(app)).toEqual([]);
});

test('overlapping edits leave the notifications of the last one', async () => {
  const app = await launchApp();
  const { save } = app.services.reminders.routineStore.getState();
  await Promise.all(['A', 'B', 'C'].map((name) => save({ ...routine, name })));
  await flushUpdates();
  expect(new Set(listPending(app).map(({ title }) => title.at(-1)))).toEqual(new Set(['C']));
});

test('a language change renames the channels and rewrites the notifications', async () => {
  const app = await launchApp();
  await app.services.profileStore.getState().update({ language: 'pt' });
  await flushUpdates();
  expect([app.devices.notifications.getChannelLanguage(), listPending(app)[0]?.title]).toEqual([
    'pt',
    'Trem às 07:03 · Work',
  ]);
});

test('schedules what the system refused once notifications are allowed', async () => {
  const app = await startServices({
    notificationPermission: 'denied',
    records: { 'routine/work': routine },
  });
  app.devices.notifications.setScheduleFailing(true);
  await app.services.synchronize();
  app.devices.notifications.setScheduleFailing(false);
  await app.services.permissionStore.getState().request('notifications');
  await flushUpdates();
  expect(listPending(app)).not.toEqual([]);
});

test('reports a failed schedule', async () => {
  const app = await launchApp();
  app.devices.notifications.setScheduleFailing(true);
  await app.services.reminders.routineStore.getState().save({ ...routine, name: 'Office' });
  await flushUpdates();
  expect(app.services.noticeStore.getState().notice).toMatchObject({
    error: { messageKey: 'notificationFailed' },
  });
});

test('plans no Sunday notice before onboarding', async () => {
  expect(listPending(await launchApp({ profile: null }), 'sunday/')).toEqual([]);
});

test('schedules nothing while the data is being erased', async () => {
  const app = await launchApp();
  await app.services.reminders.prepareErase?.();
  await app.devices.notifications.cancelAll();
  await app.services.synchronize();
  expect(app.devices.notifications.getPending()).toEqual([]);
});

test('deletes a one-off reminder after its train', async () => {
  const reminder = createReminder('2027-01-11 07:03');
  const app = await launchApp({ records: { [`reminder/${reminder.id}`]: reminder } });
  expect(app.devices.keyValues.entries.has(`reminder/${reminder.id}`)).toBe(false);
});

describe('the refresh task', () => {
  test('extends the plan even when the download fails', async () => {
    const app = await launchApp();
    app.devices.clock.setNow(parseInstant('2027-03-01 12:00'));
    const isSuccessful = await runHeadlessTask(app);
    expect([isSuccessful, app.devices.notifications.getPending().length]).toEqual([false, 60]);
  });

  test('rewrites the reminders with the new timetable', async () => {
    const app = await launchApp();
    publishFiles(app.devices, createRetimedFiles());
    await runHeadlessTask(app);
    expect(listPending(app)[0]?.title).toBe('Train at 07:07 · Work');
  });

  test('reports a changed train once', async () => {
    const app = await launchApp();
    publishFiles(app.devices, createRetimedFiles());
    await runHeadlessTask(app);
    await runHeadlessTask(app);
    expect(listDeliveredTitles(app)).toEqual(['Your train changed']);
  });

  test("reports a commute's changed train", async () => {
    const { fromId, toId, weekdays } = routine;
    const commute = { id: 'a', fromId, toId, weekdays, windowStart: '06:00', windowEnd: '09:00' };
    const app = await launchApp({ records: { 'commute/a': commute } });
    publishFiles(app.devices, createRetimedFiles());
    await runHeadlessTask(app);
    expect(listDeliveredTitles(app)).toEqual(['Your train changed']);
  });

  test('does not announce the bundled operations', async () => {
    const app = await launchApp();
    publishFiles(app.devices, createValidFiles());
    await runHeadlessTask(app);
    expect(listDeliveredTitles(app)).toEqual([]);
  });

  test('announces an operation once when it overlaps a resume', async () => {
    const app = await launchApp();
    publishFiles(app.devices, createNewOperationFiles('2027-01-12'));
    await Promise.all([app.devices.background.runRefreshTask(), app.services.synchronize()]);
    await flushUpdates();
    expect(listDeliveredTitles(app)).toHaveLength(1);
  });

  test('announces the dates of one announcement once, and records every id', async () => {
    const app = await launchApp();
    const files = createNewOperationFiles('2027-01-12');
    const rules = JSON.parse(files['rules.json']);
    rules.specialOperations.push({
      ...rules.specialOperations.at(-1),
      id: 'second',
      date: '2027-01-24',
    });
    publishFiles(app.devices, { ...files, 'rules.json': JSON.stringify(rules) });
    await runHeadlessTask(app);
    await runHeadlessTask(app);
    expect(listDeliveredTitles(app)).toEqual(['Sunday service (simulated)']);
  });

  test('waits for writable storage before it announces an operation', async () => {
    const app = await launchApp();
    publishFiles(app.devices, createNewOperationFiles('2027-01-12'));
    app.devices.keyValues.setFailing('setItem');
    await runHeadlessTask(app);
    await runHeadlessTask(app);
    app.devices.keyValues.setFailing();
    await runHeadlessTask(app);
    expect(listDeliveredTitles(app)).toHaveLength(1);
  });

  test('cancels the Sunday notice when Sunday service is announced', async () => {
    const app = await launchApp();
    publishFiles(app.devices, createNewOperationFiles('2027-01-12'));
    await runHeadlessTask(app);
    expect(listPending(app, 'sunday/')[0]?.id).toBe('sunday/2027-01-24');
  });
});
