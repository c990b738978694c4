import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { listNearbyPlaces, selectMainPlaces } from './nearby-places';

const data = loadBundledData();

test('places are within a 20-minute walk, nearest first', () => {
  const places = listNearbyPlaces(data, getStation(data, 'benfica'));

  const minutes = places.map(({ walk }) => walk.minutes);
  expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
  expect(minutes.at(-1)).toBeLessThanOrEqual(20);
});

test('a farther hospital displaces a nearer minor place from the short list', () => {
  const categories = ['other', 'other', 'other', 'other', 'other', 'hospital'];
  const places = categories.map((category, id) => ({ place: { id, category } }));

  expect(selectMainPlaces(places).map(({ place }) => place.id)).toEqual([0, 1, 2, 3, 5]);
});
