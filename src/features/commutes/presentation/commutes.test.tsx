import { act, fireEvent, screen } from '@testing-library/react-native';
import { MORNING_COMMUTE, NIGHT_COMMUTE, toCommuteRecords } from '@tests/support/commutes';
import { parseInstant } from '@tests/support/instants';
import { flushTasks, renderApp } from '@tests/support/render-app';

import { screenMessages } from '@/core/screens/messages';

const PROFILE = { homeStationId: 'maracanau', workStationId: 'jose-de-alencar' };
const NEAR_MARACANAU = { lat: -3.8765, lon: -38.6225 };
const RECORDS = toCommuteRecords(MORNING_COMMUTE);

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushTasks();
}

async function pickStation(buttonName, stationName) {
  await pressButton(buttonName);
  await fireEvent.changeText(screen.getByRole('searchbox'), stationName);
  await pressButton(new RegExp(`^${stationName}, Station`));
}

function listCommutes({ services }) {
  return services.commutes.store.getState().records;
}

function renderHome(dateTime, ...commutes) {
  const records = toCommuteRecords(...commutes);
  return renderApp('/', {
    now: parseInstant(dateTime),
    position: NEAR_MARACANAU,
    profile: PROFILE,
    records,
  });
}

describe('the commute card', () => {
  test('invites a rider without commutes to add one', async () => {
    await renderHome('2027-01-12 06:50');

    await pressButton(/^Add your commute/);

    expect(screen.getByText('New commute')).toBeOnTheScreen();
  });

  test('reads the next train, direction, arrival and following train as one sentence', async () => {
    await renderHome('2027-01-12 06:50', MORNING_COMMUTE);

    expect(
      screen.getByLabelText(
        'in 13 minutes, at 07:03, Maracanaú to José de Alencar, Linha Sul, towards Chico da Silva, arrives 07:37, then 07:21',
      ),
    ).toBeOnTheScreen();
  });

  test('moves on to the following train when one leaves', async () => {
    const { devices } = await renderHome('2027-01-12 06:50', MORNING_COMMUTE);

    await act(() => devices.clock.setNow(parseInstant('2027-01-12 07:04')));

    expect(screen.getByText(/^07:21 → /)).toBeOnTheScreen();
  });

  test('shows the opposite direction on request', async () => {
    await renderHome('2027-01-12 06:50', MORNING_COMMUTE);

    await pressButton('Show the opposite direction');

    expect(screen.getByText('José de Alencar → Maracanaú')).toBeOnTheScreen();
  });

  test('warns as the last train nears', async () => {
    await renderHome('2027-01-12 21:30', NIGHT_COMMUTE);

    expect(screen.getByText('Last train for this trip at 22:22')).toBeOnTheScreen();
  });

  test('opens the planner for a trip with three transfers', async () => {
    await renderHome('2027-01-12 07:00', {
      ...MORNING_COMMUTE,
      fromId: 'caucaia',
      toId: 'aeroporto',
    });

    await pressButton(/Caucaia to Aeroporto/);

    expect(screen.getAllByText(/two parts/)[0]).toBeOnTheScreen();
  });

  test("labels a holiday's first train as an estimate the night before", async () => {
    await renderHome('2027-02-08 23:20', NIGHT_COMMUTE);

    expect(screen.getByText(/^Next train: .*05:37 \(estimate\)$/)).toBeOnTheScreen();
  });

  test('gives no last train on an unannounced holiday', async () => {
    await renderHome('2027-02-09 23:20', NIGHT_COMMUTE);

    expect(
      screen.getByLabelText(
        /^today, Timetable not published, Papicu to Maracanaú, Next known time/,
      ),
    ).toBeOnTheScreen();
  });

  test.each(['12:00', '23:20'])('names the early closing of Christmas Eve at %s', async (time) => {
    await renderHome(`2026-12-24 ${time}`, NIGHT_COMMUTE);

    expect(screen.getByLabelText(/Papicu to Maracanaú.*Lines close early/)).toBeOnTheScreen();
  });

  test('warns of the early closing before the estimate inside the window', async () => {
    await renderHome('2026-12-24 21:10', NIGHT_COMMUTE);

    expect(screen.getByText(/Lines close early on Christmas Eve.*Estimate/s)).toBeOnTheScreen();
  });

  test('leads to the editor when a station has left the data', async () => {
    await renderHome('2027-01-12 06:50', { ...MORNING_COMMUTE, toId: 'removed' });

    await pressButton(/Choose the station again$/);

    expect(screen.getByText(/^This station is no longer in the timetable/)).toBeOnTheScreen();
  });
});

