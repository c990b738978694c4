import { getItinerary } from '@tests/support/itineraries';
import { addOperation } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { indexTransitData } from '@/features/transit-data/domain/transit-data';

import { getItineraryFare } from './itinerary-fare';

const data = loadBundledData();
const WEEKDAY = '2027-01-12 07:30';

test.each([
  ['benfica', 'papicu', [360, 0]],
  ['papicu', 'benfica', [0, 360]],
  ['caucaia', 'papicu', [100, 360, 0]],
  ['cohab-iii', 'sumare', [100, 0]],
  ['chico-da-silva', 'caucaia', [100]],
])('%s to %s charges %j cents', (fromId, toId, expectedCents) => {
  const { charges } = getItineraryFare(data, getItinerary(fromId, toId, WEEKDAY));
  expect(charges.map(({ cents }) => cents)).toEqual(expectedCents);
});

test('the total adds every charge', () => {
  expect(getItineraryFare(data, getItinerary('caucaia', 'papicu', WEEKDAY)).totalCents).toBe(460);
});

test('an operation waives the fare of its own lines only', () => {
  const waivedData = addOperation(data, {
    date: '2027-01-12',
    lineIds: ['sul'],
    effect: { type: 'information' },
    isFareWaived: true,
  });
  const itinerary = getItinerary('caucaia', 'papicu', WEEKDAY);
  expect(getItineraryFare(waivedData, itinerary).totalCents).toBe(100);
});

test('a line without a published fare has an unknown total', () => {
  const dataWithoutFares = indexTransitData(data.timetable, { ...data.rules, fares: [] });
  const itinerary = getItinerary('benfica', 'papicu', WEEKDAY);
  expect(getItineraryFare(dataWithoutFares, itinerary).totalCents).toBeUndefined();
});
