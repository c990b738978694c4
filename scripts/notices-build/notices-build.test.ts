import notices from '@assets/open-source-notices.json';

import { groupNotices } from './group-notices';
import { parseLicenceFile } from './licence-file';
import { readComponents } from './read-components';
import { findPackageDirectory } from './shipped-packages';

const MIT_FILE =
  'MIT License\n\nCopyright (c) 2020 A\n\nPermission is hereby\ngranted.\n\nNo warranty.\n';

describe('findPackageDirectory', () => {
  test.each([
    ['/node_modules/zod/v4/core.js', 'node_modules/zod'],
    ['/node_modules/@turf/meta/index.js', 'node_modules/@turf/meta'],
    ['/node_modules/a/node_modules/@b/c/index.js', 'node_modules/a/node_modules/@b/c'],
    ['node_modules\\expo', 'node_modules/expo'],
    ['/src/root.tsx', undefined],
  ])('%s belongs to %s', (filePath, expected) => {
    expect(findPackageDirectory(filePath)).toBe(expected);
  });
});

describe('parseLicenceFile', () => {
  test.each(['\n', '\r\n'])('separates holder and terms with line ending %j', (lineEnding) => {
    expect(parseLicenceFile(MIT_FILE.replaceAll('\n', lineEnding))).toEqual({
      copyright: 'Copyright (c) 2020 A',
      text: 'Permission is hereby granted.\n\nNo warranty.',
    });
  });

  test('keeps an unknown licence whole', () => {
    expect(parseLicenceFile('Copyright B\n\nOther terms.').text).toBe(
      'Copyright B\n\nOther terms.',
    );
  });
});

describe('groupNotices', () => {
  const component = { name: 'a', licenceName: 'MIT', copyright: 'A', text: 'The "Software"' };

  test('states a text once for copies that differ in punctuation', () => {
    const copy = { ...component, name: 'b', text: 'The “Software”' };
    expect(groupNotices([component, copy])).toMatchObject([
      { holders: [{ copyright: 'A', components: ['a', 'b'] }] },
    ]);
  });

  test('keeps different terms apart', () => {
    expect(groupNotices([component, { ...component, text: 'Other terms' }])).toHaveLength(2);
  });
});

describe('readComponents', () => {
  const DIRECTORIES = ['node_modules/react-native', 'node_modules/@react-native/js-polyfills'];

  test('a package without a licence file takes the holder of its repository', () => {
    const component = readComponents(DIRECTORIES).find(({ name }) => name.endsWith('polyfills'));
    expect(component?.copyright).toContain('Meta Platforms');
  });

  test('the order of the directories has no effect', () => {
    expect(readComponents([...DIRECTORIES].reverse())).toEqual(readComponents(DIRECTORIES));
  });
});

test('every committed notice names its holder', () => {
  const holders = notices.flatMap((notice) => notice.holders);
  expect(holders.length).toBeGreaterThan(0);
  expect(holders.filter(({ copyright }) => copyright === '')).toEqual([]);
});
