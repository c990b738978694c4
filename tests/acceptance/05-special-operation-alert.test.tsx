import { createNewOperationFiles } from '@dev/data-server/published-files';
import type { FakeDevices } from '@dev/fakes/create-fake-devices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { publishFiles } from '@tests/support/publish-files';
import { flushTasks, renderApp } from '@tests/support/render-app';
import { type AppOptions, startServices } from '@tests/support/start-services';

const OPERATION_TITLE = 'Sunday service (simulated)';
const OPERATION_URL = 'https://www.ce.gov.br/metrofor/';

/** Publishes an operation, runs the refresh task with the app closed, and ends the process. */
async function refreshInBackground(options: AppOptions = {}) {
  const { devices } = await startServices({ isActive: false, ...options });
  publishFiles(devices, createNewOperationFiles('2027-01-12'));
  await devices.background.runRefreshTask();
  devices.terminateApp();
  return devices;
}

function openApp(devices: FakeDevices) {
  devices.lifecycle.setActive(true);
  return renderApp('/', { devices });
}

function tapNotification({ notifications }: FakeDevices) {
  notifications.tap(notifications.getDelivered()[0]?.id ?? '');
}

test('a new operation notifies once after a background refresh', async () => {
  const devices = await refreshInBackground();
  expect(devices.notifications.getDelivered()).toMatchObject([{ title: OPERATION_TITLE }]);
});

test('a second refresh does not notify again', async () => {
  const devices = await refreshInBackground();
  await refreshInBackground({ devices });
  await openApp(devices);
  expect(devices.notifications.getDelivered()).toHaveLength(1);
});

test('a tap opens the source link from a cold start', async () => {
  const devices = await refreshInBackground();
  tapNotification(devices);
  await openApp(devices);
  expect(devices.links.getOpenedUrls()).toEqual([OPERATION_URL]);
});

test('a tap opens the source link with the app open', async () => {
  const devices = await refreshInBackground();
  await openApp(devices);
  await act(() => tapNotification(devices));
  expect(devices.links.getOpenedUrls()).toEqual([OPERATION_URL]);
});

test('with notifications denied, Home shows the operation and opens its source', async () => {
  const devices = await refreshInBackground({ notificationPermission: 'denied' });
  await openApp(devices);
  await fireEvent.press(
    screen.getByRole('button', { name: /^Sunday service \(simulated\)\. Sunday 17\/01/ }),
  );
  await flushTasks();
  expect(devices.links.getOpenedUrls()).toEqual([OPERATION_URL]);
});
