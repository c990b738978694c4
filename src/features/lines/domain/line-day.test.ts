import { parseInstant } from '@tests/support/instants';

import { parseClockTime } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { indexTransitData } from '@/features/transit-data/domain/transit-data';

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
  const times = [parseClockTime('23:50'), parseClockTime('24:20')];
  const latePattern = {
    serviceId: 'saturday',
    lineId: 'sul',
    directionId: 0,
    stationIds: ['maracanau', 'benfica'],
    trips: [{ id: 'late', arrivals: times, departures: times }],
  };
  const lateData = indexTransitData({ ...data.timetable, patterns: [latePattern] }, data.rules);

  expect(getLineDay(lateData, 'sul', parseInstant('2027-01-17 00:10'))).toMatchObject({
    status: 'running',
    hours: { serviceDate: '2027-01-16' },
  });
});
