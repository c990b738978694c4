import { getDistanceMeters } from '@/core/geo/geo';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { resolveMapFocus } from './map-focus';

const data = loadBundledData();
const ridesWithWalk = [
  { lineId: 'sul', fromId: 'benfica', toId: 'chico-da-silva' },
  { lineId: 'oeste', fromId: 'moura-brasil', toId: 'caucaia' },
];

test('a route highlights its boarding, transfer and exit stations', () => {
  const { stations } = resolveMapFocus(data, { type: 'route', rides: ridesWithWalk });

  expect(stations.map(({ id }) => id)).toEqual([
    'benfica',
    'chico-da-silva',
    'moura-brasil',
    'caucaia',
  ]);
});

test('a route has a walk between two stations and one to its place', () => {
  const place = { name: 'Mercado', lat: -3.7349, lon: -38.6581 };

  const { walks } = resolveMapFocus(data, { type: 'route', rides: ridesWithWalk, place });

  expect(walks).toEqual([
    [getStation(data, 'chico-da-silva'), getStation(data, 'moura-brasil')],
    [getStation(data, 'caucaia'), place],
  ]);
});

test('the track between any two neighbouring stations stays near them, in both directions', () => {
  const rides = data.timetable.lines.flatMap(({ id, stationIds }) =>
    stationIds.slice(1).flatMap((toId, index) => [
      { lineId: id, fromId: stationIds[index], toId },
      { lineId: id, fromId: toId, toId: stationIds[index] },
    ]),
  );

  const strayTracks = resolveMapFocus(data, { type: 'route', rides }).tracks.filter(
    ({ points }) => {
      const directMeters = getDistanceMeters(points[0], points.at(-1));
      return points.some((point) => getDistanceMeters(points[0], point) > 1.5 * directMeters);
    },
  );

  expect(strayTracks.map((track) => track.stationIds)).toEqual([]);
});

test('stations of another region than the first are left out', () => {
  const focus = resolveMapFocus(data, { type: 'stations', stationIds: ['junco', 'benfica'] });

  expect(focus).toMatchObject({ region: 'Sobral', stations: [{ id: 'junco' }] });
});

test.each([
  { type: 'region', region: 'Atlantis' },
  { type: 'line', lineId: 'removed' },
  { type: 'stations', stationIds: ['removed'] },
  { type: 'route', rides: [{ lineId: 'sul', fromId: 'removed', toId: 'benfica' }] },
])('an unknown $type falls back to the first region', (subject) => {
  expect(resolveMapFocus(data, subject)).toMatchObject({
    region: 'Fortaleza',
    stations: [],
    tracks: [],
  });
});
