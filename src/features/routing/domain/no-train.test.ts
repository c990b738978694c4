import { parseInstant } from '@tests/support/instants';
import { addOperation } from '@tests/support/transit-data';

import { parseClockTime } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { explainNoTrain, findResumingItinerary } from './no-train';

const data = loadBundledData();
const ROUTE = { fromId: 'papicu', toId: 'maracanau' };

test.each([
  ['a weekday', '2027-01-12', 'after_last'],
  ['a Sunday', '2027-01-17', 'closed'],
  ['an unannounced holiday', '2027-02-09', 'unpublished'],
  ['a Sunday with service announced without times', '2026-11-08', 'unpublished'],
  ['a date past the timetable', '2028-01-04', 'expired'],
])('on %s (%s), the reason is %s', (_description, serviceDate, expectedType) => {
  expect(explainNoTrain(data, { ...ROUTE, serviceDate }).type).toBe(expectedType);
});

test('a closed line in the middle of the trip closes it, even on a holiday', () => {
  const serviceDate = '2027-02-09';
  const closedData = addOperation(data, { date: serviceDate, lineIds: ['nordeste'] });
  const query = { fromId: 'maracanau', toId: 'aeroporto', serviceDate };
  expect(explainNoTrain(closedData, query).type).toBe('closed');
});

test("after Saturday, a trip resumes with Monday's first itinerary", () => {
  expect(
    findResumingItinerary(data, ROUTE, '2027-01-16', parseInstant('2027-01-16 23:50')),
  ).toMatchObject({
    serviceDate: '2027-01-18',
    departure: parseClockTime('05:37'),
  });
});
