import { parseInstant } from '@tests/support/instants';

import { DEFAULT_PROFILE } from '@/features/profile/domain/profile';
import { listRiderStations } from '@/features/stations/domain/rider-station';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { getSavedStationTrip } from './saved-station-trip';

const data = loadBundledData();
const profile = { ...DEFAULT_PROFILE, homeStationId: 'maracanau', workStationId: 'benfica' };

function getTripHome(riderStationId, dateTime = '2027-01-12 17:00') {
  const riderStations = listRiderStations(data, profile, data.stationsById.get(riderStationId));
  const destination = data.stationsById.get('maracanau');
  return getSavedStationTrip(data, { destination, riderStations, profile }, parseInstant(dateTime));
}

test('the trip starts at the nearest station', () => {
  expect(getTripHome('papicu')).toMatchObject({
    itinerary: { fromId: 'papicu' },
    isOriginAssumed: false,
  });
});

test('without a position, the trip home is assumed to start at Work', () => {
  expect(getTripHome(undefined)).toMatchObject({
    itinerary: { fromId: 'benfica' },
    isOriginAssumed: true,
  });
});

test('a rider at the destination is nearby', () => {
  expect(getTripHome('maracanau')).toEqual({ status: 'nearby' });
});

test('a rider in another region has no route', () => {
  expect(getTripHome('crato')).toEqual({ status: 'no_route' });
});

test('on a Sunday there is no train', () => {
  expect(getTripHome('papicu', '2027-01-17 10:00')).toEqual({
    status: 'no_train',
    fromId: 'papicu',
    reason: { type: 'closed' },
  });
});
