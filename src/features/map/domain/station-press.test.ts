import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { findPressedStation } from './station-press';

const data = loadBundledData();
const pointWestOfParangaba = { lat: -3.7758, lon: -38.568 };

test('a press beside a station selects it', () => {
  expect(findPressedStation(data, pointWestOfParangaba, 12)?.id).toBe('parangaba');
});

test('the same press selects nothing once the zoom puts the station far from it', () => {
  expect(findPressedStation(data, pointWestOfParangaba, 14)).toBeUndefined();
});
