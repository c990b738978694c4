import { parseInstant } from '@tests/support/instants';
import { loadDataWithLateSaturdayTrain } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { getLineDay } from './line-day';

const data = loadBundledData();

test.each([
  ['sul', '2027-01-12 04:00', { status: 'running', hours: { serviceDate: '2027-01-12' } }],
  ['oeste', '2027-01-12 23:50', { status: 'ended' }],
  ['sul', '2027-01-17 10:00', { status: 'closed', resuming: { serviceDate: '2027-01-18' } }],
  ['aeroporto', '2027-01-16 10:00', { status: 'closed', resuming: { serviceDate: '2027-01-18' } }],
  ['cariri', '2027-01-16 10:00', { status: 'closed' }],
  ['sul', '2027-04-21 10:00', { status: 'running', hours: { isEstimate: true } }],
  ['sul', '2028-01-11 10:00', { status: 'expired' }],
])('%s on %s is %j', (lineId, nowText, expectedDay) => {
  expect(getLineDay(data, lineId, parseInstant(nowText))).toMatchObject(expectedDay);
});

test("a line runs on Sunday until Saturday's last train arrives", () => {
  const lateData = loadDataWithLateSaturdayTrain('24:19');

  expect(getLineDay(lateData, 'sul', parseInstant('2027-01-17 00:25'))).toMatchObject({
    status: 'running',
    hours: { serviceDate: '2027-01-16' },
  });
});
