import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from '@/core/validation/zod';

import { ROOT_DIRECTORY } from '../check-release/run-expo';
import { DataError } from '../data-build/data-error';
import { type LicenceFile, parseLicenceFile } from './licence-file';

export interface Component extends LicenceFile {
  readonly name: string;
  readonly licenceName: string;
}

const LICENCE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;

/** What ships with the app without being the code of an npm package. */
const OTHER_COMPONENTS = [
  {
    name: 'Inter',
    licenceName: 'OFL-1.1',
    filePath: 'node_modules/@expo-google-fonts/inter/LICENSE_FONT',
  },
  {
    name: 'MapLibre Native',
    licenceName: 'BSD-2-Clause',
    filePath: 'scripts/notices-build/licences/maplibre-native.txt',
  },
];

const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  author: z.optional(z.union([z.string(), z.object({ name: z.string() })])),
  repository: z.optional(z.union([z.string(), z.object({ url: z.string() })])),
});

interface Package {
  readonly name: string;
  readonly licenceName: string;
  readonly author?: string;
  readonly repository?: string;
  readonly file?: LicenceFile;
}

function readText(...segments: string[]): string {
  return readFileSync(path.resolve(ROOT_DIRECTORY, ...segments), 'utf8');
}

function readPackage(directory: string): Package {
  const manifest = manifestSchema.safeParse(JSON.parse(readText(directory, 'package.json')));
  if (!manifest.success)
    throw new DataError(`${directory}/package.json: ${manifest.error.message}`);
  const { name, license, author, repository } = manifest.data;
  const fileName = readdirSync(path.resolve(ROOT_DIRECTORY, directory)).find((candidate) =>
    LICENCE_FILE_PATTERN.test(candidate),
  );
  return {
    name,
    licenceName: license,
    author: typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name,
    repository: typeof repository === 'string' ? repository : repository?.url,
    file: fileName === undefined ? undefined : parseLicenceFile(readText(directory, fileName)),
  };
}

/**
 * A package published without its licence file takes that of a package from the same repository,
 * or else the same licence's terms with its author as the holder.
 */
function findSubstituteFile(target: Package, packages: readonly Package[]): LicenceFile {
  const donors = packages.filter(
    ({ file, licenceName }) => file !== undefined && licenceName === target.licenceName,
  );
  const sibling = donors.find(
    ({ repository }) => repository !== undefined && repository === target.repository,
  );
  if (sibling?.file !== undefined) return sibling.file;
  const text = donors[0]?.file?.text;
  if (text === undefined) {
    throw new DataError(`No text of licence "${target.licenceName}" for package "${target.name}"`);
  }
  return { copyright: target.author ?? '', text };
}

export function readComponents(packageDirectories: readonly string[]): Component[] {
  const packages = [...packageDirectories].sort().map(readPackage);
  return [
    ...packages.map((entry) => ({
      name: entry.name,
      licenceName: entry.licenceName,
      ...(entry.file ?? findSubstituteFile(entry, packages)),
    })),
    ...OTHER_COMPONENTS.map(({ filePath, ...names }) => ({
      ...names,
      ...parseLicenceFile(readText(filePath)),
    })),
  ];
}
