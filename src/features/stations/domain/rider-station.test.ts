import { DEFAULT_PROFILE } from '@/features/profile/domain/profile';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { listRiderStations } from './rider-station';

const data = loadBundledData();
const NEAR_MARACANAU = { lat: -3.8765, lon: -38.6245 };
const FAR_FROM_RAIL = { lat: -4.5, lon: -39 };

function listStationIds(profile, position) {
  return listRiderStations(data, { ...DEFAULT_PROFILE, ...profile }, position).map(
    ({ station }) => station.id,
  );
}

test('starred stations follow the two nearest', () => {
  expect(listStationIds({ starredStationIds: ['papicu'] }, NEAR_MARACANAU)).toEqual([
    'maracanau',
    'virgilio-tavora',
    'papicu',
  ]);
});

test('a nearby starred station is listed once', () => {
  expect(listStationIds({ starredStationIds: ['maracanau'] }, NEAR_MARACANAU)).toHaveLength(2);
});

test('the Home station is left out while a station is nearby', () => {
  expect(listStationIds({ homeStationId: 'papicu' }, NEAR_MARACANAU)).not.toContain('papicu');
});

test.each([
  ['no position', undefined],
  ['no station within 5 km', FAR_FROM_RAIL],
])('with %s, the order is starred, Home, picked', (_, position) => {
  const profile = { starredStationIds: ['iate'], homeStationId: 'crato', pickedStationId: 'junco' };
  expect(listStationIds(profile, position)).toEqual(['iate', 'crato', 'junco']);
});

test('a starred station that has left the data is skipped', () => {
  expect(listStationIds({ starredStationIds: ['removed'] }, undefined)).toEqual([]);
});
