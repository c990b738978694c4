import { fireEvent, screen } from '@testing-library/react-native';
import { flushTasks, renderApp } from '@tests/support/render-app';

async function skipOnboarding(options = {}) {
  const app = await renderApp('/', { profile: null, ...options });
  await fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  await flushTasks();
  return app;
}

test('a fresh install opens on onboarding', async () => {
  await renderApp('/', { profile: null });
  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('after Skip, Home shows the bundled departures with no network', async () => {
  await skipOnboarding();
  expect(screen.getByLabelText(/towards Chico da Silva, in 5 minutes, at 07:24/)).toBeOnTheScreen();
});

test('the bundled timetable is marked as stale', async () => {
  await skipOnboarding();
  expect(screen.getByLabelText(/The timetable may be out of date/)).toBeOnTheScreen();
});

test('with no permission granted, Home asks for a station', async () => {
  await skipOnboarding({ locationPermission: 'undetermined' });
  expect(screen.getByRole('button', { name: 'Pick a station' })).toBeOnTheScreen();
});
