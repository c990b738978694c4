const mockCopyFile = jest.fn();
const mockGetLocalUri = jest.fn();

jest.mock('@assets/map/tiles.pmtiles', () => 1);
jest.mock('@assets/map/inter-medium-0-255.pbf', () => 2);
jest.mock('@assets/map/inter-semibold-0-255.pbf', () => 3);
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId) => ({
      downloadAsync: async () => ({ localUri: mockGetLocalUri(assetId) }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: function (parent, name) {
    return { uri: `${parent.uri}${name}/`, create: jest.fn() };
  },
  File: function (parent, name) {
    const uri = name === undefined ? parent : `${parent.uri}${name}`;
    return { uri, copy: async (target, options) => mockCopyFile(uri, target.uri, options) };
  },
}));

let loadMapAssetUrls;

beforeEach(() => {
  mockCopyFile.mockReset();
  mockGetLocalUri.mockImplementation((assetId) => `file:///cache/ExponentAsset-${assetId}`);
  // The module remembers its result for the life of the app.
  jest.resetModules();
  ({ loadMapAssetUrls } = jest.requireActual('./map-assets'));
});

test('the tiles and glyphs get file addresses', async () => {
  expect(await loadMapAssetUrls()).toEqual({
    tiles: 'pmtiles://file:///cache/ExponentAsset-1',
    glyphs: 'file:///cache/map-glyphs/{fontstack}-{range}.pbf',
  });
});

test('the glyphs are copied to the names of that template, over an older copy', async () => {
  await loadMapAssetUrls();

  expect(mockCopyFile.mock.calls).toEqual([
    [
      'file:///cache/ExponentAsset-2',
      'file:///cache/map-glyphs/inter-medium-0-255.pbf',
      { overwrite: true },
    ],
    [
      'file:///cache/ExponentAsset-3',
      'file:///cache/map-glyphs/inter-semibold-0-255.pbf',
      { overwrite: true },
    ],
  ]);
});

test('two maps share one copy of each font', async () => {
  await Promise.all([loadMapAssetUrls(), loadMapAssetUrls()]);

  expect(mockCopyFile).toHaveBeenCalledTimes(2);
});

test("an address inside Android's package is refused", async () => {
  mockGetLocalUri.mockReturnValue('asset:///tiles.pmtiles');

  await expect(loadMapAssetUrls()).rejects.toThrow('has no local file');
});

test('a failed copy is tried again by the next map', async () => {
  mockCopyFile.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(loadMapAssetUrls()).rejects.toThrow('No space left');
  await expect(loadMapAssetUrls()).resolves.toBeDefined();
});
