import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from '@/core/validation/zod';

import type { Bundle } from './bundle-rules';
import { runExpo } from './run-expo';

const PLATFORMS = ['android', 'ios'];

const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.nullable(z.string())),
});

function readBundle(outputDirectory: string, platform: string): Bundle {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (fileName === undefined) throw new Error(`No Hermes bytecode in ${directory}`);
  const bytecodePath = path.join(directory, fileName);
  const sourceMap = sourceMapSchema.parse(JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')));
  return {
    platform,
    byteCount: statSync(bytecodePath).size,
    sources: sourceMap.sources.map((sourcePath, index) => ({
      path: sourcePath,
      characterCount: sourceMap.sourcesContent[index]?.length ?? 0,
    })),
  };
}

export function exportBundles(outputDirectory: string): Bundle[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo('cli', [
    'export',
    ...platformArguments,
    '--source-maps',
    'external',
    '--output-dir',
    outputDirectory,
  ]);
  return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
}
