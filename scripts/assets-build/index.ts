import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { drawLogo, type LogoOptions } from './logo';
import { synthesizeTriangleWav } from './triangle-sound';
import { encodeWav, SAMPLE_RATE } from './wav';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');
const BRAND_COLORS = { lineColor: '#F5B82E', stationColor: '#FFFFFF' };
/** Android reads only the alpha channel of the monochrome and notification icons. */
const SILHOUETTE_COLORS = { lineColor: '#FFFFFF', stationColor: '#FFFFFF' };
/** Keeps the logo inside the circle, 61% of the canvas, that no launcher mask cuts. */
const ADAPTIVE_SCALE = 0.48;

const IMAGES: Readonly<Record<string, LogoOptions & { readonly pixels: number }>> = {
  icon: { ...BRAND_COLORS, backgroundColor: '#14161B', scale: 0.68, pixels: 1024 },
  'adaptive-icon': { ...BRAND_COLORS, scale: ADAPTIVE_SCALE, pixels: 1024 },
  'monochrome-icon': { ...SILHOUETTE_COLORS, scale: ADAPTIVE_SCALE, pixels: 1024 },
  'notification-icon': { ...SILHOUETTE_COLORS, scale: 0.94, pixels: 96 },
  'splash-icon': { ...BRAND_COLORS, scale: 0.76, pixels: 1024 },
};

function writeAsset(relativePath: string, content: Buffer): void {
  const filePath = path.join(ASSETS_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  console.log(`assets/${relativePath}: ${content.length} bytes`);
}

for (const [name, options] of Object.entries(IMAGES)) {
  const renderer = new Resvg(drawLogo(options), {
    fitTo: { mode: 'width', value: options.pixels },
    font: { loadSystemFonts: false },
  });
  writeAsset(`images/${name}.png`, renderer.render().asPng());
}
writeAsset('sounds/triangle.wav', synthesizeTriangleWav());
// iOS vibrates only for a notification that has a sound, so the silent alert plays half a second of this.
writeAsset('sounds/silence.wav', encodeWav(new Array<number>(SAMPLE_RATE / 2).fill(0)));
