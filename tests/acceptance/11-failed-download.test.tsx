import { createRetimedFiles, createValidFiles } from '@dev/data-server/published-files';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { publishFiles } from '@tests/support/publish-files';
import { flushTasks, renderApp } from '@tests/support/render-app';

import { createError } from '@/core/errors/app-error';
import { MINUTE_MS } from '@/core/time/time';

const NEAR_MARACANAU = { lat: -3.877935, lon: -38.623756 };
const RETRY_BUTTON = { name: /The timetable update failed.*Try again/ };

/** Refreshes at 06:50 with success, and at 06:55 against a server that answers 500. */
async function renderAfterFailedRefresh(date = '2027-01-12') {
  const now = parseInstant(`${date} 06:50`);
  const { devices, services } = await renderApp('/', { now, position: NEAR_MARACANAU });
  publishFiles(devices, createValidFiles());
  await act(services.synchronize);

  devices.timetableSource.setResponse('rules.json', createError('serverError', 'status 500'));
  await act(async () => devices.clock.advance(5 * MINUTE_MS));
  await act(services.synchronize);
  return devices;
}

test('the previous timetable remains, with the time of its refresh', async () => {
  await renderAfterFailedRefresh();

  expect(screen.getByLabelText(/towards Chico da Silva.*at 07:03/)).toBeOnTheScreen();
  expect(screen.getByText('Timetable checked 12/01 06:50')).toBeOnTheScreen();
});

test('Home says that the update failed and why, and offers a retry', async () => {
  await renderAfterFailedRefresh();

  expect(screen.getByRole('button', RETRY_BUTTON)).toHaveTextContent(/server is not responding/);
});

test('the warning about an old source remains, with a retry', async () => {
  await renderAfterFailedRefresh('2027-03-16');

  expect(
    screen.getByRole('button', {
      name: /^Times may have changed.*read from the operator.*Try again/,
    }),
  ).toBeOnTheScreen();
});

test('a successful retry applies the new timetable and removes the banner', async () => {
  const devices = await renderAfterFailedRefresh();
  publishFiles(devices, createRetimedFiles());

  await fireEvent.press(screen.getByRole('button', RETRY_BUTTON));
  await flushTasks();

  expect(screen.queryByRole('button', RETRY_BUTTON)).toBeNull();
  expect(screen.getByLabelText(/towards Chico da Silva.*at 07:07/)).toBeOnTheScreen();
  expect(screen.getByText('Timetable checked 12/01 06:55')).toBeOnTheScreen();
});
