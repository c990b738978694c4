import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { flushTasks, renderApp } from '@tests/support/render-app';

/** 200 m east of Maracanaú station, on a Tuesday. */
const OPTIONS = {
  now: parseInstant('2027-01-12 10:00'),
  position: { lat: -3.877935, lon: -38.623756 },
};

function listRowLabels(stationId) {
  return within(screen.getByTestId(`station-${stationId}`))
    .getAllByLabelText(/towards/)
    .map((row) => row.props['aria-label']);
}

test('Home shows the two nearest stations, nearest first', async () => {
  await renderApp('/', OPTIONS);
  expect(screen.getAllByTestId(/^station-/).map((block) => block.props.testID)).toEqual([
    'station-maracanau',
    'station-jereissati',
  ]);
});

test.each([
  [
    'maracanau',
    [
      'Linha Sul, towards Chico da Silva, in 9 minutes, at 10:09, then at 10:31',
      'Linha Sul, towards Carlito Benevides, now, at 10:00, then at 10:22',
    ],
  ],
  [
    'jereissati',
    [
      'Linha Sul, towards Chico da Silva, in 7 minutes, at 10:07, then at 10:29',
      'Linha Sul, towards Carlito Benevides, in 2 minutes, at 10:02, then at 10:24',
    ],
  ],
])('%s counts down to a timetabled train in each direction', async (stationId, expectedLabels) => {
  await renderApp('/', OPTIONS);
  expect(listRowLabels(stationId)).toEqual(expectedLabels);
});

test('the walk to a station is labelled as an estimate', async () => {
  await renderApp('/', OPTIONS);
  expect(
    screen.getByLabelText('Maracanaú, 4 minutes on foot, 260 metres, estimate'),
  ).toBeOnTheScreen();
});

test('countdowns are right on resume, before any tick', async () => {
  const { devices } = await renderApp('/', OPTIONS);
  await act(() => {
    devices.lifecycle.setActive(false);
    devices.clock.setNow(parseInstant('2027-01-13 06:50'));
  });
  await act(() => devices.lifecycle.setActive(true));
  expect(listRowLabels('maracanau')[0]).toContain('in 13 minutes, at 07:03');
});

test('a station opens its screen', async () => {
  await renderApp('/', OPTIONS);
  await fireEvent.press(screen.getByRole('button', { name: /^Maracanaú/ }));
  await flushTasks();
  expect(screen.getByRole('button', { name: 'Star Maracanaú' })).toBeOnTheScreen();
});
