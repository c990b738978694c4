import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PMTiles } from 'pmtiles';

import { projectToWorld } from '@/features/map/domain/mercator';

const BUNDLED_ARCHIVE_PATH = path.join(__dirname, '../../assets/map/tiles.pmtiles');
const LAYER_NAMES = ['sea', 'towns', 'lakes', 'rivers', 'major-streets', 'minor-streets'];
const inlandPoint = { lat: -3.776, lon: -38.564 };
const seaPoint = { lat: -3.65, lon: -38.5 };

const linePoints = [
  [-38.565, -3.776],
  [-38.56, -3.778],
];
const ringPoints = [
  [-38.565, -3.776],
  [-38.56, -3.776],
  [-38.56, -3.78],
  [-38.565, -3.776],
];

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'map-build-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function createFeature(properties, type, coordinates) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

function formatExtract(features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function runBuild(extractText) {
  const extractPath = path.join(directory, 'extract.geojson');
  const args = ['--import', 'tsx', path.join(__dirname, 'index.ts'), '--output', directory];
  if (extractText !== undefined) {
    writeFileSync(extractPath, extractText);
    args.push('--osm', extractPath);
  }
  const { status, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  return { status, stderr, archivePath: path.join(directory, 'tiles.pmtiles') };
}

async function listTileLayers(archivePath, point) {
  const bytes = new Uint8Array(readFileSync(archivePath));
  const archive = new PMTiles({
    getKey: () => archivePath,
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length).buffer }),
  });
  const { x, y } = projectToWorld(point);
  const tile = await archive.getZxy(13, Math.floor(x * 2 ** 13), Math.floor(y * 2 ** 13));
  return LAYER_NAMES.filter((name) => tile !== undefined && Buffer.from(tile.data).includes(name));
}

test('the bundled tiles have sea off the coast and none inland', async () => {
  expect(await listTileLayers(BUNDLED_ARCHIVE_PATH, seaPoint)).toEqual(['sea']);
  expect(await listTileLayers(BUNDLED_ARCHIVE_PATH, inlandPoint)).not.toContain('sea');
});

test('two builds give the same bytes', () => {
  const firstArchive = readFileSync(runBuild().archivePath);

  expect(readFileSync(runBuild().archivePath).equals(firstArchive)).toBe(true);
});

test('an extract adds its streets and water, also with a byte-order mark', async () => {
  const extract = formatExtract([
    createFeature({ highway: 'primary' }, 'LineString', linePoints),
    createFeature({ highway: 'residential', natural: null }, 'MultiLineString', [linePoints]),
    createFeature({ waterway: 'river' }, 'LineString', linePoints),
    createFeature({ natural: 'water' }, 'Polygon', [ringPoints]),
    createFeature({ highway: 'bus_stop' }, 'Point', linePoints[0]),
    { type: 'Feature', properties: null, geometry: null },
  ]);

  const { archivePath } = runBuild(`\uFEFF${extract}`);

  expect(await listTileLayers(archivePath, inlandPoint)).toEqual([
    'lakes',
    'rivers',
    'major-streets',
    'minor-streets',
  ]);
});

test.each([
  ['<osm version="0.6"></osm>', 'extract.geojson is not a GeoJSON FeatureCollection'],
  [
    formatExtract([createFeature({ building: 'yes' }, 'Polygon', [ringPoints])]),
    'has no feature tagged',
  ],
])('a useless extract is refused and nothing is written (%#)', (extract, expectedMessage) => {
  const { status, stderr, archivePath } = runBuild(extract);

  expect(status).toBe(1);
  expect(stderr).toContain(expectedMessage);
  expect(existsSync(archivePath)).toBe(false);
});
