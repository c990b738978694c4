import { act, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { renderApp } from '@tests/support/render-app';

/** 200 m east of Maracanaú station. */
const POSITION = { lat: -3.877935, lon: -38.623756 };
const OPTIONS = { now: parseInstant('2027-01-12 06:50'), position: POSITION };

test('Home shows a countdown', async () => {
  await renderApp('/', OPTIONS);
  expect(
    screen.getByLabelText(/towards Chico da Silva, in 13 minutes, at 07:03/),
  ).toBeOnTheScreen();
});
