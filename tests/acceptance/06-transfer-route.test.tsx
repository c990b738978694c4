import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { flushTasks, renderApp } from '@tests/support/render-app';

import { getItineraryHref, getPlannerHref } from '@/core/navigation/routes';

const NOW = parseInstant('2027-01-12 06:00');
const TO_PAPICU = { fromId: 'benfica', toId: 'papicu' };
const NEAR_MARACANAU = { lat: -3.877935, lon: -38.623756 };
const WITHOUT_FIX = { now: NOW, position: null, profile: { starredStationIds: ['benfica'] } };
const ITINERARY_HREF = getItineraryHref({
  ...TO_PAPICU,
  departAt: parseInstant('2027-01-12 07:30'),
});

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushTasks();
}

async function pickTime(devices, option, time) {
  await fireEvent.press(screen.getByRole('radio', { name: option }));
  await act(() => devices.timePicker.getProps().onConfirm(time));
}

async function resumeAt(devices, dateTime) {
  await act(() => {
    devices.lifecycle.setActive(false);
    devices.clock.setNow(parseInstant(dateTime));
    devices.lifecycle.setActive(true);
  });
}

function getFirstResult() {
  return screen.getAllByRole('button', { name: /^Leaves at/ })[0];
}

describe('a trip between two lines', () => {
  it('shows the transfer, its free label, the arrival and the fare at the chosen time', async () => {
    const { devices } = await renderApp(getPlannerHref(TO_PAPICU), { now: NOW });
    await pickTime(devices, 'Leave at', '07:30');

    expect(getFirstResult()).toHaveAccessibleName(
      /^Leaves at 08:11, arrives at 08:55.*R\$ 3,60.*Parangaba.*free transfer/,
    );
  });

  it('labels the transfer as paid once the ends are swapped', async () => {
    await renderApp(getPlannerHref(TO_PAPICU), { now: NOW });
    await pressButton('Swap origin and destination');

    expect(getFirstResult()).toHaveAccessibleName(/Parangaba.*paid transfer, R\$ 3,60/);
  });

  it('opens a result with each leg', async () => {
    await renderApp(getPlannerHref(TO_PAPICU), { now: parseInstant('2027-01-12 07:30') });
    await pressButton(/^Leaves at 08:11/);

    expect(screen.getByLabelText(/^At 08:11, board at Benfica: Linha Sul/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/get off at Parangaba.*free transfer/)).toBeOnTheScreen();
    expect(screen.getByLabelText('At 08:55, get off at Papicu')).toBeOnTheScreen();
  });

  it('shows the last way back through the transfer', async () => {
    await renderApp(getPlannerHref({ fromId: 'maracanau', toId: 'papicu' }), { now: NOW });

    expect(screen.getByLabelText('Last way back today: 22:22, from Papicu')).toBeOnTheScreen();
  });

  it('is offered in two parts when it needs three transfers', async () => {
    const now = parseInstant('2027-01-12 07:00');
    await renderApp(getPlannerHref({ fromId: 'caucaia', toId: 'aeroporto' }), { now });

    expect(
      screen.getByLabelText(/^Part 2: Parangaba to Aeroporto.*arrives at 09:10/),
    ).toBeOnTheScreen();
  });

  it('offers a cyclist the next trip that is allowed throughout', async () => {
    await renderApp(getPlannerHref({ fromId: 'maracanau', toId: 'papicu' }), {
      now: parseInstant('2027-01-12 14:25'),
      profile: { bike: true },
    });

    expect(getFirstResult()).toHaveAccessibleName(/Bike not allowed on Linha Nordeste/);
    expect(screen.getByRole('button', { name: /^With your bike.*today at 20:/ })).toBeOnTheScreen();
  });
});

