import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { flushTasks, renderApp } from '@tests/support/render-app';

import { MINUTE_MS } from '@/core/time/time';

const AIRPORT = { lat: -3.7795, lon: -38.5415 };
const SOBRAL = { lat: -3.683, lon: -40.353 };

test.each([
  ['a holiday', '2027-04-21 10:00', undefined, /Tiradentes.*timetable is not published/],
  ['a closed line', '2027-01-23 10:00', AIRPORT, /VLT Aeroporto.*resumes Monday 07:15/],
  ['an announced closure', '2027-01-16 10:00', SOBRAL, /No service today; resumes Monday/],
  ['the end of service', '2027-01-12 23:58', undefined, /No more trains today; resumes Wednesday/],
  ['an expired timetable', '2028-01-04 10:00', undefined, /Timetable expired\. Trains may be/],
])('Home explains %s', async (_, dateTime, position, expectedLabel) => {
  await renderApp('/', { now: parseInstant(dateTime), position });
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a countdown tick renders neither the screen nor its map again', async () => {
  const { devices } = await renderApp('/');
  const mapProps = devices.map.getProps();
  await act(() => devices.clock.advance(MINUTE_MS));
  expect(screen.getByLabelText(/Chico da Silva, in 4 minutes, at 07:24/)).toBeOnTheScreen();
  expect(devices.map.getProps()).toBe(mapProps);
});

test.each([
  ['Lines', 'Lines'],
  ['Routines', 'Routines'],
  ['Fares', 'Fares'],
  ['Bike', 'Bike'],
  ['Announcements', 'Announcements'],
  ['Settings', 'Settings'],
])('the %s shortcut opens its screen', async (name, expectedHeading) => {
  await renderApp('/');
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushTasks();
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
