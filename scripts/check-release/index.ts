import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describeBundle, listBundleProblems } from './bundle-rules';
import expectedCapabilities from './capabilities.json';
import { listCapabilityProblems } from './compare-capabilities';
import { exportBundles } from './export-bundles';
import { readCapabilities } from './read-capabilities';

async function checkRelease(temporaryDirectory: string): Promise<void> {
  console.log('Generating the native projects…');
  const capabilities = await readCapabilities(path.join(temporaryDirectory, 'project'));
  console.log('Exporting the bundles…');
  const bundles = exportBundles(path.join(temporaryDirectory, 'export'));
  for (const bundle of bundles) console.log(describeBundle(bundle));

  const problems = [
    ...listCapabilityProblems(capabilities, expectedCapabilities),
    ...bundles.flatMap(listBundleProblems),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The release passes every check.');
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'chegadinho-release-'));
checkRelease(temporaryDirectory)
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  })
  .finally(() => rmSync(temporaryDirectory, { recursive: true }));
