import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { getStation } from '@/features/transit-data/domain/transit-data';

import { fitCamera, listFramedPoints } from './map-camera';
import { resolveMapFocus } from './map-focus';
import { projectToWorld, WORLD_SIZE } from './mercator';

const data = loadBundledData();
const viewport = { width: 390, height: 844, coveredTop: 115, coveredBottom: 500 };
const parangaba = getStation(data, 'parangaba');
const parangabaFocus = resolveMapFocus(data, { type: 'stations', stationIds: ['parangaba'] });

function projectToScreen(point, { center: [lon, lat], zoom, padding }) {
  const scale = WORLD_SIZE * 2 ** zoom;
  const origin = projectToWorld({ lon, lat });
  const { x, y } = projectToWorld(point);
  return {
    x: viewport.width / 2 + (x - origin.x) * scale,
    y: (padding.top + viewport.height - padding.bottom) / 2 + (y - origin.y) * scale,
  };
}

test.each(data.timetable.lines.map((line) => line.id))(
  'line %s fits between the controls and the sheet',
  (lineId) => {
    const points = listFramedPoints(data, resolveMapFocus(data, { type: 'line', lineId }));
    const camera = fitCamera(points, viewport);

    const hiddenPoints = points
      .map((point) => projectToScreen(point, camera))
      .filter(({ x, y }) => x < 0 || x > 390 || y < 115 || y > 844 - 500);

    expect(hiddenPoints).toEqual([]);
  },
);

test('a single station gets a finite zoom', () => {
  expect(fitCamera([parangaba], viewport).zoom).toBeLessThan(14);
});

test('a viewport with no room left gets a finite zoom', () => {
  const camera = fitCamera(data.timetable.stations, { ...viewport, coveredBottom: 844 });

  expect(camera.zoom).toBeGreaterThan(8);
});

test('the padding is in whole points', () => {
  const { padding } = fitCamera([parangaba], {
    ...viewport,
    coveredTop: 99.6,
    coveredBottom: 590.8,
  });

  expect(padding).toEqual({ top: 100, right: 0, bottom: 591, left: 0 });
});

test('a rider in the region is framed with the stations', () => {
  const rider = { lat: -3.78, lon: -38.57 };

  expect(listFramedPoints(data, parangabaFocus, rider)).toEqual([parangaba, rider]);
});

test('a rider far from the region is not framed', () => {
  expect(listFramedPoints(data, parangabaFocus, { lat: -23.5, lon: -46.6 })).toEqual([parangaba]);
});
