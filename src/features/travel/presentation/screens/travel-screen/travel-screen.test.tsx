import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushTasks, renderApp } from '@tests/support/render-app';
import { parseTuesdayTime, planTestTrip, repeatFix } from '@tests/support/travel';

import { getItineraryHref } from '@/core/navigation/routes';

const commute = planTestTrip('maracanau', 'jose-de-alencar', '07:00');
const NOW = parseTuesdayTime('07:00');

async function renderTrip(options = {}, href = '/travel') {
  const app = await renderApp(href, { now: NOW, ...options });
  await act(() => app.services.travel.service.start(commute.itinerary));
  return app;
}

async function deliverFix({ devices }, fix) {
  await act(async () => {
    devices.clock.setNow(fix.at);
    await devices.location.deliverFixes([fix]);
  });
}

async function setTime({ devices }, time) {
  await act(async () => devices.clock.setNow(parseTuesdayTime(time)));
  await flushTasks();
}

async function press(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushTasks();
}

function getItineraryHrefTo(toId) {
  return getItineraryHref({ fromId: 'maracanau', toId, departAt: NOW });
}

describe('starting from an itinerary', () => {
  const START_BUTTON = 'Start travel mode';

  test('asks for the missing permissions and opens the trip', async () => {
    const { devices } = await renderApp(getItineraryHrefTo('jose-de-alencar'), {
      now: NOW,
      locationPermission: 'undetermined',
      notificationPermission: 'undetermined',
    });
    await press(START_BUTTON);
    expect(screen.getByText('Board at Maracanaú')).toBeOnTheScreen();
    expect(devices.notifications.getPermissionState()).toBe('granted');
    expect(devices.location.getTracking()).toMatchObject({ mode: 'background' });
  });

  test.each([
    ['Keep the current trip', 'José de Alencar in 2 stations'],
    ['Start the new trip', 'Parangaba in 2 stations'],
  ])('asks before replacing a trip: %s', async (answer, title) => {
    const { devices } = await renderTrip({}, getItineraryHrefTo('parangaba'));
    await press(START_BUTTON);
    await press(answer);
    expect(devices.notifications.getPending()).toContainEqual(expect.objectContaining({ title }));
  });
});

test('a screen reader gets the current and next stations first', async () => {
  const app = await renderTrip();
  await deliverFix(app, commute.createFix('07:30', 'porangabussu'));
  expect(
    screen.getByLabelText(
      /^Current station: Porangabussu\. Next station: Padre Cícero\. Get off in 4 stations\. José de Alencar at about 07:37/,
    ),
  ).toBeOnTheScreen();
});

test('passed stations are folded, and each stop is one element with its time', async () => {
  const app = await renderTrip();
  await deliverFix(app, commute.createFix('07:30', 'porangabussu'));
  expect(screen.queryByText('Couto Fernandes')).toBeNull();

  await press('12 earlier stations');
  expect(screen.getByRole('button', { name: /^Couto Fernandes, 07:28/ })).toBeOnTheScreen();
});

test('the source changes from GPS to estimate when the signal is lost', async () => {
  const app = await renderTrip();
  await deliverFix(app, commute.createFix('07:24', 'parangaba'));
  expect(screen.getByText('GPS')).toBeOnTheScreen();

  await setTime(app, '07:25');
  expect(screen.getByText('estimate')).toBeOnTheScreen();
});

test('without location permission, a tap on a station corrects the position', async () => {
  await renderTrip({ locationPermission: 'blocked' });
  expect(screen.getByText('No location: following the timetable.')).toBeOnTheScreen();

  await press(/^Parangaba, /);
  expect(screen.getByLabelText(/^Current station: Parangaba/)).toBeOnTheScreen();
});

test('a tap on the exit ends the trip after a confirmation', async () => {
  await renderTrip();
  await press(/^José de Alencar, /);
  await press('Yes, I am here');
  expect(screen.getByText('You have arrived at José de Alencar')).toBeOnTheScreen();
});

test('the sound switch changes the notification that is already scheduled', async () => {
  const { devices } = await renderTrip();
  await press('Sound', 'switch');
  expect(devices.notifications.getPending()).toContainEqual(
    expect.objectContaining({ id: 'travel/alert/0', channel: 'travel-silent' }),
  );
});

test('says so when the system refuses background updates', async () => {
  const { devices, services } = await renderApp('/travel', { now: NOW });
  devices.location.setBackgroundRefused(true);
  await act(() => services.travel.service.start(commute.itinerary));
  expect(screen.getByLabelText(/^GPS works only with the app open/)).toBeOnTheScreen();
});

test('with notifications denied, the alert covers any screen until it is dismissed', async () => {
  const app = await renderTrip({ notificationPermission: 'blocked' }, '/fares');
  await setTime(app, '07:33:30');
  expect(screen.getByText('In 2 stations')).toBeOnTheScreen();
  expect(screen.getByText('This is an estimate: check the station’s name.')).toBeOnTheScreen();

  await press('Got it');
  expect(screen.queryByText('In 2 stations')).toBeNull();
});

test('Stop ends the trip', async () => {
  const { devices } = await renderTrip();
  await press('Stop trip');
  expect(screen.getByText('Trip ended')).toBeOnTheScreen();
  expect(devices.location.getTracking()).toBeUndefined();
});

test('Home shows the running trip and opens it', async () => {
  await renderTrip({}, '/');
  await press(/^Trip in progress\. Board at Maracanaú 07:03/);
  expect(screen.getByRole('button', { name: 'Stop trip' })).toBeOnTheScreen();
});

describe('on a train that is too late for the last connection', () => {
  async function renderLateTrip() {
    const trip = planTestTrip('papicu', 'caucaia', '18:40');
    const app = await renderApp('/travel', { now: parseTuesdayTime('18:40') });
    await act(() => app.services.travel.service.start(trip.itinerary));
    for (const fix of repeatFix(trip.createFix('18:47', 'papicu'), '19:27', 600)) {
      await deliverFix(app, fix);
    }
    await deliverFix(app, trip.createFix('19:27:40', 'papicu', { offsetMeters: 500 }));
    return app;
  }

  test('the screen says so and lists no connection', async () => {
    await renderLateTrip();
    expect(screen.getByText('No later train to Caucaia today')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Linha Sul|change here/)).toBeNull();
  });

  test('the transfer station names the destination, since other trains still call there', async () => {
    await setTime(await renderLateTrip(), '20:05');
    expect(screen.getByLabelText(/^No later train to Caucaia today\. Linha Sul/)).toBeOnTheScreen();
  });

  test('the only scheduled alert is for this ride, and says so', async () => {
    const { devices } = await renderLateTrip();
    expect(
      devices.notifications.getPending().filter(({ id }) => id.startsWith('travel/')),
    ).toMatchObject([
      {
        title: 'Parangaba in 2 stations',
        body: expect.stringContaining('There is no later train to Caucaia today.'),
      },
    ]);
  });
});
