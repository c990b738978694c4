import { createFakeDevices } from '@dev/fakes/create-fake-devices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushTasks, renderApp } from '@tests/support/render-app';
import { parseTuesdayTime, planTestTrip } from '@tests/support/travel';

import { createServices } from './create-services';

async function openPickerAndReachAlert() {
  const { devices, services } = await renderApp('/', { now: parseTuesdayTime('07:01') });
  const { itinerary } = planTestTrip('maracanau', 'jose-de-alencar', '07:00');
  await act(() => services.travel.service.start(itinerary));
  await fireEvent.press(screen.getByRole('button', { name: /^Work/ }));
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  await act(() => devices.clock.setNow(parseTuesdayTime('07:34')));
  await flushTasks();
}

test('the get-off alert closes an open modal', async () => {
  await openPickerAndReachAlert();
  expect(screen.queryByRole('searchbox', { includeHiddenElements: true })).toBeNull();
});

test('the get-off alert hides the routes from screen readers until it is dismissed', async () => {
  await openPickerAndReachAlert();
  expect(screen.queryByRole('button', { name: 'Where to?' })).toBeNull();
  await fireEvent.press(screen.getByRole('button', { name: 'Got it' }));
  await flushTasks();
  expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

test('switching location on from the notification shade restarts the tracking of a trip', async () => {
  const { devices, services } = await renderApp('/', { now: parseTuesdayTime('07:01') });
  devices.location.setEnabled(false);
  await act(() => services.synchronize());
  await act(() =>
    services.travel.service.start(planTestTrip('maracanau', 'benfica', '07:00').itinerary),
  );
  const startTracking = jest.spyOn(devices.location, 'startTracking');

  devices.location.setEnabled(true);
  await act(() => devices.lifecycle.regainFocus());
  await flushTasks();
  expect(startTracking).toHaveBeenCalled();
});

test("the rider's theme is applied to system controls", async () => {
  const { devices, services } = await renderApp('/');
  const setNativeTheme = jest.spyOn(devices, 'setNativeTheme');
  await act(async () => services.profileStore.getState().update({ theme: 'dark' }));
  expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('an exception while one module loads is reported and does not block the launch', async () => {
  const services = createServices(createFakeDevices());
  jest.spyOn(services.travel, 'hydrate').mockRejectedValue(new Error('simulated bug'));
  await services.waitForHydration();
  expect(services.noticeStore.getState().notice.error.messageKey).toBe('storageReadFailed');
});
