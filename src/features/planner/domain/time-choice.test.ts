import { parseInstant } from '@tests/support/instants';

import { applyPickedTime, getTimeOption } from './time-choice';

const NOW = parseInstant('2027-01-16 22:30');
const TOMORROW = { type: 'depart', at: parseInstant('2027-01-17 07:00') };
const MONDAY = { type: 'depart', at: parseInstant('2027-01-18 05:33') };

test.each([
  ['leave at is today at UTC−3', undefined, 'depart', 'depart', '2027-01-16'],
  ['tomorrow is the next date at UTC−3', undefined, 'tomorrow', 'depart', '2027-01-17'],
  ['leave at returns from tomorrow to today', TOMORROW, 'depart', 'depart', '2027-01-16'],
  ['leave at keeps a later day', MONDAY, 'depart', 'depart', '2027-01-18'],
  ['a deadline that has passed is tomorrow', undefined, 'arrive', 'arrive', '2027-01-17'],
  ['a deadline keeps the chosen day', MONDAY, 'arrive', 'arrive', '2027-01-18'],
])('picking 08:00: %s', (_name, current, option, type, date) => {
  expect(applyPickedTime(current, option, '08:00', NOW)).toEqual({
    type,
    at: parseInstant(`${date} 08:00`),
  });
});

test('a time chosen for tomorrow counts as today after midnight', () => {
  expect(getTimeOption(TOMORROW, NOW)).toBe('tomorrow');
  expect(getTimeOption(TOMORROW, parseInstant('2027-01-17 00:01'))).toBe('depart');
});
