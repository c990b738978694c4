import { fireEvent, screen } from '@testing-library/react-native';
import { flushTasks, renderApp } from '@tests/support/render-app';

const NO_LOCATION = { locationPermission: 'denied' };
const PARANGABA_DEPARTURE = /towards Iate, in 11 minutes, at 07:30/;

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushTasks();
}

test("with location denied, Home shows the starred station's departures", async () => {
  await renderApp('/', { ...NO_LOCATION, profile: { starredStationIds: ['parangaba'] } });
  expect(screen.getByLabelText(PARANGABA_DEPARTURE)).toBeOnTheScreen();
});

test('a station starred on its screen appears on Home', async () => {
  await renderApp('/station/parangaba', NO_LOCATION);
  await pressButton('Star Parangaba');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Parangaba, Starred · Fortaleza' })).toBeOnTheScreen();
});

test('without a star, Home falls back to the Home station', async () => {
  await renderApp('/', { ...NO_LOCATION, profile: { homeStationId: 'parangaba' } });
  expect(screen.getByLabelText(PARANGABA_DEPARTURE)).toBeOnTheScreen();
});

test('with nothing saved, the rider picks a station by hand', async () => {
  await renderApp('/', NO_LOCATION);
  await pressButton('Pick a station');
  await fireEvent.changeText(screen.getByRole('searchbox'), 'parangaba');
  await pressButton(/^Parangaba/);
  expect(screen.getByLabelText(PARANGABA_DEPARTURE)).toBeOnTheScreen();
});
