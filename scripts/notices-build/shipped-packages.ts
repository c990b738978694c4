import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from '@/core/validation/zod';

import { exportBundles } from '../check-release/export-bundles';
import { ROOT_DIRECTORY, runExpo } from '../check-release/run-expo';

/** Matches through the last `node_modules`, so a nested package is not attributed to its parent. */
const PACKAGE_DIRECTORY_PATTERN = /(node_modules\/.*)?node_modules\/(@[^/]+\/)?[^/]+/;

const linkedModulesSchema = z.record(z.string(), z.object({ path: z.string() }));
const linkedLibrariesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});

/** Returns the directory, relative to the project, of the package that contains `filePath`. */
export function findPackageDirectory(filePath: string): string | undefined {
  return PACKAGE_DIRECTORY_PATTERN.exec(filePath.replaceAll('\\', '/'))?.[0];
}

function listBundledFiles(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chegadinho-notices-'));
  try {
    return exportBundles(outputDirectory).flatMap(({ sources }) =>
      sources.map((source) => source.path),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function listLinkedDirectories(platform: 'android' | 'ios'): string[] {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(runExpo('autolinking', [command, '--platform', platform, '--json']));
  const modules = linkedModulesSchema.parse(runAutolinking('search'));
  const { dependencies } = linkedLibrariesSchema.parse(runAutolinking('react-native-config'));
  return [
    ...Object.values(modules).map((module) => module.path),
    ...Object.values(dependencies).map((library) => library.root),
  ].map((directory) => path.relative(ROOT_DIRECTORY, directory));
}

/**
 * Returns the packages whose code is in a release bundle or is linked natively. The dependency
 * tree would also list hundreds of build tools, which `expo` and `react-native` depend on.
 */
export function listShippedPackageDirectories(): string[] {
  const paths = [
    ...listBundledFiles(),
    ...listLinkedDirectories('android'),
    ...listLinkedDirectories('ios'),
  ];
  return [...new Set(paths.flatMap((filePath) => findPackageDirectory(filePath) ?? []))];
}
