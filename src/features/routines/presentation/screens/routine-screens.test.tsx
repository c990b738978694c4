import { createRetimedFiles } from '@dev/data-server/published-files';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { publishFiles } from '@tests/support/publish-files';
import { flushTasks, renderApp } from '@tests/support/render-app';
import { createReminder, createRoutine } from '@tests/support/routines';
import type { AppOptions, StartedApp } from '@tests/support/start-services';

import { getPlannerHref, getRoutineEditorHref, getStationHref } from '@/core/navigation/routes';

const reminder = createReminder('2027-01-12 07:03');
const PREFILLED_HREF = getRoutineEditorHref({
  fromId: 'maracanau',
  toId: 'benfica',
  departTime: '07:21',
});

function renderWithRoutine(href: string, options: AppOptions = {}) {
  const records = { 'routine/work': createRoutine() };
  return renderApp(href, { now: parseInstant('2027-01-12 06:00'), records, ...options });
}

async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushTasks();
}

function listPending({ devices }: StartedApp, prefix: string) {
  return devices.notifications.getPending().filter(({ id }) => id.startsWith(prefix));
}

describe('the list', () => {
  test('reads a routine as one sentence', async () => {
    await renderWithRoutine('/routines');
    const name =
      'Work, 07:00, Maracanaú to José de Alencar, Monday to Friday, reminder 15 minutes before, Today: train at 07:03';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('switches a routine off', async () => {
    const app = await renderWithRoutine('/routines');
    await pressControl('Notify for Work', 'switch');
    expect(listPending(app, 'routine/')).toEqual([]);
  });

  test('restores the notifications when a deletion is undone', async () => {
    const app = await renderWithRoutine('/routines');
    const pending = listPending(app, 'routine/');
    await pressControl('Delete Work');
    await pressControl('Undo');
    expect(listPending(app, 'routine/')).toEqual(pending);
  });

  test('asks to choose a removed station again', async () => {
    await renderWithRoutine('/routines', {
      records: { 'routine/work': createRoutine({ toId: 'demolished' }) },
    });
    expect(screen.getByRole('button', { name: /Choose the station again/ })).toBeOnTheScreen();
  });

  test('switches the Sunday notice off', async () => {
    const app = await renderWithRoutine('/routines');
    await pressControl(/^Sunday notice/, 'switch');
    expect(listPending(app, 'sunday/')).toEqual([]);
  });

  test('offers the system settings when notifications are blocked', async () => {
    const { devices } = await renderWithRoutine('/routines', { notificationPermission: 'blocked' });
    await pressControl(/^Notifications are off/);
    expect(devices.links.getRequests()).toEqual([{ type: 'appSettings' }]);
  });

  test('offers the exact-alarm setting when reminders may be late', async () => {
    const { devices, services } = await renderWithRoutine('/routines');
    devices.notifications.setExactAlarmsAllowed(false);
    await act(() => services.synchronize());
    await pressControl(/may be late/);
    expect(devices.notifications.getExactAlarmSettingsOpenCount()).toBe(1);
  });
});

test("a one-off reminder is set from a station's timetable", async () => {
  const app = await renderWithRoutine(getStationHref('maracanau'));
  await pressControl(/^07:03/);
  await pressControl(/^10 minutes before/, 'radio');
  expect(listPending(app, 'reminder/')).toMatchObject([
    { title: 'Train at 07:03', deliverAt: parseInstant('2027-01-12 06:53') },
  ]);
});

test('a one-off reminder is set from the last way back', async () => {
  const app = await renderWithRoutine(getPlannerHref({ fromId: 'benfica', toId: 'papicu' }));
  await pressControl('Remind me of the 23:02 train');
  await pressControl(/^30 minutes before/, 'radio');
  expect(listPending(app, 'reminder/')).toMatchObject([
    { title: 'Train at 23:02', body: expect.stringContaining('Papicu → Benfica') },
  ]);
});

describe('a one-off reminder in the list', () => {
  const options = { records: { [`reminder/${reminder.id}`]: reminder } };

  test('takes another offset', async () => {
    const app = await renderWithRoutine('/routines', options);
    await pressControl(/^Today, Train at 07:03/);
    await pressControl(/^30 minutes before/, 'radio');
    expect(listPending(app, 'reminder/')).toMatchObject([
      { deliverAt: parseInstant('2027-01-12 06:33') },
    ]);
  });

  test('is offered only the offsets that are still ahead', async () => {
    await renderWithRoutine('/routines', { ...options, now: parseInstant('2027-01-12 06:53') });
    await pressControl(/^Today, Train at 07:03/);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('can be cancelled', async () => {
    const app = await renderWithRoutine('/routines', options);
    await pressControl('Delete the reminder for the 07:03 train');
    expect(listPending(app, 'reminder/')).toEqual([]);
  });
});

describe('the editor', () => {
  test('previews the next notification of a trip from the planner', async () => {
    await renderWithRoutine(PREFILLED_HREF);
    expect(
      screen.getByLabelText(/^Next notification: today at 07:06\. Train at 07:21/),
    ).toBeOnTheScreen();
  });

  // Android 13 reports `denied` before its first prompt.
  test('prompts for notifications on saving when the permission is denied', async () => {
    const { devices } = await renderWithRoutine(PREFILLED_HREF, {
      notificationPermission: 'denied',
    });
    const requestPermission = jest.spyOn(devices.notifications, 'requestPermission');
    await pressControl('Save');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('refuses an offset over 120 minutes', async () => {
    const { services } = await renderWithRoutine(PREFILLED_HREF, { records: {} });
    await fireEvent.changeText(screen.getByLabelText('Notify before (min)'), '121');
    await pressControl('Save');
    expect(screen.getByText('Enter 0 to 120 minutes.')).toBeOnTheScreen();
    expect(services.reminders.routineStore.getState().records).toEqual([]);
  });

  test('keeps the form when the write fails', async () => {
    const { devices } = await renderWithRoutine(PREFILLED_HREF);
    await fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'College');
    devices.keyValues.setFailing('setItem');
    await pressControl('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('College')).toBeOnTheScreen();
  });

  test('asks for notification permission on the first save', async () => {
    const { devices } = await renderWithRoutine(PREFILLED_HREF, {
      notificationPermission: 'undetermined',
    });
    await pressControl('Save');
    expect(devices.notifications.getPromptCount()).toBe(1);
  });

  test('shows no form for an unknown id', async () => {
    await renderWithRoutine(getRoutineEditorHref({ id: 'missing' }));
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('with notifications denied', () => {
  async function renderDeniedAt(time: string) {
    const app = await renderWithRoutine('/routines', { notificationPermission: 'denied' });
    await act(() => app.devices.clock.setNow(parseInstant(`2027-01-12 ${time}`)));
    return app;
  }

  test.each([
    ['06:44', 0],
    ['06:45', 1],
    ['07:04', 0],
  ])("at %s shows the routine's reminder %i times", async (time, expectedCount) => {
    await renderDeniedAt(time);
    expect(screen.queryAllByText('Train at 07:03 · Work')).toHaveLength(expectedCount);
  });

  test('hides a dismissed reminder', async () => {
    await renderDeniedAt('06:45');
    await pressControl('Dismiss');
    expect(screen.queryByText('Train at 07:03 · Work')).toBeNull();
  });

  test('shows a changed train', async () => {
    const { devices } = await renderDeniedAt('06:10');
    publishFiles(devices, createRetimedFiles());
    await act(() => devices.background.runRefreshTask());
    expect(screen.getByText('Your train changed')).toBeOnTheScreen();
  });
});
