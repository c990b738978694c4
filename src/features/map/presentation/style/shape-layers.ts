import type { CircleLayerSpecification, LayerSpecification } from '@maplibre/maplibre-react-native';

import type { MapColors } from './map-colors';
import { filterByRank, selectTileLayer, SOURCE_IDS } from './sources';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const DIMMED_OPACITY = 0.26;

type ZoomRamp = ['interpolate', ['linear'], ['zoom'], number, number, number, number];

/** Grows from `regionSize`, with a whole region in view, to `streetSize`. */
export function rampByZoom(regionSize: number, streetSize: number): ZoomRamp {
  return ['interpolate', ['linear'], ['zoom'], 9, regionSize, 13, streetSize];
}

export function buildTerrainLayers(colors: MapColors): LayerSpecification[] {
  return [
    { ...selectTileLayer('sea'), type: 'fill', paint: { 'fill-color': colors.water } },
    { ...selectTileLayer('lakes'), type: 'fill', paint: { 'fill-color': colors.water } },
    {
      ...selectTileLayer('rivers'),
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': colors.water, 'line-width': rampByZoom(0.5, 2) },
    },
    {
      ...selectTileLayer('minor-streets'),
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': colors.street, 'line-width': 1.2 },
    },
    {
      ...selectTileLayer('major-streets'),
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': colors.street, 'line-width': rampByZoom(0.5, 3) },
    },
  ];
}

export function buildTrackLayers(colors: MapColors): LayerSpecification[] {
  const track = { type: 'line', source: SOURCE_IDS.tracks, layout: ROUND_LINE } as const;
  const trackWidth = rampByZoom(3.5, 5.5);
  return [
    {
      ...track,
      id: 'dimmed-tracks',
      filter: ['==', ['get', 'kind'], 'dimmed'],
      paint: {
        'line-color': ['get', 'color'],
        'line-width': trackWidth,
        'line-opacity': DIMMED_OPACITY,
      },
    },
    {
      ...track,
      id: 'walks',
      filter: ['==', ['get', 'kind'], 'walk'],
      paint: { 'line-color': colors.stationRing, 'line-width': 3, 'line-dasharray': [0.1, 1.8] },
    },
    {
      ...track,
      id: 'tracks',
      filter: ['==', ['get', 'kind'], 'line'],
      paint: { 'line-color': ['get', 'color'], 'line-width': trackWidth },
    },
  ];
}

export function buildStationLayers(colors: MapColors): LayerSpecification[] {
  const station = { type: 'circle', source: SOURCE_IDS.stations } as const;
  return [
    {
      ...station,
      id: 'minor-stations',
      filter: filterByRank('minor'),
      paint: {
        'circle-radius': rampByZoom(0.8, 3.8),
        'circle-color': colors.stationFill,
        'circle-stroke-color': ['get', 'color'],
        'circle-stroke-width': rampByZoom(1, 2.2),
      },
    },
    {
      ...station,
      id: 'major-stations',
      filter: filterByRank('major'),
      paint: {
        'circle-radius': rampByZoom(2.2, 4.5),
        'circle-color': colors.stationFill,
        'circle-stroke-color': colors.stationRing,
        'circle-stroke-width': rampByZoom(1.5, 2),
      },
    },
    {
      ...station,
      id: 'focus-stations',
      filter: filterByRank('focus'),
      paint: {
        'circle-radius': rampByZoom(4, 6),
        'circle-color': ['case', ['has', 'isPlace'], colors.stationRing, colors.stationFill],
        'circle-stroke-color': ['case', ['has', 'isPlace'], colors.stationFill, colors.stationRing],
        'circle-stroke-width': rampByZoom(2.5, 3.2),
      },
    },
  ];
}

export function buildRiderLayers(colors: MapColors): CircleLayerSpecification[] {
  const rider = { type: 'circle', source: SOURCE_IDS.rider } as const;
  return [
    {
      ...rider,
      id: 'rider-halo',
      paint: { 'circle-radius': 16, 'circle-color': colors.rider, 'circle-opacity': 0.18 },
    },
    {
      ...rider,
      id: 'rider-dot',
      paint: {
        'circle-radius': 5.5,
        'circle-color': colors.rider,
        'circle-stroke-color': colors.riderRing,
        'circle-stroke-width': 2.5,
      },
    },
  ];
}
