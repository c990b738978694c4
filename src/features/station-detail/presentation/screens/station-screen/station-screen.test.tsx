import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { flushTasks, renderApp } from '@tests/support/render-app';
import { router } from 'expo-router';

function renderStation(stationId, nowText = '2027-01-12 07:19') {
  return renderApp(`/station/${stationId}`, { now: parseInstant(nowText) });
}

async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushTasks();
}

afterEach(() => jest.restoreAllMocks());

describe('timetable', () => {
  test('opens at now, with the next train marked and departed ones not pressable', async () => {
    await renderStation('parangaba');

    expect(screen.getByRole('button', { name: '07:24, next train' })).toBeOnTheScreen();
    expect(screen.getByLabelText('07:06, departed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^07:06/ })).toBeNull();
  });

  test('expands to the whole day, down to its last train', async () => {
    await renderStation('parangaba');

    await pressControl('button', /^Whole day/);

    expect(screen.getByLabelText('05:54, departed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^23:\d\d, last train$/ })).toBeOnTheScreen();
  });

  test('switches direction', async () => {
    await renderStation('parangaba');

    await pressControl('radio', 'Linha Nordeste, towards Iate');

    expect(screen.getByRole('button', { name: '07:30, next train' })).toBeOnTheScreen();
  });

  test('leads from a closed day to the next day with trains', async () => {
    await renderStation('aeroporto');
    await pressControl('radio', 'Saturday, 16/01');
    expect(screen.getByText('Resumes Monday, 18/01, at 07:15.')).toBeOnTheScreen();

    await pressControl('button', 'See Monday');

    expect(screen.getByRole('radio', { name: 'Monday, 18/01' })).toBeChecked();
  });

  test("labels a holiday's times as estimates", async () => {
    await renderStation('parangaba', '2027-04-21 07:19');

    expect(screen.getByLabelText(/the holiday timetable is not published/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '07:24, next train, estimate' })).toBeOnTheScreen();
  });

  test('says that it expired, not that there are no trains', async () => {
    await renderStation('parangaba', '2028-01-11 07:19');

    expect(screen.getByRole('heading', { name: 'Timetable expired' })).toBeOnTheScreen();
    expect(screen.queryByText('No trains on this day')).toBeNull();
  });

  test('sets a reminder from a future departure', async () => {
    await renderStation('parangaba');

    await pressControl('button', '08:18');
    await pressControl('radio', /^10 minutes before/);

    expect(screen.getByRole('button', { name: '08:18, reminder set' })).toBeOnTheScreen();
  });
});

test('each direction of a transfer says whether it is paid', async () => {
  await renderStation('parangaba');

  expect(screen.getByLabelText(/^From Linha Sul to Linha Nordeste, Free/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^From Linha Nordeste to Linha Sul, Paid · R\$ 3,60/),
  ).toBeOnTheScreen();
});

test('a transfer on foot names the other station and the train that can be caught', async () => {
  await renderStation('chico-da-silva');

  expect(screen.getByLabelText(/5 minutes on foot to Moura Brasil \(estimate\)/)).toBeOnTheScreen();
  expect(screen.getByLabelText('towards Caucaia, can still catch, 07:45')).toBeOnTheScreen();
});

test('a station that shares its name shows its city', async () => {
  await renderStation('padre-cicero-fortaleza');

  expect(screen.getByText('Fortaleza')).toBeOnTheScreen();
});

test('accessibility lists what the station has and lacks', async () => {
  await renderStation('maracanau');

  expect(screen.getByLabelText('Elevator: No')).toBeOnTheScreen();
  expect(screen.getByLabelText('Platform lift: Yes')).toBeOnTheScreen();
});

test('a nearby place has its walk in spoken units', async () => {
  await renderStation('benfica');

  expect(
    screen.getByRole('button', { name: /^Shopping Benfica, .* on foot, \d+ metres, estimate$/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['Go here', '/planner?toId=benfica'],
  ['Leave from here', '/planner?fromId=benfica'],
])('"%s" opens %s', async (title, href) => {
  await renderStation('benfica');
  const push = jest.spyOn(router, 'push').mockImplementation(() => {});

  await pressControl('button', title);

  expect(push).toHaveBeenCalledWith(href);
});

test('a tap on another station of the map shows that station', async () => {
  const { devices } = await renderStation('parangaba');

  await act(() => devices.map.getProps().onPress({ lat: -3.7842, lon: -38.5724 }, 12));

  expect(screen.getByRole('heading', { name: 'Vila Pery' })).toBeOnTheScreen();
});

test('an unknown id offers a way back', async () => {
  await renderStation('removed');

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryByText('Timetable')).toBeNull();
});

test('a paid connection is free on a day whose fare is waived', async () => {
  await renderStation('parangaba', '2026-11-15 10:00');

  expect(screen.getByLabelText(/Linha Nordeste.*Linha Sul, Free today/)).toBeOnTheScreen();
});
