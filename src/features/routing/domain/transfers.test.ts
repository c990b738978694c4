import { getItinerary } from '@tests/support/itineraries';

import { formatServiceTime } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { findArrivalIfMissed, listTransfers } from './transfers';

const data = loadBundledData();

test.each([
  ['maracanau', 'papicu', '08:30', { waitMinutes: 3, isTight: true }],
  ['maracanau', 'papicu', '09:00', { waitMinutes: 21, isTight: false }],
  ['cohab-iii', 'boulevard-do-arco', '07:00', { waitMinutes: 0, isTight: true }],
])('the transfer from %s to %s at %s is %j', (fromId, toId, time, expected) => {
  const itinerary = getItinerary(fromId, toId, `2027-01-12 ${time}`);
  expect(listTransfers(data, itinerary)).toMatchObject([expected]);
});

test('a missed transfer arrives with the next connecting train', () => {
  const itinerary = getItinerary('maracanau', 'papicu', '2027-01-12 08:30');
  const [transfer] = listTransfers(data, itinerary);
  expect(formatServiceTime(findArrivalIfMissed(data, itinerary, transfer))).toBe('10:15');
});

test('missing the last connection gives no arrival', () => {
  const itinerary = getItinerary('papicu', 'caucaia', '2027-01-12 18:40');
  const lastTransfer = listTransfers(data, itinerary).at(-1);
  expect(findArrivalIfMissed(data, itinerary, lastTransfer)).toBeUndefined();
});
