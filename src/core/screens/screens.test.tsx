import { fireEvent, screen } from '@testing-library/react-native';
import { flushTasks, renderApp } from '@tests/support/render-app';
import { startServices } from '@tests/support/start-services';

async function goHome() {
  await fireEvent.press(screen.getByRole('button', { name: 'Go to the home screen' }));
  await flushTasks();
}

test.each(['/no-such-page', '/station/no-such-station', '/lines/no-such-line'])(
  '%s offers a way back to Home',
  async (href) => {
    await renderApp(href);
    await goHome();
    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  },
);

test('a screen that throws while rendering offers a way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { devices } = await startServices();
  devices.terminateApp();
  Object.defineProperty(devices, 'appVersion', {
    get: () => {
      throw new Error('simulated rendering error');
    },
  });
  await renderApp('/settings/about', { devices });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await goHome();
  expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});