describe('the Home and Work buttons', () => {
  test('show the arrival time', async () => {
    await renderHome('2027-01-12 06:50');

    expect(screen.getByRole('button', { name: 'Work, arrives 07:37' })).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-17 10:00', 'no train now'],
    ['2026-11-08 10:00', 'timetable not published'],
    ['2028-01-04 08:00', 'timetable expired'],
  ])('at %s say "%s"', async (dateTime, expectedText) => {
    await renderHome(dateTime);

    expect(screen.getByRole('button', { name: `Work, ${expectedText}` })).toBeOnTheScreen();
  });

  test('ask for a station that is not set', async () => {
    const { services } = await renderApp('/');

    await pickStation('Work, Set station', 'Benfica');

    expect(services.profileStore.getState().profile.workStationId).toBe('benfica');
  });
});

describe('the editor', () => {
  test('saves the chosen stations, time and weekdays', async () => {
    const app = await renderApp('/commutes/edit');

    await pickStation(/^Origin/, 'Jurema');
    await pickStation(/^Destination/, 'Benfica');
    await pressButton('Until, 09:00');
    await act(() => app.devices.timePicker.getProps().onConfirm('08:15'));
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Saturday' }));
    await pressButton('Save');

    expect(listCommutes(app)).toMatchObject([
      {
        fromId: 'jurema',
        toId: 'benfica',
        windowEnd: '08:15',
        weekdays: [false, true, true, true, true, true, true],
      },
    ]);
  });

  test('refuses an invalid commute and keeps its values', async () => {
    const app = await renderApp('/commutes/edit?fromId=benfica&toId=benfica');

    await pressButton('Save');

    expect(screen.getByText('Choose a destination other than the origin.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Origin, Benfica/ })).toBeOnTheScreen();
    expect(listCommutes(app)).toEqual([]);
  });

  test('reports a failed write and stays open', async () => {
    const { devices } = await renderApp('/commutes/edit', { profile: PROFILE });
    devices.keyValues.setFailing('setItem');

    await pressButton('Save');

    expect(screen.getByText(/^Could not save on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('New commute')).toBeOnTheScreen();
  });

  test('offers the return commute after a new one', async () => {
    const app = await renderApp('/commutes/edit', { profile: PROFILE });

    await pressButton('Save');
    await pressButton('Add the return');
    await pressButton('Save');

    expect(listCommutes(app)).toContainEqual(
      expect.objectContaining({
        fromId: 'jose-de-alencar',
        toId: 'maracanau',
        windowStart: '16:30',
      }),
    );
  });

  test('shows "not found" for an unknown id', async () => {
    await renderApp('/commutes/edit?id=unknown');

    expect(screen.getByText(screenMessages.en.notFoundTitle)).toBeOnTheScreen();
  });

  describe('with an unsaved change', () => {
    beforeEach(async () => {
      await renderApp('/commutes', { records: RECORDS });
      await pressButton(/^Maracanaú to José de Alencar/);
      await fireEvent.press(screen.getByRole('checkbox', { name: 'Saturday' }));
    });

    test('returns to the updated list on saving', async () => {
      await pressButton('Save');

      expect(screen.getByText('Mon to Sat')).toBeOnTheScreen();
    });

    test('keeps it when the rider declines to discard', async () => {
      await pressButton('Back');
      await pressButton('Keep editing');

      expect(screen.getByRole('checkbox', { name: 'Saturday' })).toBeChecked();
    });

    test('returns to the unchanged list when the rider discards', async () => {
      await pressButton('Back');
      await pressButton('Discard');

      expect(screen.getByText('Mon to Fri')).toBeOnTheScreen();
    });

    test('deletes the commute without asking to discard', async () => {
      await pressButton('Delete commute');

      expect(screen.getByText('Add your commute')).toBeOnTheScreen();
    });
  });
});

describe('the list', () => {
  test("deletes a commute with the screen reader's action", async () => {
    const app = await renderApp('/commutes', { records: RECORDS });

    const row = screen.getByRole('button', { name: /^Maracanaú to José de Alencar/ });
    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await flushTasks();

    expect(listCommutes(app)).toEqual([]);
  });

  test('restores a deleted commute on undo', async () => {
    const app = await renderApp('/commutes', { records: RECORDS });

    await pressButton('Delete Maracanaú to José de Alencar');
    await pressButton('Undo');

    expect(listCommutes(app)).toEqual([MORNING_COMMUTE]);
  });
});
