import { describeBundle, listBundleProblems } from './bundle-rules';
import { listCapabilityProblems } from './compare-capabilities';

function createBundle(paths, byteCount = 5_000_000) {
  const sources = paths.map((path) => ({ path, characterCount: 1_000_000 }));
  return { platform: 'ios', byteCount, sources };
}

describe('listBundleProblems', () => {
  it('accepts a library that has a directory named dev', () => {
    const bundle = createBundle(['/index.tsx', '/node_modules/expo/dev/menu.js']);

    expect(listBundleProblems(bundle)).toEqual([]);
  });

  it.each(['/dev/fakes/fake-clock.ts', '/node_modules/react-native-web/dist/index.js'])(
    'rejects %s',
    (path) => {
      expect(listBundleProblems(createBundle(['/index.tsx', path]))).toEqual([
        expect.stringContaining(path),
      ]);
    },
  );

  it('rejects a source map without the release entry', () => {
    expect(listBundleProblems(createBundle(['index.tsx']))).toEqual([
      'The ios bundle does not contain /index.tsx',
    ]);
  });

  it('rejects 6 MB of bytecode', () => {
    expect(listBundleProblems(createBundle(['/index.tsx'], 6_000_000))).toEqual([
      expect.stringContaining('has 6.00 MB'),
    ]);
  });
});

describe('describeBundle', () => {
  it('sums the sources by package, largest first', () => {
    const bundle = createBundle([
      '/src/root.tsx',
      '/node_modules/@expo/ui/index.js',
      '/node_modules/expo/node_modules/@expo/ui/text.js',
    ]);

    expect(describeBundle(bundle).split('\n').slice(1)).toEqual([
      '  2.00 MB  @expo/ui',
      '  1.00 MB  src',
    ]);
  });
});

describe('listCapabilityProblems', () => {
  it('ignores order and repetition', () => {
    expect(
      listCapabilityProblems({ modes: ['fetch', 'audio', 'fetch'] }, { modes: ['audio', 'fetch'] }),
    ).toEqual([]);
  });

  it('names an added entry', () => {
    expect(listCapabilityProblems({ modes: ['voip'] }, { modes: [] })).toEqual([
      expect.stringContaining('modes has voip'),
    ]);
  });

  it('names a missing entry', () => {
    expect(listCapabilityProblems({}, { modes: ['audio'] })).toEqual([
      expect.stringContaining('modes lacks audio'),
    ]);
  });
});
