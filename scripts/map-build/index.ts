import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getBounds } from '@/features/map/domain/map-camera';

import { buildGlyphFiles } from './glyphs';
import { readMapFacts } from './map-facts';
import { readOsmExtract } from './osm-extract';
import { encodePmtilesArchive } from './pmtiles-archive';
import { buildVectorTiles, MAX_TILE_ZOOM, MIN_TILE_ZOOM, type TileLayer } from './vector-tiles';

const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/map');
const MAX_TOTAL_BYTES = 2_000_000;

function buildTileArchive(osmPath: string | undefined): Buffer {
  const { regionBounds, sea, towns } = readMapFacts();
  const osm = osmPath === undefined ? undefined : readOsmExtract(osmPath);
  const layers: TileLayer[] = [
    { name: 'sea', features: sea },
    { name: 'towns', features: towns },
    { name: 'lakes', features: osm?.lakes ?? [], minZoom: 10 },
    { name: 'rivers', features: osm?.rivers ?? [], minZoom: 11 },
    { name: 'major-streets', features: osm?.majorStreets ?? [], minZoom: 10 },
    { name: 'minor-streets', features: osm?.minorStreets ?? [], minZoom: MAX_TILE_ZOOM },
  ];
  const corners = regionBounds.flatMap(([west, south, east, north]) => [
    { lon: west, lat: south },
    { lon: east, lat: north },
  ]);
  return encodePmtilesArchive(buildVectorTiles(layers, regionBounds), {
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    bounds: getBounds(corners),
    layerNames: layers.map((layer) => layer.name),
  });
}

async function buildMap(): Promise<void> {
  const { values } = parseArgs({
    options: {
      osm: { type: 'string' },
      output: { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
    },
  });
  const files = await buildGlyphFiles();
  files.set('tiles.pmtiles', buildTileArchive(values.osm));

  const totalBytes = [...files.values()].reduce((sum, content) => sum + content.length, 0);
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(
      `The map takes ${totalBytes} bytes, over the limit of ${MAX_TOTAL_BYTES}. ` +
        'Crop the --osm extract or remove its residential streets.',
    );
  }
  mkdirSync(values.output, { recursive: true });
  for (const [fileName, content] of files) {
    writeFileSync(path.join(values.output, fileName), content);
    console.log(`${fileName}: ${content.length} bytes`);
  }
}

buildMap().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
