import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildOutputs } from './build-outputs';
import { DataError } from './data-error';

/** Ignores line endings, which Git changes in a Windows checkout. */
function hasText(filePath: string, text: string): boolean {
  return existsSync(filePath) && readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n') === text;
}

/** Rewrites the generated files that are out of date, and returns their names. */
export function buildData(projectDirectory: string, options: { isCheckOnly: boolean }): string[] {
  const outdatedFiles = Object.entries(buildOutputs(projectDirectory)).filter(
    ([fileName, text]) => !hasText(path.join(projectDirectory, fileName), text),
  );
  const fileNames = outdatedFiles.map(([fileName]) => fileName);
  if (options.isCheckOnly && fileNames.length > 0) {
    throw new DataError(`Out of date: ${fileNames.join(', ')}. Run "npm run data:build".`);
  }
  for (const [fileName, text] of outdatedFiles) {
    const filePath = path.join(projectDirectory, fileName);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
  }
  return fileNames;
}
