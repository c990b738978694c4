import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { range } from 'fontnik';

import { MAP_FONTS } from '@/core/devices/map-view';

const FONT_MODULES = {
  [MAP_FONTS.regular]: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  [MAP_FONTS.bold]: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

/** Renders code points 0 to 255, which cover Portuguese, and returns the files by name. */
export async function buildGlyphFiles(): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  for (const [fontName, moduleName] of Object.entries(FONT_MODULES)) {
    const font = readFileSync(require.resolve(moduleName));
    files.set(`${fontName}-0-255.pbf`, await promisify(range)({ font, start: 0, end: 255 }));
  }
  return files;
}
