import { parseInstant } from '@tests/support/instants';
import { loadDataWithLateSaturdayTrain } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { findServiceInterruption } from './service-interruption';

const bundledData = loadBundledData();

function findInterruption(stationId, dateTime, data = bundledData) {
  return findServiceInterruption(data, data.stationsById.get(stationId), parseInstant(dateTime));
}

test.each([
  ['parangaba', '2027-01-12 03:00', undefined],
  ['expedicionarios', '2027-01-23 10:00', undefined],
  ['aeroporto', '2027-01-23 10:00', 'closed'],
  ['parangaba', '2027-01-17 10:00', 'closed'],
  ['caucaia', '2027-01-12 20:01', 'ended'],
  ['parangaba', '2027-04-21 10:00', 'unconfirmed'],
  ['parangaba', '2028-01-02 10:00', 'expired'],
])('%s at %s: %s', (stationId, dateTime, expectedStatus) => {
  expect(findInterruption(stationId, dateTime)?.status).toBe(expectedStatus);
});

test("without a station, Sunday resumes with the network's first departure", () => {
  const { resuming } = findInterruption(undefined, '2027-01-17 10:00');
  expect(resuming.at).toBe(parseInstant('2027-01-18 05:27'));
});

test("Sunday is not closed while Saturday's last train is still to come", () => {
  const data = loadDataWithLateSaturdayTrain('24:01');
  expect(findInterruption('parangaba', '2027-01-17 00:00', data)).toBeUndefined();
});
