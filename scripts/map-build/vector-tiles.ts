import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import type { Feature } from 'geojson';
import { zxyToTileId } from 'pmtiles';
import { fromGeojsonVt } from 'vt-pbf';

import type { MapBounds } from '@/core/devices/map-view';
import { MIN_ZOOM } from '@/features/map/domain/map-camera';
import { projectToWorld } from '@/features/map/domain/mercator';
import type { TileLayerName } from '@/features/map/domain/tile-layers';

export interface TileLayer {
  readonly name: TileLayerName;
  readonly features: readonly Feature[];
  /** Defaults to every zoom. */
  readonly minZoom?: number;
}

export const MIN_TILE_ZOOM = Math.floor(MIN_ZOOM);
/** The map scales these tiles up beyond this zoom. */
export const MAX_TILE_ZOOM = 13;

function* listTileAddresses([west, south, east, north]: MapBounds): Generator<
  readonly [zoom: number, x: number, y: number]
> {
  const northWest = projectToWorld({ lat: north, lon: west });
  const southEast = projectToWorld({ lat: south, lon: east });
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    const tileCount = 2 ** zoom;
    for (let x = Math.floor(northWest.x * tileCount); x < southEast.x * tileCount; x++) {
      for (let y = Math.floor(northWest.y * tileCount); y < southEast.y * tileCount; y++) {
        yield [zoom, x, y];
      }
    }
  }
}

/** Returns the Mapbox Vector Tiles that have content within `regionBounds`, by PMTiles tile id. */
export function buildVectorTiles(
  layers: readonly TileLayer[],
  regionBounds: readonly MapBounds[],
): Map<number, Uint8Array> {
  const indexedLayers = layers.map(({ name, features, minZoom = MIN_TILE_ZOOM }) => ({
    name,
    minZoom,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features: [...features] },
      { maxZoom: MAX_TILE_ZOOM },
    ),
  }));

  const tiles = new Map<number, Uint8Array>();
  for (const [zoom, x, y] of regionBounds.flatMap((bounds) => [...listTileAddresses(bounds)])) {
    const tileLayers: Record<string, GeoJSONVTTile> = {};
    for (const { name, minZoom, index } of indexedLayers) {
      const tile = zoom >= minZoom ? index.getTile(zoom, x, y) : null;
      if (tile !== null && tile.features.length > 0) tileLayers[name] = tile;
    }
    if (Object.keys(tileLayers).length > 0) {
      // @ts-expect-error @types/vt-pbf declares tile indexes, but the function takes tiles.
      tiles.set(zxyToTileId(zoom, x, y), fromGeojsonVt(tileLayers, { version: 2 }));
    }
  }
  return tiles;
}
