import rulesJson from '@assets/data/rules.json';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { renderApp } from '@tests/support/render-app';

import { parseClockTime } from '@/core/time/time';

const SOURCE_URL = 'https://example.invalid/bike-rule';
const RULE = {
  lineIds: ['sul'],
  allowedHours: [
    {
      weekdays: [1, 2, 3, 4, 5],
      windows: [{ from: 0, to: parseClockTime('06:00') }, { from: parseClockTime('08:00') }],
    },
  ],
  note: { en: 'No bikes from 06:00 to 08:00.', pt: 'Sem bicicletas das 06:00 às 08:00.' },
  source: { label: 'Test operator', url: SOURCE_URL, checkedAt: '2027-01-05', isEstimate: false },
};

/** Opens the Bike screen after a refresh has delivered `RULE`. */
async function openBikeScreen(time: string) {
  const app = await renderApp('/bike', { now: parseInstant(`2027-01-12 ${time}`) });
  const rules = { ...rulesJson, version: '900001-00000000', bikeRules: [RULE] };
  app.devices.timetableSource.setResponse('rules.json', JSON.stringify(rules));
  await act(() => app.services.synchronize());
  return app;
}

test('at 07:00 the card says No, and when that changes', async () => {
  await openBikeScreen('07:00');
  expect(screen.getByLabelText('Sul: No, only allowed from 08:00')).toBeOnTheScreen();
});

test('the card shows the rule', async () => {
  await openBikeScreen('07:00');
  expect(screen.getByText(RULE.note.en)).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Monday to Friday: 00:00 to 06:00 and 08:00 to closing'),
  ).toBeOnTheScreen();
});

test('the card shows the source and opens it', async () => {
  const { devices } = await openBikeScreen('07:00');
  await fireEvent.press(screen.getByLabelText('Source: Test operator · checked 05/01/2027'));
  expect(devices.links.getOpenedUrls()).toEqual([SOURCE_URL]);
});

test('the card changes to Yes at 08:00', async () => {
  const { devices } = await openBikeScreen('07:00');
  await act(() => devices.clock.setNow(parseInstant('2027-01-12 08:00')));
  expect(screen.getByLabelText('Sul: Yes, until the last train')).toBeOnTheScreen();
});
