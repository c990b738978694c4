import { DEFAULT_NOW } from '@dev/fakes/create-fake-devices';
import { createFakeBikeFeed } from '@dev/fakes/fake-bike-feed';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushTasks, renderApp } from '@tests/support/render-app';

import { screenMessages } from '@/core/screens/messages';
import { MINUTE_MS } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

const { id, name, lat, lon } = loadBundledData().timetable.bikeStations[0]!;
const position = { lat, lon };

function createFeed() {
  return createFakeBikeFeed([{ bikeStationId: id, bikes: 7, updatedAt: DEFAULT_NOW }]);
}

test('a row opens walking directions to its bike-share station', async () => {
  const { devices } = await renderApp('/bike', { position });
  await fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${name}, .*estimate`) }));
  expect(devices.links.getRequests()).toEqual([
    { type: 'walkingDirections', destination: position },
  ]);
});

test('without a feed there are no counts', async () => {
  await renderApp('/bike', { position });
  expect(screen.queryByText(/^\d+ bikes?$/)).toBeNull();
});

test('a count from the feed is shown', async () => {
  await renderApp('/bike', { position, bikeFeed: createFeed() });
  expect(screen.getByText('7 bikes')).toBeOnTheScreen();
});

test.each([
  [30, 1],
  [31, 0],
])('after %i minutes of a failing feed, %i counts are shown', async (minutes, expectedCount) => {
  const bikeFeed = createFeed();
  const { devices } = await renderApp('/bike', { position, bikeFeed });
  bikeFeed.setFailing(true);
  await act(() => devices.clock.setNow(DEFAULT_NOW + minutes * MINUTE_MS));
  await flushTasks();
  expect(screen.queryAllByText('7 bikes')).toHaveLength(expectedCount);
});

test.each([
  ['campo-dos-velhos', 'No bike share listed for Sobral'],
  ['maracanau', 'No bike-share station within 2 km'],
])('near %s it says "%s"', async (stationId, expectedText) => {
  await renderApp(`/bike?stationId=${stationId}`);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('without a position the rider chooses a station', async () => {
  await renderApp('/bike', { locationPermission: 'denied' });
  await fireEvent.press(screen.getByRole('button', { name: 'Choose a station' }));
  await fireEvent.changeText(screen.getByRole('searchbox'), 'papicu');
  await fireEvent.press(await screen.findByRole('button', { name: /^Papicu, / }));
  expect(screen.getByRole('radio', { name: 'Near Papicu' })).toBeChecked();
});

test('an unknown station in the link gets a way back', async () => {
  await renderApp('/bike?stationId=removed');
  expect(screen.getByText(screenMessages.en.notFoundTitle)).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('with bike set to %s, Home shows %i status rows', async (bike, expectedCount) => {
  await renderApp('/', { profile: { bike } });
  expect(screen.queryAllByText('Sul and Nordeste · only allowed from 09:00')).toHaveLength(
    expectedCount,
  );
});
