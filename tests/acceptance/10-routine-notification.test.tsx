import type { FakeDevices } from '@dev/fakes/create-fake-devices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { flushTasks, renderApp } from '@tests/support/render-app';
import { screen as routerScreen } from 'expo-router/testing-library';

async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushTasks();
}

async function pickStation(fieldLabel: RegExp, stationName: string) {
  await pressButton(fieldLabel);
  await fireEvent.changeText(screen.getByRole('searchbox'), stationName);
  await flushTasks();
  await pressButton(new RegExp(`^${stationName},`));
}

/** At 06:40 on a Tuesday, creates a routine for 07:00 with a 10-minute offset. */
async function createRoutineInEditor() {
  const { devices } = await renderApp('/routines', { now: parseInstant('2027-01-12 06:40') });
  await pressButton('New routine');
  await fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Work');
  await pickStation(/^Origin/, 'Maracanaú');
  await pickStation(/^Destination/, 'José de Alencar');
  await pressButton(/^Trains from/);
  await act(() => devices.timePicker.getProps().onConfirm('07:00'));
  await fireEvent.changeText(screen.getByLabelText('Notify before (min)'), '10');
  await pressButton('Save');
  return devices;
}

function advanceToNotification({ clock }: FakeDevices) {
  return act(() => clock.setNow(parseInstant('2027-01-12 06:50')));
}

test('a notification arrives 10 minutes before departure, with the times', async () => {
  const devices = await createRoutineInEditor();
  await advanceToNotification(devices);
  expect(devices.notifications.getDelivered()).toMatchObject([
    {
      title: 'Train at 07:03 · Work',
      body: expect.stringContaining('Maracanaú 07:03 → José de Alencar 07:37'),
      deliveredAt: parseInstant('2027-01-12 06:50'),
    },
  ]);
});

test('deleting the routine cancels the notification', async () => {
  const devices = await createRoutineInEditor();
  await pressButton('Delete Work');
  await advanceToNotification(devices);
  expect(devices.notifications.getDelivered()).toEqual([]);
});

async function launchFromNotification() {
  const devices = await createRoutineInEditor();
  await screen.unmount();
  devices.terminateApp();
  await advanceToNotification(devices);
  devices.notifications.tap(devices.notifications.getDelivered()[0]?.id ?? '');
  await renderApp('/', { devices });
}

test('a tap opens the itinerary from a cold start', async () => {
  await launchFromNotification();
  expect(routerScreen).toHavePathname('/itinerary');
});

test('Back leads from that itinerary to Home', async () => {
  await launchFromNotification();
  await pressButton('Back');
  expect(routerScreen).toHavePathname('/');
});
