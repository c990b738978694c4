import { parseInstant } from '@tests/support/instants';

import { formatCountdown } from './format-countdown';

const NOW = parseInstant('2027-01-16 07:00:30');

test.each([
  ['2027-01-16 07:01', 'now', 'now, at 07:01'],
  ['2027-01-16 07:02', '1 min', 'in 1 minute, at 07:02'],
  ['2027-01-16 08:00', '59 min', 'in 59 minutes, at 08:00'],
  ['2027-01-16 08:01', '08:01', 'at 08:01'],
  ['2027-01-18 05:33', 'Mon 05:33', 'Monday at 05:33'],
  ['2027-01-23 05:33', '23/01 05:33', '23/01 at 05:33'],
])('on Saturday at 07:00:30, %s reads "%s"', (dateTime, expectedText, expectedSpoken) => {
  const { prefix, value, unit, spoken } = formatCountdown(parseInstant(dateTime), NOW, 'en');
  expect([prefix, value, unit].join(' ').trim()).toBe(expectedText);
  expect(spoken).toBe(expectedSpoken);
});
