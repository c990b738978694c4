import type { FilterSpecification } from '@maplibre/maplibre-react-native';

import type { StationRank } from '../../domain/map-features';
import type { TileLayerName } from '../../domain/tile-layers';

export const SOURCE_IDS = {
  tiles: 'tiles',
  tracks: 'tracks',
  stations: 'stations',
  landmarks: 'landmarks',
  neighbourhoods: 'neighbourhoods',
  rider: 'rider',
} as const;

/** Returns the fields of a style layer that draws one layer of the bundled tiles. */
export function selectTileLayer(name: TileLayerName): {
  id: string;
  source: string;
  'source-layer': string;
} {
  return { id: name, source: SOURCE_IDS.tiles, 'source-layer': name };
}

export function filterByRank(...ranks: StationRank[]): FilterSpecification {
  return ['match', ['get', 'rank'], ranks, true, false];
}
