import { parseInstant } from '@tests/support/instants';
import { addOperation, loadDataWithLateSaturdayTrain } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { findNextDepartures, listStationDirections } from './station-board';

const bundledData = loadBundledData();

function findNorthbound(dateTime, data = bundledData) {
  const direction = { stationId: 'parangaba', lineId: 'sul', directionId: 1 };
  return findNextDepartures(data, direction, parseInstant(dateTime));
}

test.each([
  ['caucaia', ['moura-brasil']],
  ['benfica', ['chico-da-silva', 'carlito-benevides']],
  ['parangaba', ['chico-da-silva', 'carlito-benevides', 'iate']],
])('%s has trains towards %j', (stationId, expectedTerminusIds) => {
  const directions = listStationDirections(bundledData, stationId);
  expect(directions.map(({ terminusId }) => terminusId)).toEqual(expectedTerminusIds);
});

test('a train that leaves at this instant is the next one', () => {
  expect(findNorthbound('2027-01-12 07:24').next.at).toBe(parseInstant('2027-01-12 07:24'));
});

test('a train that left a second ago is not the next one', () => {
  expect(findNorthbound('2027-01-12 07:24:01').next.at).toBe(parseInstant('2027-01-12 07:42'));
});

test("after Saturday's last train, service resumes on Monday", () => {
  expect(findNorthbound('2027-01-16 23:59')).toMatchObject({
    status: 'ended',
    last: { serviceDate: '2027-01-16' },
    resuming: { serviceDate: '2027-01-18' },
  });
});

test('service resumes on Tuesday when Monday is closed', () => {
  const data = addOperation(bundledData, { date: '2027-01-18' });
  expect(findNorthbound('2027-01-17 10:00', data).resuming.serviceDate).toBe('2027-01-19');
});

test.each(['2027-01-16 23:57', '2027-01-17 00:00'])(
  "at %s, Saturday's 24:01 train is next and keeps its service date",
  (dateTime) => {
    expect(findNorthbound(dateTime, loadDataWithLateSaturdayTrain('24:01')).next).toMatchObject({
      serviceDate: '2027-01-16',
      at: parseInstant('2027-01-17 00:01'),
    });
  },
);

test('regular times on an unannounced holiday are estimates', () => {
  expect(findNorthbound('2027-04-21 10:00').next.isEstimate).toBe(true);
});

test('Sunday trains announced without a timetable are unpublished, not closed', () => {
  const data = addOperation(bundledData, { date: '2027-01-17', effect: { type: 'unconfirmed' } });
  expect(findNorthbound('2027-01-17 10:00', data).status).toBe('unpublished');
});

test("a date past the timetable's end is expired", () => {
  expect(findNorthbound('2028-01-03 10:00').status).toBe('expired');
});
