import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { flushTasks, renderApp } from '@tests/support/render-app';

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushTasks();
}

test("the list starts with the rider's region", async () => {
  await renderApp('/lines', { position: { lat: -3.6824, lon: -40.354 } });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['Lines', 'Sobral', 'Fortaleza', 'Cariri']);
});

test.each([
  ['2027-01-12 10:00', /^Linha Sul, .*Runs today, departures 05:30 to 23:18$/],
  ['2027-01-12 23:30', /^Linha Oeste, .*Ended for today/],
  ['2027-01-16 10:00', /^VLT Aeroporto, .*No trains today, resumes Monday at 07:00$/],
  ['2027-04-21 10:00', /^Linha Sul, .*Unconfirmed today, .*\(estimate\)$/],
  ['2028-01-11 10:00', /^Linha Sul, .*Timetable expired$/],
])('on %s a row reads %s', async (nowText, expectedLabel) => {
  await renderApp('/lines', { now: parseInstant(nowText) });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test("a row leads to the line's diagram, and that to a station", async () => {
  await renderApp('/lines');

  await pressButton(/^Linha Oeste/);
  await pressButton('Jurema');

  expect(screen.getByRole('heading', { name: 'Jurema' })).toBeOnTheScreen();
});

test('a line gives the first and last train of each direction', async () => {
  await renderApp('/lines/sul');

  expect(
    screen.getByLabelText(
      'towards Carlito Benevides, from Chico da Silva, first 05:40, last 23:18',
    ),
  ).toBeOnTheScreen();
});

test('the diagram names connections, on foot too', async () => {
  await renderApp('/lines/oeste');

  expect(
    screen.getByRole('button', {
      name: 'Moura Brasil, connects to Linha Sul, on foot to Chico da Silva',
    }),
  ).toBeOnTheScreen();
});

test('a tap on a station of the map opens it', async () => {
  const { devices } = await renderApp('/lines/sul');

  await act(() => devices.map.getProps().onPress({ lat: -3.8779, lon: -38.6256 }, 10));
  await flushTasks();

  expect(screen.getByRole('heading', { name: 'Maracanaú' })).toBeOnTheScreen();
});

test('an unknown id offers a way back', async () => {
  await renderApp('/lines/removed');

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryByText('Stations')).toBeNull();
});
