import { parseInstant } from '@tests/support/instants';

import {
  addLocalDays,
  countDaysBetween,
  formatClockTime,
  formatFullDate,
  formatInstantTime,
  formatServiceTime,
  getLocalDate,
  getWeekday,
  parseClockTime,
  toInstant,
  toServiceSeconds,
} from './time';

test('the local date changes at 03:00 UTC', () => {
  expect(getLocalDate(Date.parse('2027-01-13T02:59:59Z'))).toBe('2027-01-12');
  expect(getLocalDate(Date.parse('2027-01-13T03:00:00Z'))).toBe('2027-01-13');
});

test('an instant is formatted at UTC−3', () => {
  expect(formatInstantTime(Date.parse('2027-01-12T10:19:59Z'))).toBe('07:19');
});

test('a service time past 24:00 falls on the next calendar day', () => {
  expect(toInstant('2027-01-16', parseClockTime('24:19'))).toBe(parseInstant('2027-01-17 00:19'));
});

test('an instant after midnight exceeds 24:00 on the previous service day', () => {
  const seconds = toServiceSeconds('2027-01-16', parseInstant('2027-01-17 00:19'));
  expect(formatServiceTime(seconds)).toBe('24:19');
});

test('a clock time wraps at midnight', () => {
  expect(formatClockTime(parseClockTime('24:19'))).toBe('00:19');
});

test('Sunday is weekday 0', () => {
  expect(getWeekday('2027-01-17')).toBe(0);
});

test.each([
  ['a year end', '2026-12-31', '2027-01-01'],
  ['the start of daylight saving in New York', '2027-03-14', '2027-03-15'],
  ['the end of daylight saving in New York', '2027-11-07', '2027-11-08'],
])('days are added and counted across %s', (_, date, nextDate) => {
  expect(addLocalDays(date, 1)).toBe(nextDate);
  expect(countDaysBetween(date, nextDate)).toBe(1);
});

test.each([
  ['2026-12-22', '22/12/2026'],
  ['2026-11', '11/2026'],
])('the source date %s is formatted at its own precision', (date, expected) => {
  expect(formatFullDate(date)).toBe(expected);
});
