import { parseInstant } from '@tests/support/instants';

import { loadBundledData } from '../data/bundled-data';
import { getFreshness } from './freshness';

const bundledData = loadBundledData();
const data = {
  ...bundledData,
  timetable: {
    ...bundledData.timetable,
    services: [
      createService([true], '2026-12-22'),
      createService([true], '2026-12-19'),
      createService([false], '2026-11-15'),
    ],
  },
};

function createService(weekdays, checkedAt) {
  return { weekdays, end: '2027-12-31', source: { checkedAt } };
}

function getFreshnessAt(now, status = 'fresh', fetchedAt = undefined) {
  const version = { version: '1', status, fetchedAt: fetchedAt && parseInstant(fetchedAt) };
  return getFreshness(data, { timetable: version, rules: version }, parseInstant(now));
}

test('is stale until the first successful refresh', () => {
  expect(getFreshnessAt('2027-01-12 10:00', 'stale').status).toBe('stale');
});

test.each([
  ['2027-01-19 10:00', 'fresh'],
  ['2027-01-19 10:01', 'stale'],
  ['2027-01-01 10:00', 'stale'],
])('at %s, a refresh dated 2027-01-12 10:00 is %s', (now, expected) => {
  expect(getFreshnessAt(now, 'fresh', '2027-01-12 10:00').status).toBe(expected);
});

test('a failure does not make recent data stale', () => {
  const freshness = getFreshnessAt('2027-01-12 11:00', 'failed', '2027-01-12 10:00');
  expect(freshness).toMatchObject({ status: 'failed', isStale: false });
});

test('a failure does not hide that the data is stale', () => {
  expect(getFreshnessAt('2027-01-12 11:00', 'failed').isStale).toBe(true);
});

test.each([
  ['2027-01-18 23:59', false],
  ['2027-01-19 00:00', true],
])('at %s, the oldest regular service decides that isSourceOld is %s', (now, expected) => {
  expect(getFreshnessAt(now)).toMatchObject({
    sourceCheckedAt: '2026-12-19',
    isSourceOld: expected,
  });
});
