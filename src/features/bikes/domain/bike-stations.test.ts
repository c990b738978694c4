import { MINUTE_MS } from '@/core/time/time';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { findNearestBikeStations, getAvailableBikes, hasBikeShare } from './bike-stations';

const data = loadBundledData();
const [firstStation, secondStation] = data.timetable.bikeStations;

test('lists the requested number of stations, nearest first', () => {
  const nearbyStations = findNearestBikeStations(data, getStation(data, 'papicu').entrances, 4);
  const distances = nearbyStations.map(({ walk }) => walk.meters);
  expect(distances).toHaveLength(4);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
});

test('measures from the nearest origin', () => {
  const nearbyStations = findNearestBikeStations(data, [firstStation!, secondStation!], 2);
  expect(nearbyStations.map(({ walk }) => walk.meters)).toEqual([0, 0]);
});

test('lists no station beyond walking distance', () => {
  expect(findNearestBikeStations(data, getStation(data, 'maracanau').entrances, 4)).toEqual([]);
});

test.each([
  ['Fortaleza', true],
  ['Sobral', false],
  ['Cariri', false],
])('%s has bike share: %s', (region, expected) => {
  expect(hasBikeShare(data, region)).toBe(expected);
});

test.each([
  [30 * MINUTE_MS, 3],
  [30 * MINUTE_MS + 1, undefined],
])('a count that is %i ms old gives %s', (ageMs, expected) => {
  expect(getAvailableBikes({ bikeStationId: '1', bikes: 3, updatedAt: 0 }, ageMs)).toBe(expected);
});
