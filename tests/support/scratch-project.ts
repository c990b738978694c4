import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** File names are relative to `directory`. */
export interface ScratchProject {
  readonly directory: string;
  readonly readText: (fileName: string) => string;
  readonly writeFile: (fileName: string, content: string | Uint8Array) => void;
  readonly remove: () => void;
}

/** Copies the maintained data and its outputs to a temporary directory. */
export function createScratchProject(): ScratchProject {
  const directory = mkdtempSync(path.join(tmpdir(), 'chegadinho-'));
  for (const name of ['data', 'assets/data']) {
    cpSync(name, path.join(directory, name), { recursive: true });
  }
  return {
    directory,
    readText: (fileName) => readFileSync(path.join(directory, fileName), 'utf8'),
    writeFile: (fileName, content) => writeFileSync(path.join(directory, fileName), content),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
