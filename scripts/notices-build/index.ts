/** Usage: npm run notices:build -- [--check] */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY } from '../check-release/run-expo';
import { DataError, runCommand } from '../data-build/data-error';
import { groupNotices } from './group-notices';
import { readComponents } from './read-components';
import { listShippedPackageDirectories } from './shipped-packages';

const OUTPUT_NAME = 'assets/open-source-notices.json';

runCommand(() => {
  const { values } = parseArgs({ options: { check: { type: 'boolean', default: false } } });
  const outputPath = path.join(ROOT_DIRECTORY, OUTPUT_NAME);
  const components = readComponents(listShippedPackageDirectories());
  const text = `${JSON.stringify(groupNotices(components), null, 2)}\n`;

  if (readFileSync(outputPath, 'utf8') === text) {
    console.log('The open-source notices are up to date.');
  } else if (values.check) {
    throw new DataError(`${OUTPUT_NAME} is out of date. Run "npm run notices:build".`);
  } else {
    writeFileSync(outputPath, text);
    console.log(`Wrote ${OUTPUT_NAME} with ${components.length} components.`);
  }
});
