import { parseInstant } from '@tests/support/instants';
import { addOperation } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { buildOperationAlert, groupByAnnouncement, listNewOperations } from './operation-alerts';

const bundledData = loadBundledData();
const knownIds = new Set(bundledData.rules.specialOperations.map(({ id }) => id));
const now = parseInstant('2027-01-12 23:30');

function buildAlerts(...operations) {
  const data = operations.reduce((result, fields) => addOperation(result, fields), bundledData);
  return groupByAnnouncement(listNewOperations(data, knownIds, now)).map((group) =>
    buildOperationAlert(data, group),
  );
}

test.each([
  ['2027-01-11', 0],
  ['2027-01-12', 1],
])('an operation on %s gives %i alerts late on 2027-01-12', (date, expectedCount) => {
  expect(listNewOperations(addOperation(bundledData, { date }), knownIds, now)).toHaveLength(
    expectedCount,
  );
});

test('an alert gives the date, the lines and the effect', () => {
  const alerts = buildAlerts({ date: '2027-01-13', lineIds: ['sul', 'oeste'] });
  expect(alerts.map(({ text }) => text.en)).toEqual([
    { title: 'Test operation', body: 'Wednesday 13/01 · Sul and Oeste. No trains.' },
  ]);
});

test('the dates of one announcement share an alert, which lasts until the last one', () => {
  expect(buildAlerts({ date: '2027-01-23' }, { date: '2027-01-16' })).toMatchObject([
    {
      text: { en: { body: 'Saturday 16/01 and Saturday 23/01 · All lines. No trains.' } },
      expiresAt: parseInstant('2027-01-24 00:00'),
    },
  ]);
});

test('dates with different effects have their own lines in the alert', () => {
  const [alert] = buildAlerts({ date: '2027-01-16' }, { date: '2027-01-23', lineIds: ['sul'] });
  expect(alert.text.en.body).toBe(
    'Saturday 16/01 · All lines. No trains.\nSaturday 23/01 · Sul. No trains.',
  );
});

test.each([{ url: 'https://example.invalid/other' }, { title: { en: 'Other', pt: 'Outra' } }])(
  'an operation with %j is another announcement',
  (fields) => {
    expect(buildAlerts({ date: '2027-01-16' }, { date: '2027-01-23', ...fields })).toHaveLength(2);
  },
);
