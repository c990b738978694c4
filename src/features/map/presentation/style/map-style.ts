import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { MapAssetUrls, MapOverlay } from '@/core/devices/map-view';
import type { Coordinates } from '@/core/geo/geo';
import { getStrokeColor } from '@/core/theme/contrast';
import type { Theme } from '@/core/theme/use-theme';
import type { Line } from '@/features/transit-data/domain/timetable';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import type { LabelSide } from '../../domain/label-side';
import {
  buildStationFeatures,
  buildTrackFeatures,
  collectFeatures,
  createPoint,
  getLandmarkFeatures,
  getNeighbourhoodFeatures,
} from '../../domain/map-features';
import type { MapFocus } from '../../domain/map-focus';
import { buildLabelLayers } from './label-layers';
import { getMapColors } from './map-colors';
import {
  buildRiderLayers,
  buildStationLayers,
  buildTerrainLayers,
  buildTrackLayers,
} from './shape-layers';
import { SOURCE_IDS } from './sources';

/** Without `assetUrls`, the style keeps what needs no tiles or glyphs: lines and stations. */
export function buildMapStyle(
  data: TransitData,
  focus: MapFocus,
  labelSide: LabelSide,
  theme: Theme,
  assetUrls: MapAssetUrls | undefined,
): StyleSpecification {
  const colors = getMapColors(theme);
  const getLineColor = (line: Line): string => getStrokeColor(line.color, theme.isDark);
  const land: LayerSpecification = {
    id: 'land',
    type: 'background',
    paint: { 'background-color': colors.land },
  };
  const networkLayers = [...buildTrackLayers(colors), ...buildStationLayers(colors)];
  const networkSources: StyleSpecification['sources'] = {
    [SOURCE_IDS.tracks]: { type: 'geojson', data: buildTrackFeatures(data, focus, getLineColor) },
    [SOURCE_IDS.stations]: {
      type: 'geojson',
      data: buildStationFeatures(data, focus, getLineColor),
    },
  };
  if (assetUrls === undefined) {
    return { version: 8, sources: networkSources, layers: [land, ...networkLayers] };
  }

  return {
    version: 8,
    glyphs: assetUrls.glyphs,
    sources: {
      ...networkSources,
      [SOURCE_IDS.tiles]: { type: 'vector', url: assetUrls.tiles },
      [SOURCE_IDS.landmarks]: { type: 'geojson', data: getLandmarkFeatures(data) },
      [SOURCE_IDS.neighbourhoods]: { type: 'geojson', data: getNeighbourhoodFeatures(data) },
    },
    layers: [
      land,
      ...buildTerrainLayers(colors),
      ...networkLayers,
      ...buildLabelLayers(colors, labelSide),
    ],
  };
}

/** The rider stays out of the style, which iOS also writes to a temporary file. */
export function buildRiderOverlay(position: Coordinates | undefined, theme: Theme): MapOverlay {
  return {
    sourceId: SOURCE_IDS.rider,
    data: collectFeatures(position === undefined ? [] : [createPoint(position, {})]),
    layers: buildRiderLayers(getMapColors(theme)),
  };
}
