import { darkColors, lightColors } from '@/core/theme/colors';
import { getContrastRatio, MIN_TEXT_CONTRAST } from '@/core/theme/contrast';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';
import { indexTransitData } from '@/features/transit-data/domain/transit-data';

import { resolveMapFocus } from '../../domain/map-focus';
import { getMapColors } from './map-colors';
import { buildMapStyle } from './map-style';

const bundledData = loadBundledData();
const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };
const assetUrls = {
  tiles: 'pmtiles://file:///tiles.pmtiles',
  glyphs: 'file:///{fontstack}-{range}.pbf',
};
const regionSubject = { type: 'region', region: 'Fortaleza' };

function createStyle({ data = bundledData, subject = regionSubject, theme = lightTheme }) {
  return buildMapStyle(data, resolveMapFocus(data, subject), 'east', theme, assetUrls);
}

function listProperties(style, sourceId) {
  return style.sources[sourceId].data.features.map((feature) => feature.properties);
}

test.each([lightTheme, darkTheme])('the style has no network URL (dark: $isDark)', (theme) => {
  expect(JSON.stringify(createStyle({ theme }))).not.toMatch(/https?:/);
});

test.each([lightTheme, darkTheme])('every label is readable on land (dark: $isDark)', (theme) => {
  const { land, stationLabel, areaLabel, landmarkLabel, natureLabel } = getMapColors(theme);

  const ratios = [stationLabel, areaLabel, landmarkLabel, natureLabel].map((color) =>
    getContrastRatio(color, land),
  );

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('every label uses only the bundled glyphs', () => {
  const style = createStyle({});

  const labels = ['stations', 'landmarks', 'neighbourhoods']
    .flatMap((sourceId) => listProperties(style, sourceId))
    .map(({ label }) => label);

  expect(labels.join('')).toMatch(/^[\x20-\xff]+$/);
});

test('without the bundled files the style still draws lines and stations, and no text', () => {
  const focus = resolveMapFocus(bundledData, regionSubject);

  const style = buildMapStyle(bundledData, focus, 'east', lightTheme, undefined);

  expect(Object.keys(style.sources)).toEqual(['tracks', 'stations']);
  expect(new Set(style.layers.map(({ type }) => type))).toEqual(
    new Set(['background', 'line', 'circle']),
  );
});

test('a route dims everything but its rides', () => {
  const subject = {
    type: 'route',
    rides: [{ lineId: 'sul', fromId: 'parangaba', toId: 'mondubim' }],
  };

  const style = createStyle({ subject });

  const visibleStations = listProperties(style, 'stations').filter(({ rank }) => rank !== 'dimmed');
  expect(listProperties(style, 'tracks').filter(({ kind }) => kind !== 'dimmed')).toHaveLength(1);
  expect(visibleStations.map(({ label }) => label).sort()).toEqual([
    'Manoel Sátiro',
    'Mondubim',
    'Parangaba',
    'Vila Pery',
  ]);
});

test('a station renamed by a refresh is renamed on the map', () => {
  const { timetable, rules } = bundledData;
  const stations = timetable.stations.map((station) =>
    station.id === 'benfica' ? { ...station, name: 'Reitoria' } : station,
  );

  const style = createStyle({ data: indexTransitData({ ...timetable, stations }, rules) });

  expect(listProperties(style, 'stations')).toContainEqual(
    expect.objectContaining({ label: 'Reitoria' }),
  );
});
