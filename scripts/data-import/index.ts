import path from 'node:path';

import { runCommand } from '../data-build/data-error';
import { importFeed } from './import-feed';
import { parseOptions } from './parse-options';

runCommand(() => {
  const options = parseOptions(process.argv.slice(2));
  // npm runs scripts in the project's root; INIT_CWD is where the maintainer typed the path.
  const feedPath = path.resolve(process.env.INIT_CWD ?? '', options.feedPath);
  console.log(importFeed(path.resolve('data'), { ...options, feedPath }).join('\n'));
});
