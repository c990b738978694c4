import { getItinerary } from '@tests/support/itineraries';

import { parseClockTime } from '@/core/time/time';
import { listRides } from '@/features/routing/domain/itinerary';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { findBikeAlternative, getRideBikePermission } from './bike-check';

const data = loadBundledData();
const afternoonTrip = getItinerary('maracanau', 'papicu', '2027-01-12 14:25');

function listStatuses(itinerary) {
  return listRides(itinerary).map((ride) => getRideBikePermission(data, itinerary, ride).status);
}

test('at 14:25 the first train allows a bike and its connection does not', () => {
  expect(listStatuses(afternoonTrip)).toEqual(['yes', 'no']);
});

test('the alternative is the first trip of the evening window', () => {
  const alternative = findBikeAlternative(data, afternoonTrip);
  expect(alternative).toEqual(getItinerary('maracanau', 'papicu', '2027-01-12 20:00'));
  expect(listStatuses(alternative)).toEqual(['yes', 'yes']);
});

test('the alternative moves to the next day when the evening has none', () => {
  const itinerary = getItinerary('maracanau', 'papicu', '2027-01-12 16:00');
  const bikeRules = data.rules.bikeRules.map((rule) => ({
    ...rule,
    allowedHours: [{ weekdays: [3], windows: [{ from: parseClockTime('09:00') }] }],
  }));
  const wednesdayData = { ...data, rules: { ...data.rules, bikeRules } };
  expect(findBikeAlternative(wednesdayData, itinerary).serviceDate).toBe('2027-01-13');
});

test.each([
  ['every ride allows the bike', 'maracanau', 'papicu', '10:00'],
  ['a line has no published rule', 'caucaia', 'benfica', '07:00'],
])('there is no alternative when %s', (_name, fromId, toId, time) => {
  expect(
    findBikeAlternative(data, getItinerary(fromId, toId, `2027-01-12 ${time}`)),
  ).toBeUndefined();
});
