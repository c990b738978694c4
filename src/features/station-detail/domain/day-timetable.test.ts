import { parseInstant } from '@tests/support/instants';
import { loadDataWithLateSaturdayTrain } from '@tests/support/transit-data';

import { parseClockTime, toInstant } from '@/core/time/time';

import { getCurrentServiceDate, groupDeparturesByHour, selectCurrentHours } from './day-timetable';

function groupTimes(times, nowText) {
  const departures = times.map((time) => {
    const seconds = parseClockTime(time);
    return { serviceDate: '2027-01-12', seconds, at: toInstant('2027-01-12', seconds) };
  });
  return groupDeparturesByHour(departures, parseInstant(nowText));
}

function listEntries(hours) {
  return hours.flatMap(({ entries }) => entries);
}

test('a train past midnight is in hour 24, after hour 23', () => {
  const hours = groupTimes(['23:10', '23:40', '24:19'], '2027-01-12 07:00');

  expect(hours.map(({ hour, entries }) => [hour, entries.length])).toEqual([
    [23, 2],
    [24, 1],
  ]);
});

test('the train that leaves now is the next one', () => {
  const entries = listEntries(groupTimes(['07:06', '07:24', '07:42'], '2027-01-12 07:24'));

  expect(entries.map(({ status }) => status)).toEqual(['past', 'next', 'future']);
});

test('a later day has no next train', () => {
  const entries = listEntries(groupTimes(['07:06', '07:24'], '2027-01-11 07:10'));

  expect(entries.map(({ status }) => status)).toEqual(['future', 'future']);
});

test('only the final train is tagged as last', () => {
  const entries = listEntries(groupTimes(['22:06', '23:24'], '2027-01-12 07:10'));

  expect(entries.map(({ isLast }) => isLast)).toEqual([false, true]);
});

test.each([
  ['04:00', [10, 11, 12, 13, 14, 15]],
  ['12:45', [12, 13, 14, 15, 16, 17]],
  ['23:00', [14, 15, 16, 17, 18, 19]],
])('at %s the table opens at hours %j', (time, expectedHours) => {
  const times = Array.from({ length: 10 }, (_, index) => `${10 + index}:30`);

  const hours = selectCurrentHours(groupTimes(times, `2027-01-12 ${time}`));

  expect(hours.map(({ hour }) => hour)).toEqual(expectedHours);
});

test.each([
  ['2027-01-17 00:10', '2027-01-16'],
  ['2027-01-17 00:20', '2027-01-17'],
])('with a Saturday 24:19 train, the service date at %s is %s', (nowText, expectedDate) => {
  const data = loadDataWithLateSaturdayTrain('24:19');

  expect(getCurrentServiceDate(data, 'parangaba', parseInstant(nowText))).toBe(expectedDate);
});