describe('the planner', () => {
  it('starts from the nearest station', async () => {
    await renderApp(getPlannerHref({ toId: 'papicu' }));

    expect(screen.getByRole('button', { name: 'From: Parangaba' })).toBeOnTheScreen();
  });

  it('keeps its origin when the rider moves', async () => {
    const { devices } = await renderApp(getPlannerHref({ toId: 'papicu' }));
    await act(() => devices.location.setPosition(NEAR_MARACANAU));

    expect(screen.getByRole('button', { name: 'From: Parangaba' })).toBeOnTheScreen();
  });

  it('keeps its origin when the position is lost in the background', async () => {
    const { devices } = await renderApp(getPlannerHref({ toId: 'papicu' }), { now: NOW });
    await act(() => devices.location.setPosition(null));
    await resumeAt(devices, '2027-01-12 08:00');

    expect(screen.getByRole('button', { name: 'From: Parangaba' })).toBeOnTheScreen();
  });

  it('replaces a starred origin with the nearest station at the first fix', async () => {
    const { devices } = await renderApp(getPlannerHref({ toId: 'papicu' }), WITHOUT_FIX);
    await act(() => devices.location.setPosition(NEAR_MARACANAU));

    expect(screen.getByRole('button', { name: 'From: Maracanaú' })).toBeOnTheScreen();
  });

  it('keeps a starred origin once a time is picked', async () => {
    const { devices } = await renderApp(getPlannerHref({ toId: 'papicu' }), WITHOUT_FIX);
    await pickTime(devices, 'Leave at', '07:30');
    await act(() => devices.location.setPosition(NEAR_MARACANAU));

    expect(screen.getByRole('button', { name: 'From: Benfica' })).toBeOnTheScreen();
  });

  it('plans tomorrow at UTC−3, whatever the zone of the phone', async () => {
    const now = parseInstant('2027-01-12 22:30');
    const { devices } = await renderApp(getPlannerHref(TO_PAPICU), { now });
    await pickTime(devices, 'Tomorrow', '08:00');

    expect(screen.getByText('Leaving tomorrow at 08:00')).toBeOnTheScreen();
    expect(getFirstResult()).toHaveAccessibleName(/^Leaves at 08:11/);
  });

  it('puts the latest departure first for a deadline', async () => {
    const { devices } = await renderApp(getPlannerHref(TO_PAPICU), { now: NOW });
    await pickTime(devices, 'Arrive by', '09:00');

    expect(getFirstResult()).toHaveAccessibleName(/arrives at 08:55/);
  });

  it('leads from a deadline that no train meets any more to the next trip', async () => {
    const now = parseInstant('2027-01-12 08:30');
    const { devices } = await renderApp(getPlannerHref(TO_PAPICU), { now });
    await pickTime(devices, 'Arrive by', '09:00');
    expect(screen.getByText('No train arrives by 09:00')).toBeOnTheScreen();
    await pressButton('See the next trip');

    expect(getFirstResult()).toHaveAccessibleName(/^Leaves at 08:47/);
  });

  it('recomputes "Now" on resume', async () => {
    const { devices } = await renderApp(getPlannerHref(TO_PAPICU), { now: NOW });
    await resumeAt(devices, '2027-01-12 08:00');

    expect(getFirstResult()).toHaveAccessibleName(/^Leaves at 08:11/);
  });

  it('keeps a chosen time on resume, and says that its train has left', async () => {
    const { devices } = await renderApp(getPlannerHref(TO_PAPICU), { now: NOW });
    await pickTime(devices, 'Leave at', '07:30');
    await resumeAt(devices, '2027-01-12 12:00');

    expect(getFirstResult()).toHaveAccessibleName(/^Leaves at 08:11.*Already left/);
  });

  it('leads from a Sunday to Monday', async () => {
    await renderApp(getPlannerHref(TO_PAPICU), { now: parseInstant('2027-01-17 10:00') });
    expect(screen.getByText('No service today')).toBeOnTheScreen();
    await pressButton('Plan for tomorrow');

    expect(getFirstResult()).toHaveAccessibleName(/^Leaves at 0[56]:/);
  });

  it.each([
    '/planner?toId=unknown',
    '/planner?placeId=unknown',
    '/planner?toId=papicu&departAt=99999999999999999',
    '/itinerary?fromId=benfica&toId=papicu',
  ])('shows a way back for %s', async (href) => {
    await renderApp(href);

    expect(screen.getByRole('button', { name: 'Go to the home screen' })).toBeOnTheScreen();
  });
});

describe('the itinerary', () => {
  it('falls back to the planner when no train is left', async () => {
    const now = parseInstant('2027-01-12 23:50');
    await renderApp(getItineraryHref({ ...TO_PAPICU, departAt: now }), { now });

    expect(screen.getByText('No more trips today')).toBeOnTheScreen();
  });

  it('is shared as text with its date', async () => {
    const { devices } = await renderApp(ITINERARY_HREF, { now: NOW });
    await pressButton('Share this trip');

    expect(devices.links.getSharedTexts()).toEqual([
      expect.stringMatching(
        /^Benfica to Papicu, Tuesday 12\/01\n08:11 → 08:55 · 44 min · R\$ 3,60/,
      ),
    ]);
  });

  it('passes only the destination to the maps app', async () => {
    const { devices } = await renderApp(`${ITINERARY_HREF}&placeId=hospital-geral-de-fortaleza`, {
      now: NOW,
    });
    await pressButton(/^Walking directions/);

    expect(devices.links.getRequests()).toEqual([
      {
        type: 'walkingDirections',
        destination: { lat: expect.closeTo(-3.74, 2), lon: expect.closeTo(-38.476, 2) },
      },
    ]);
  });

  it('starts travel mode', async () => {
    await renderApp(ITINERARY_HREF, { now: parseInstant('2027-01-12 08:05') });
    await pressButton('Start travel mode');

    expect(screen).toHavePathname('/travel');
  });

  it('offers a reminder instead of travel mode for a distant trip', async () => {
    await renderApp(ITINERARY_HREF, { now: parseInstant('2027-01-11 20:00') });
    await pressButton('Remind me');

    expect(screen.getByText('Remind me of the 08:11 train')).toBeOnTheScreen();
  });
});

describe('a day whose special hours have no timetable', () => {
  const now = parseInstant('2026-12-24 10:00');
  const HREFS = [getPlannerHref(TO_PAPICU), getItineraryHref({ ...TO_PAPICU, departAt: now })];

  it.each(HREFS)('has one banner for the announcement and the estimate at %s', async (href) => {
    await renderApp(href, { now });

    expect(
      screen.getByRole('button', { name: /close early.*times are estimates/ }),
    ).toBeOnTheScreen();
  });

  it.each(HREFS)('gives no time for the last way back at %s', async (href) => {
    await renderApp(href, { now });

    expect(screen.getByLabelText(/last way back/i)).toHaveAccessibleName(
      'The last way back today is not confirmed. Trains may stop earlier than usual: ask at the station.',
    );
  });
});
