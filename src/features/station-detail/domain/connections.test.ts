import { parseInstant } from '@tests/support/instants';

import { MINUTE_MS } from '@/core/time/time';
import { listDepartures } from '@/features/timetable/domain/departures';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { listConnectingTrains, listStationIntegrations } from './connections';

const data = loadBundledData();
const [walkToOeste] = listStationIntegrations(data, 'chico-da-silva');
const oesteDepartures = listDepartures(data, { stationId: 'moura-brasil' }, '2027-01-12');

test('a train five minutes away can be caught after the five-minute walk', () => {
  const now = oesteDepartures[3].at - 5 * MINUTE_MS;

  expect(listConnectingTrains(data, walkToOeste, now)).toMatchObject([
    { status: 'catchable', departure: oesteDepartures[3] },
  ]);
});

test('a train four minutes away is skipped for the following one', () => {
  const now = oesteDepartures[3].at - 4 * MINUTE_MS;

  expect(listConnectingTrains(data, walkToOeste, now)).toMatchObject([
    { departure: oesteDepartures[4] },
  ]);
});

test('a last train that cannot be caught ends the day', () => {
  const now = oesteDepartures.at(-1).at - MINUTE_MS;

  expect(listConnectingTrains(data, walkToOeste, now)).toMatchObject([{ status: 'ended' }]);
});

test.each([
  ['2027-01-16 10:00', 'closed'],
  ['2028-01-11 10:00', 'expired'],
])('on %s the connection to the Airport line is %s', (nowText, status) => {
  const integration = listStationIntegrations(data, 'expedicionarios').find(
    ({ toLine }) => toLine === 'aeroporto',
  );

  expect(listConnectingTrains(data, integration, parseInstant(nowText))).toMatchObject([
    { status },
  ]);
});

test('after the usual last train of an unannounced holiday, the connection is unknown', () => {
  const [integration] = listStationIntegrations(data, 'parangaba');
  const trains = listConnectingTrains(data, integration, parseInstant('2027-04-21 23:59'));

  expect(trains[0].status).toBe('unpublished');
});
