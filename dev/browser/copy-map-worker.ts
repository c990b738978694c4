import { cpSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/public');

/** Publishes what maplibre-gl loads by URL: its worker, and the app's tiles and glyphs. */
export function copyMapWorker(): void {
  cpSync(
    path.join(ROOT_DIRECTORY, 'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs'),
    path.join(PUBLIC_DIRECTORY, 'maplibre-gl-worker.mjs'),
  );
  cpSync(path.join(ROOT_DIRECTORY, 'assets/map'), path.join(PUBLIC_DIRECTORY, 'map'), {
    recursive: true,
  });
}
