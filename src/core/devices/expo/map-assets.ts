import regularGlyphs from '@assets/map/inter-medium-0-255.pbf';
import boldGlyphs from '@assets/map/inter-semibold-0-255.pbf';
import tiles from '@assets/map/tiles.pmtiles';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { MAP_FONTS, type MapAssetUrls } from '@/core/devices/map-view';

const GLYPH_ASSETS = { [MAP_FONTS.regular]: regularGlyphs, [MAP_FONTS.bold]: boldGlyphs };

/** Returns a `file://` address. MapLibre crashes on a PMTiles archive inside Android's package. */
async function getLocalUri(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri?.startsWith('file://')) {
    throw new Error(`Asset "${name}" has no local file: localUri is ${localUri}`);
  }
  return localUri;
}

async function prepareMapAssets(): Promise<MapAssetUrls> {
  // A local asset is named by its hash, while a style finds glyphs by font and range.
  const directory = new Directory(Paths.cache, 'map-glyphs');
  directory.create({ idempotent: true });
  for (const [fontName, assetId] of Object.entries(GLYPH_ASSETS)) {
    const source = new File(await getLocalUri(assetId));
    await source.copy(new File(directory, `${fontName}-0-255.pbf`), { overwrite: true });
  }
  return {
    tiles: `pmtiles://${await getLocalUri(tiles)}`,
    glyphs: `${directory.uri.replace(/\/$/, '')}/{fontstack}-{range}.pbf`,
  };
}

let assetUrlsPromise: Promise<MapAssetUrls> | undefined;

/**
 * Prepares the files once per launch: the system may have emptied the cache, and copying again
 * would delete glyphs that an open map is reading. After a failure the next call tries again.
 */
export function loadMapAssetUrls(): Promise<MapAssetUrls> {
  assetUrlsPromise ??= prepareMapAssets().catch((error: unknown) => {
    assetUrlsPromise = undefined;
    throw error;
  });
  return assetUrlsPromise;
}
