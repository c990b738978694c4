import { getItinerary } from '@tests/support/itineraries';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { getAccessFlag, listFlaggedStations } from './access-flags';

const data = loadBundledData();

test.each([
  ['wheelchair', 'an elevator', 'benfica', undefined],
  ['wheelchair', 'only a ramp', 'montese', 'missing'],
  ['wheelchair', 'no data', 'expedicionarios', 'unknown'],
  ['wheelchair', 'staff-operated lifts', 'maracanau', 'assisted'],
  ['step_free', 'only a ramp', 'montese', undefined],
  ['step_free', 'no data', 'expedicionarios', 'unknown'],
  ['none', 'no data', 'expedicionarios', undefined],
])('need %s at a station with %s (%s) is flagged %s', (need, _name, stationId, expected) => {
  expect(getAccessFlag(getStation(data, stationId), need)).toBe(expected);
});

test('the flagged stations are those where the rider boards, changes or leaves', () => {
  const itinerary = getItinerary('maracanau', 'aeroporto', '2027-01-12 08:00');
  const stations = listFlaggedStations(data, itinerary, 'wheelchair');
  expect(stations.map(({ id }) => id)).toEqual(['maracanau', 'expedicionarios']);
});
