import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { MAP_FONTS } from '@/core/devices/map-view';

import type { LabelSide } from '../../domain/label-side';
import type { MapColors } from './map-colors';
import { rampByZoom } from './shape-layers';
import { filterByRank, selectTileLayer, SOURCE_IDS } from './sources';

type SymbolLayout = NonNullable<SymbolLayerSpecification['layout']>;
type SymbolPaint = NonNullable<SymbolLayerSpecification['paint']>;

/** Town names give way to neighbourhoods and landmarks at this zoom. */
const DETAIL_ZOOM = 11.8;

const AREA_LAYOUT: SymbolLayout = {
  'text-field': ['get', 'label'],
  'text-font': [MAP_FONTS.bold],
  'text-letter-spacing': 0.14,
  'text-max-width': 9,
  'text-variable-anchor': ['center', 'left', 'right', 'top', 'bottom'],
};

const CORNER_ANCHORS = ['top-left', 'bottom-right', 'bottom-left', 'top-right'] as const;
/** Tried in order. An anchor names the side of the label that touches the station. */
const STATION_ANCHORS = {
  east: ['left', 'right', 'bottom', 'top', ...CORNER_ANCHORS],
  west: ['right', 'left', 'bottom', 'top', ...CORNER_ANCHORS],
  north: ['bottom', 'top', 'right', 'left', ...CORNER_ANCHORS],
  south: ['top', 'bottom', 'right', 'left', ...CORNER_ANCHORS],
} as const;

const STATION_LAYOUT: SymbolLayout = {
  'text-field': ['get', 'label'],
  'text-font': [MAP_FONTS.bold],
  'text-max-width': 10,
  'text-justify': 'auto',
  'text-padding': 1,
  'text-radial-offset': 0.95,
  'symbol-sort-key': ['-', 0, ['get', 'lineCount']],
};

/** Labels avoid only other labels. Invisible ones along the tracks keep names off the lines. */
const TRACK_CLEARANCE_LAYER: SymbolLayerSpecification = {
  id: 'track-clearance',
  type: 'symbol',
  source: SOURCE_IDS.tracks,
  filter: ['==', ['get', 'kind'], 'line'],
  layout: {
    'symbol-placement': 'line',
    'symbol-spacing': 5,
    'text-field': 'o',
    'text-font': [MAP_FONTS.regular],
    'text-size': 3,
    'text-padding': 0,
    'text-max-angle': 180,
    'text-rotation-alignment': 'viewport',
    'text-allow-overlap': true,
  },
  paint: { 'text-opacity': 0 },
};

/** In rising priority: where two labels collide, the later layer's stays. */
export function buildLabelLayers(
  colors: MapColors,
  labelSide: LabelSide,
): SymbolLayerSpecification[] {
  const halo: SymbolPaint = { 'text-halo-color': colors.land, 'text-halo-width': 1.6 };
  const areaPaint: SymbolPaint = { ...halo, 'text-color': colors.areaLabel };
  const stationLayout: SymbolLayout = {
    ...STATION_LAYOUT,
    'text-variable-anchor': [...STATION_ANCHORS[labelSide]],
  };
  const stationLabel = {
    type: 'symbol',
    source: SOURCE_IDS.stations,
    paint: { ...halo, 'text-color': colors.stationLabel },
  } as const;

  return [
    {
      id: 'neighbourhoods',
      type: 'symbol',
      source: SOURCE_IDS.neighbourhoods,
      minzoom: DETAIL_ZOOM,
      layout: {
        ...AREA_LAYOUT,
        'text-size': 9.5,
        'text-padding': 16,
        'symbol-sort-key': ['get', 'priority'],
      },
      paint: areaPaint,
    },
    {
      id: 'landmarks',
      type: 'symbol',
      source: SOURCE_IDS.landmarks,
      minzoom: DETAIL_ZOOM,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [MAP_FONTS.regular],
        'text-size': 11,
        'text-max-width': 8,
        'text-padding': 14,
        'symbol-sort-key': ['get', 'priority'],
      },
      paint: {
        ...halo,
        'text-color': [
          'match',
          ['get', 'kind'],
          ['park', 'square', 'beach'],
          colors.natureLabel,
          colors.landmarkLabel,
        ],
      },
    },
    {
      ...selectTileLayer('towns'),
      type: 'symbol',
      maxzoom: DETAIL_ZOOM,
      layout: { ...AREA_LAYOUT, 'text-size': rampByZoom(10, 13) },
      paint: areaPaint,
    },
    {
      ...stationLabel,
      id: 'minor-station-labels',
      filter: filterByRank('minor'),
      minzoom: 11.3,
      layout: { ...stationLayout, 'text-font': [MAP_FONTS.regular], 'text-size': 12 },
    },
    {
      ...stationLabel,
      id: 'major-station-labels',
      filter: filterByRank('major'),
      minzoom: 9,
      layout: { ...stationLayout, 'text-size': 12 },
    },
    {
      ...stationLabel,
      id: 'focus-station-labels',
      filter: filterByRank('focus'),
      layout: { ...stationLayout, 'text-size': rampByZoom(13, 14.5), 'text-allow-overlap': true },
    },
    TRACK_CLEARANCE_LAYER,
  ];
}
