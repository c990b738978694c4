import { MORNING_COMMUTE, NIGHT_COMMUTE } from '@tests/support/commutes';
import { parseInstant } from '@tests/support/instants';

import { findCommuteWindow } from './commute-window';

test.each([
  ['the first minute of a window', '2027-01-12 06:00', '2027-01-12 06:00'],
  ['the last minute of a window', '2027-01-12 09:00:59', '2027-01-12 06:00'],
  ['the time between two windows', '2027-01-12 09:01', '2027-01-12 21:00'],
  ["the part of Friday's window after midnight", '2027-01-16 00:10', '2027-01-15 21:00'],
  ['a weekend', '2027-01-16 07:00', '2027-01-18 06:00'],
  ["Monday's early hours, when Sunday had no window", '2027-01-18 00:10', '2027-01-18 06:00'],
])('%s (%s) selects the window from %s', (_name, now, expectedStart) => {
  const window = findCommuteWindow([MORNING_COMMUTE, NIGHT_COMMUTE], parseInstant(now));

  expect(window.start).toBe(parseInstant(expectedStart));
});

test('of two open windows, the one that started last is selected', () => {
  const later = { ...MORNING_COMMUTE, id: 'later', windowStart: '07:00' };

  const window = findCommuteWindow([later, MORNING_COMMUTE], parseInstant('2027-01-12 07:30'));

  expect(window.commute).toBe(later);
});

test('a weekly window that has just ended is found a week later', () => {
  const tuesdays = {
    ...MORNING_COMMUTE,
    weekdays: [false, false, true, false, false, false, false],
  };

  const window = findCommuteWindow([tuesdays], parseInstant('2027-01-12 10:00'));

  expect(window.start).toBe(parseInstant('2027-01-19 06:00'));
});
