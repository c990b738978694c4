import { parseArgs } from 'node:util';

import { buildData } from './build-data';
import { runCommand } from './data-error';

runCommand(() => {
  const { values } = parseArgs({ options: { check: { type: 'boolean', default: false } } });
  const fileNames = buildData(process.cwd(), { isCheckOnly: values.check });
  console.log(
    fileNames.length === 0 ? 'The data is up to date.' : `Wrote ${fileNames.join(', ')}.`,
  );
});
