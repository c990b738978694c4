import { parseInstant } from '@tests/support/instants';
import { addOperation } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { buildOperationAlert, listNewOperations } from './operation-alerts';

const bundledData = loadBundledData();
const knownIds = new Set(bundledData.rules.specialOperations.map(({ id }) => id));
const now = parseInstant('2027-01-12 23:30');

test.each([
  ['2027-01-11', 0],
  ['2027-01-12', 1],
])('an operation on %s gives %i alerts late on 2027-01-12', (date, expectedCount) => {
  expect(listNewOperations(addOperation(bundledData, { date }), knownIds, now)).toHaveLength(
    expectedCount,
  );
});

test('an alert gives the date, the lines and the effect', () => {
  const data = addOperation(bundledData, { date: '2027-01-13', lineIds: ['sul', 'oeste'] });
  const alerts = listNewOperations(data, knownIds, now).map((operation) =>
    buildOperationAlert(data, operation),
  );
  expect(alerts.map(({ text }) => text.en)).toEqual([
    { title: 'Test operation', body: 'Wednesday 13/01 · Sul and Oeste. No trains.' },
  ]);
});
