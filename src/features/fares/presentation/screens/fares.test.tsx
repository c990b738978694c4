import { fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { flushTasks, renderApp } from '@tests/support/render-app';

import { screenMessages } from '@/core/screens/messages';

const IN_SOBRAL = { position: null, profile: { homeStationId: 'campo-dos-velhos' } };

test('a line shows its prices and ways to pay', async () => {
  await renderApp('/fares');
  expect(
    screen.getByLabelText(/^Linha Sul: R\$ 3,60, half fare R\$ 1,80, Cash, Pix or Metrofor card/),
  ).toBeOnTheScreen();
});

test('a paid transfer shows its direction and price', async () => {
  await renderApp('/fares');
  expect(screen.getByLabelText('From Nordeste to Sul, at Parangaba: R$ 3,60')).toBeOnTheScreen();
});

test('the rider’s region comes first', async () => {
  await renderApp('/fares', IN_SOBRAL);
  const [firstHeading] = screen.getAllByRole('heading', { name: /^(Fortaleza|Sobral|Cariri)$/ });
  expect(firstHeading).toHaveTextContent('Sobral');
});

test('a special operation waives the fare on its day', async () => {
  await renderApp('/fares', { now: parseInstant('2026-11-15 10:00') });
  expect(screen.getByLabelText(/^Linha Sul: R\$ 3,60.*Free today/)).toBeOnTheScreen();
});

test('a special operation waives a paid transfer on its day', async () => {
  await renderApp('/fares', { now: parseInstant('2026-11-15 10:00') });
  expect(screen.getByLabelText('From Nordeste to Sul, at Parangaba: Free today')).toBeOnTheScreen();
});

test('a benefit leads to the desks of its card', async () => {
  await renderApp('/fares', { now: parseInstant('2027-01-12 12:30') });
  await fireEvent.press(screen.getByRole('radio', { name: 'Half and free fare' }));
  await fireEvent.press(screen.getByLabelText('How to get the card: Students'));
  await flushTasks();
  expect(screen.getByText('Open now, until 13:00')).toBeOnTheScreen();
});

test('a document can be checked', async () => {
  await renderApp('/fares/student');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Photo ID' }));
  expect(screen.getByRole('checkbox', { name: 'Photo ID' })).toBeChecked();
});

test('a desk leads to the planner', async () => {
  await renderApp('/fares/student');
  await fireEvent.press(screen.getByLabelText('Route to Benfica'));
  await flushTasks();
  expect(screen).toHavePathnameWithParams('/planner?toId=benfica');
});

test('an unknown card in the link gets a way back', async () => {
  await renderApp('/fares/removed');
  expect(screen.getByText(screenMessages.en.notFoundTitle)).toBeOnTheScreen();
});
