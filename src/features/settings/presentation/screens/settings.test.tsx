import { createValidFiles } from '@dev/data-server/published-files';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { loadVersion1Devices } from '@tests/stored-format/fixture';
import { flushTasks, renderApp } from '@tests/support/render-app';

import { errorMessages } from '@/core/errors/error-messages';
import { DAY_MS } from '@/core/time/time';

async function pressControl(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByLabelText(name));
  await flushTasks();
}

describe('preferences', () => {
  test.each([
    [/^I ride a bike/, { bike: true }],
    [/^Sound/, { sound: false }],
    [/^Voice/, { voice: true }],
    ['Dark', { theme: 'dark' }],
    ['Remove Home', { homeStationId: undefined }],
  ])('pressing %s saves %j', async (name, expected) => {
    const { services } = await renderApp('/settings', { profile: { homeStationId: 'benfica' } });
    await pressControl(name);
    expect(services.profileStore.getState().profile).toMatchObject(expected);
  });

  test('the access need is chosen in a dialog', async () => {
    await renderApp('/settings');
    await pressControl('Step-free access, No need');
    await pressControl(/^Wheelchair/);
    expect(screen.getByLabelText('Step-free access, Wheelchair')).toBeOnTheScreen();
  });

  test('Work is chosen in the station picker', async () => {
    await renderApp('/settings');
    await pressControl('Work, Choose a station');
    await fireEvent.changeText(screen.getByRole('searchbox'), 'benfica');
    await flushTasks();
    await pressControl(/^Benfica, Station/i);
    expect(screen.getByLabelText('Work, Benfica · Fortaleza')).toBeOnTheScreen();
  });

  test('the language applies at once', async () => {
    await renderApp('/settings');
    await pressControl('Português');
    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  test('a failed write is reported and leaves the switch as stored', async () => {
    const { devices } = await renderApp('/settings');
    devices.keyValues.setFailing('setItem');
    await pressControl(/^I ride a bike/);
    expect(screen.getByText(errorMessages.en.storageWriteFailed)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^I ride a bike/)).not.toBeChecked();
  });

  test('the test button speaks when the voice is on', async () => {
    const { devices } = await renderApp('/settings', { profile: { voice: true } });
    await pressControl('Test the alert');
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(devices.speech.getSpoken()).toHaveLength(1);
  });
});

describe('permissions', () => {
  test('a denied permission is requested again', async () => {
    await renderApp('/settings', { locationPermission: 'denied' });
    await pressControl(/^Location, Not allowed/);
    expect(screen.getByLabelText('Location, Allowed')).toBeOnTheScreen();
  });

  test('a blocked permission opens the phone’s settings', async () => {
    const { devices } = await renderApp('/settings', { notificationPermission: 'blocked' });
    await pressControl(/^Notifications, Blocked/);
    expect(devices.links.getRequests()).toEqual([{ type: 'appSettings' }]);
  });
});

describe('refresh', () => {
  async function refreshFromServer() {
    const app = await renderApp('/settings');
    const files = createValidFiles();
    app.devices.timetableSource.setResponse('rules.json', files['rules.json']);
    app.devices.timetableSource.setResponse('timetable.json', files['timetable.json']);
    await pressControl('Try again');
    return app;
  }

  test('offline, each file shows the failure', async () => {
    await renderApp('/settings');
    expect(screen.getAllByText(/^Update failed/)).toHaveLength(2);
  });

  test('a successful refresh shows its time', async () => {
    await refreshFromServer();
    expect(screen.getByText('Last update: 12/01/2027 at 07:19')).toBeOnTheScreen();
  });

  test('both files are stale 8 days after a refresh', async () => {
    const { devices } = await refreshFromServer();
    await act(() => devices.clock.setNow(devices.clock.now() + 8 * DAY_MS));
    expect(screen.getAllByText(/^May be out of date/)).toHaveLength(2);
  });
});

describe('erase my data', () => {
  /** The rider has every kind of record, pending notifications and a running trip. */
  function openSettings() {
    return renderApp('/settings', { devices: loadVersion1Devices() });
  }

  async function eraseData(): Promise<void> {
    await pressControl('Erase my data');
    await pressControl('Erase everything');
  }

  test('cancelling the confirmation erases nothing', async () => {
    const { devices } = await openSettings();
    const expectedEntries = new Map(devices.keyValues.entries);
    await pressControl('Erase my data');
    await pressControl('Cancel');
    expect(devices.keyValues.entries).toEqual(expectedEntries);
  });

  test('only the keys without personal data remain', async () => {
    const { devices } = await openSettings();
    devices.keyValues.entries.set('unreadable/profile/0', '{');
    await eraseData();
    expect([...devices.keyValues.entries.keys()].sort()).toEqual([
      'data-versions',
      'system/notified-operations',
    ]);
  });

  test('no notification is left pending', async () => {
    const { devices } = await openSettings();
    expect(devices.notifications.getPending()).not.toEqual([]);
    await eraseData();
    expect(devices.notifications.getPending()).toEqual([]);
  });

  test('tracking stops', async () => {
    const { devices } = await openSettings();
    expect(devices.location.getTracking()).toBeDefined();
    await eraseData();
    expect(devices.location.getTracking()).toBeUndefined();
  });

  test('the app starts again at onboarding', async () => {
    await openSettings();
    await eraseData();
    expect(screen.getByLabelText('Get started')).toBeOnTheScreen();
  });

  test.each(['listKeys', 'removeItem'] as const)('a failing %s is reported', async (methodName) => {
    const { devices } = await openSettings();
    devices.keyValues.setFailing(methodName);
    await eraseData();
    expect(screen.getByText(/Some of your data could not be erased/)).toBeOnTheScreen();
  });
});

describe('about', () => {
  test('it shows the disclaimer and the version', async () => {
    const { devices } = await renderApp('/settings/about');
    expect(screen.getByText(/does not represent Metrofor or any public body/)).toBeOnTheScreen();
    expect(screen.getByText(`Version ${devices.appVersion}`)).toBeOnTheScreen();
  });

  test('it leads to the data sources with their licences', async () => {
    await renderApp('/settings/about');
    await pressControl(/^Data sources/);
    expect(screen.getByText('Licence: ODbL')).toBeOnTheScreen();
  });

  test('an open-source notice expands to its licence text', async () => {
    await renderApp('/settings/open-source');
    await pressControl(/^MapLibre Native/);
    expect(screen.getByText(/Redistribution and use in source/)).toBeOnTheScreen();
  });
});
